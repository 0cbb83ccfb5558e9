import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredListScreen } from '../../components/layout/FilteredListScreen';
import { SkeletonCards } from '../../components/states/skeletons';
import { StateMessage } from '../../components/states/StateMessage';
import { useProductionOrderPagesInfiniteQuery } from '../../services/api/endpoints/orders';
import type { ProductionStatus } from '../../services/api/generated';
import { ProductionCard } from './ProductionCard';
import { PRODUCTION_STATUSES } from './statusChips';

export function ProductionOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ProductionStatus>();
  const query = useProductionOrderPagesInfiniteQuery({ status });
  const options = PRODUCTION_STATUSES.map(value => ({
    value,
    label: t(`orders.production.status.${value}`),
  }));
  return (
    <FilteredListScreen
      title={t('orders.production.title')}
      filter={{ options, value: status, onChange: setStatus }}
      query={query}
      renderItem={({ item }) => <ProductionCard production={item} />}
      skeleton={<SkeletonCards count={6} imageSize={56} lineCount={3} />}
      empty={
        <StateMessage
          icon="leaf-outline"
          title={t('orders.production.emptyTitle')}
          message={t('orders.production.emptyMessage')}
          testID="empty-state"
        />
      }
      testID="production-orders-screen"
    />
  );
}
