import type { TFunction } from 'i18next';
import type { TimelineStep } from '../../components/Timeline';
import { createFormatters } from '../../i18n/formatters';
import type {
  OrderRead,
  OrderStatus,
  ProductionOrderRead,
  ProductionStatus,
} from '../../services/api/generated';

const UPCOMING_ORDER_STATUSES: Record<OrderStatus, OrderStatus[]> = {
  awaitingDeposit: ['inProduction', 'ready', 'shipped', 'settled'],
  inProduction: ['ready', 'shipped', 'settled'],
  ready: ['shipped', 'settled'],
  shipped: ['settled'],
  settled: [],
  cancelled: [],
};

/** A transfer is optional, so it is never shown in advance. */
const UPCOMING_PRODUCTION_STATUSES: Record<
  ProductionStatus,
  ProductionStatus[]
> = {
  planned: ['growing', 'done'],
  growing: ['done'],
  transferred: ['done'],
  done: [],
};

interface PastEvent {
  title: string;
  at: string;
  note: string;
  hasFailed?: boolean;
}

function buildSteps(
  t: TFunction,
  events: PastEvent[],
  upcomingTitles: string[],
): TimelineStep[] {
  const { formatDateTime } = createFormatters(t);
  const currentIndex = upcomingTitles.length > 0 ? events.length - 1 : -1;
  return [
    ...events.map<TimelineStep>(({ title, at, note, hasFailed }, index) => {
      const state = index === currentIndex ? 'current' : 'completed';
      return {
        title,
        detail: [formatDateTime(at), note].filter(Boolean).join(' · '),
        state: hasFailed ? 'failed' : state,
      };
    }),
    ...upcomingTitles.map<TimelineStep>(title => ({
      title,
      state: 'upcoming',
    })),
  ];
}

export function buildOrderTimeline(
  t: TFunction,
  { status, history }: Pick<OrderRead, 'status' | 'history'>,
): TimelineStep[] {
  return buildSteps(
    t,
    history.map(event => ({
      ...event,
      title: t(`orders.status.${event.status}`),
      hasFailed: event.status === 'cancelled',
    })),
    UPCOMING_ORDER_STATUSES[status].map(next => t(`orders.status.${next}`)),
  );
}

/** From the lab through each nursery. The nth `transferred` event is the nth of `transfers`. */
export function buildProductionTimeline(
  t: TFunction,
  production: Pick<
    ProductionOrderRead,
    'status' | 'frozen' | 'history' | 'transfers' | 'labName' | 'nurseryName'
  >,
): TimelineStep[] {
  const { transfers, labName, nurseryName } = production;
  const firstNurseryName = transfers[0]?.fromNurseryName ?? nurseryName;
  let transferIndex = 0;

  function getTitle(status: ProductionStatus): string {
    switch (status) {
      case 'planned':
        return t('orders.production.plannedAt', { lab: labName });
      case 'growing':
        return t('orders.production.growingAt', { nursery: firstNurseryName });
      case 'transferred':
        return t('orders.production.transferredTo', {
          nursery: transfers[transferIndex++]?.toNurseryName,
        });
      case 'done':
        return t('orders.production.status.done');
    }
  }

  return buildSteps(
    t,
    production.history.map(event => ({
      ...event,
      title: getTitle(event.status),
    })),
    production.frozen
      ? []
      : UPCOMING_PRODUCTION_STATUSES[production.status].map(next =>
          t(`orders.production.status.${next}`),
        ),
  );
}
