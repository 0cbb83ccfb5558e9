import type { TFunction } from 'i18next';
import { formatYuan } from '../../domain/money';
import type { PushNotification } from '../../services/device/push';

interface NotificationText {
  title: string;
  /** What the grower can expect or should do. */
  message: string;
  /** The record's number and the amount, where it has them. */
  reference: string;
}

/** A status that this version does not know gets general wording. */
export function describeNotification(
  t: TFunction,
  { kind, status, number, amountFen }: PushNotification,
): NotificationText {
  // A deposit without an order is a prepayment.
  const event = status === 'deposit' && !number ? 'prepayment' : status;
  const key = `notifications.events.${kind}.${event}`;
  const amount = amountFen ? formatYuan(Math.abs(amountFen)) : null;
  return {
    title: t(`${key}.title`, { defaultValue: t('notifications.other.title') }),
    message: t(`${key}.message`, {
      defaultValue: t('notifications.other.message'),
    }),
    reference: [number, amount].filter(Boolean).join(' · '),
  };
}
