import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredListScreen } from '../../components/layout/FilteredListScreen';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useHasPermission } from '../../hooks/useHasPermission';
import { useOrderPagesInfiniteQuery } from '../../services/api/endpoints/orders';
import type { OrderStatus } from '../../services/api/generated';
import { useOpenShop } from '../ordering/useOpenShop';
import { OrderCard } from './OrderCard';
import { ORDER_STATUSES } from './statusChips';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const canShop = useHasPermission('shop');
  const openShop = useOpenShop();
  const [status, setStatus] = useState<OrderStatus>();
  const query = useOrderPagesInfiniteQuery({ status });
  const options = ORDER_STATUSES.map(value => ({
    value,
    label: t(`orders.status.${value}`),
  }));
  return (
    <FilteredListScreen
      title={t('orders.title')}
      filter={{ options, value: status, onChange: setStatus }}
      query={query}
      renderItem={({ item }) => <OrderCard order={item} />}
      skeleton={<SkeletonCards count={6} imageSize={48} lineCount={3} />}
      empty={
        <StateMessage
          icon="cube-outline"
          title={t('orders.emptyTitle')}
          message={t('orders.emptyMessage')}
          action={
            canShop
              ? { title: t('ordering.openShop'), onPress: openShop }
              : undefined
          }
          testID="empty-state"
        />
      }
      testID="orders-screen"
    />
  );
}
