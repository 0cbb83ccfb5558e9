import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import type {
  OrderStatus,
  ProductionOrderRead,
  ProductionStatus,
} from '../../services/api/generated';
import type { Tone } from '../../theme';

const ORDER_TONES: Record<OrderStatus, Tone> = {
  awaitingDeposit: 'warning',
  inProduction: 'primary',
  ready: 'primary',
  shipped: 'success',
  settled: 'success',
  cancelled: 'neutral',
};

const PRODUCTION_TONES: Record<ProductionStatus, Tone> = {
  planned: 'neutral',
  growing: 'primary',
  transferred: 'primary',
  done: 'success',
};

export const ORDER_STATUSES = Object.keys(ORDER_TONES) as OrderStatus[];
export const PRODUCTION_STATUSES = Object.keys(
  PRODUCTION_TONES,
) as ProductionStatus[];

export function OrderStatusChip({
  status,
}: {
  status: OrderStatus;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`orders.status.${status}`)}
      tone={ORDER_TONES[status]}
      testID="order-status"
    />
  );
}

export function ProductionStatusChip({
  production: { status, frozen },
}: {
  production: ProductionOrderRead;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={
        frozen
          ? t('orders.production.frozen')
          : t(`orders.production.status.${status}`)
      }
      tone={frozen ? 'warning' : PRODUCTION_TONES[status]}
      testID="production-status"
    />
  );
}
