import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { LineItemRow } from '../../components/LineItemRow';
import { Notice } from '../../components/Notice';
import { PurchaseTotalCard } from '../../components/purchaseCards';
import { SectionTitle } from '../../components/SectionTitle';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { Timeline } from '../../components/Timeline';
import { formatYuan } from '../../domain/money';
import { useCallManagerAction } from '../../hooks/useCallManagerAction';
import type { OrderRead } from '../../services/api/generated';
import { layout } from '../../styles/layout';
import { AddressSummary } from '../addresses/AddressSummary';
import { OrderPayments } from './OrderPayments';
import { ProductionCard } from './ProductionCard';
import { RecordLinks } from './RecordLinks';
import { OrderStatusChip } from './statusChips';
import { buildOrderTimeline } from './timelines';
import { useOrderQuery, type LoadedOrder } from './useOrderQuery';

function OrderProgress({ order }: { order: OrderRead }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {' '}
      {order.productionOrders.length > 0 && (
        <SectionTitle title={t('orders.production.section')} />
      )}
      {order.productionOrders.map(production => (
        <ProductionCard key={production.id} production={production} />
      ))}
      <SectionTitle title={t('orders.progress')} />
      <Timeline steps={buildOrderTimeline(t, order)} testID="order-timeline" />
      <SectionTitle title={t('ordering.deliverTo')} />
      <Card style={layout.row}>
        <AddressSummary address={order.address} />
      </Card>
    </>
  );
}

function OrderDetails({ order }: { order: LoadedOrder }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PurchaseTotalCard
        purchase={order}
        statusChip={<OrderStatusChip status={order.status} />}
        testID="order-total"
      />
      {order.dueNowFen > 0 && (
        <Notice
          icon="wallet"
          title={t('orders.amountDue', { amount: formatYuan(order.dueNowFen) })}
          message={t('orders.dueMessage')}
        />
      )}
      {order.status === 'cancelled' && (
        <Notice
          tone="neutral"
          title={t('orders.cancelledTitle')}
          message={t('orders.cancelledMessage')}
        />
      )}
      <OrderPayments order={order} />
      <SectionTitle title={t('orders.lines')} />
      <RowCard>
        {order.lines.map(line => (
          <LineItemRow key={line.specId} line={line} />
        ))}
      </RowCard>
      {'history' in order ? (
        <OrderProgress order={order} />
      ) : (
        <Notice tone="neutral" title={t('orders.progressOffline')} />
      )}
      <RecordLinks
        request={{ id: order.requestId, number: order.requestNumber }}
      />
    </>
  );
}

export function OrderScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const callAction = useCallManagerAction();
  const query = useOrderQuery(route.params.orderId);
  const number = query.currentData?.number;
  return (
    <Screen
      header={
        <BackHeader
          title={
            number ? t('orders.orderTitle', { number }) : t('orders.order')
          }
        />
      }
      footer={callAction && <Button variant="secondary" {...callAction} />}
      savedAt={query.fulfilledTimeStamp}
      testID="order-screen"
    >
      <QueryContent
        query={query}
        skeleton={
          <>
            <SkeletonCards count={1} lineCount={2} />
            <SkeletonCards count={1} lineCount={7} />
            <SkeletonCards count={2} imageSize={48} />
          </>
        }
      >
        {order => <OrderDetails order={order} />}
      </QueryContent>
    </Screen>
  );
}
