import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { formatYuan } from '../../domain/money';
import { layout } from '../../styles/layout';
import { useOrderStyles } from '../../styles/orders';
import type { ColorName } from '../../theme';
import type { LoadedOrder } from './useOrderQuery';

interface PaymentRowProps {
  name: 'deposit' | 'balance' | 'paid' | 'dueNow';
  fen: number;
  color?: ColorName;
  progress?: string;
}

function PaymentRow({
  name,
  fen,
  color,
  progress,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useOrderStyles();
  return (
    <View
      accessible
      style={[layout.spread, styles.paymentRow]}
      testID={`order-${name}`}
    >
      <View style={layout.shrink}>
        <AppText variant="label">{t(`orders.${name}`)}</AppText>
        {progress ? (
          <AppText variant="caption" color="muted">
            {progress}
          </AppText>
        ) : null}
      </View>
      <Amount fen={fen} color={color} style={styles.paymentAmount} />
    </View>
  );
}

export function OrderPayments({ order }: { order: LoadedOrder }): ReactElement {
  const { t } = useTranslation();
  const isBeforeReady =
    order.status === 'awaitingDeposit' || order.status === 'inProduction';

  function describeProgress(
    owedFen: number,
    paidFen: number,
    isDue: boolean,
  ): string {
    if (owedFen === 0 || order.status === 'cancelled') {
      return t('orders.instalment.notOwed');
    }
    if (paidFen >= owedFen) {
      return t('orders.instalment.paid');
    }
    if (paidFen > 0) {
      return t('orders.instalment.partlyPaid', { amount: formatYuan(paidFen) });
    }
    return isDue
      ? t('orders.instalment.unpaid')
      : t('orders.instalment.dueWhenReady');
  }

  return (
    <RowCard>
      <PaymentRow
        name="deposit"
        fen={order.depositFen}
        progress={
          'depositPaidFen' in order
            ? describeProgress(order.depositFen, order.depositPaidFen, true)
            : undefined
        }
      />
      <PaymentRow
        name="balance"
        fen={order.balanceFen}
        progress={
          'balancePaidFen' in order
            ? describeProgress(
                order.balanceFen,
                order.balancePaidFen,
                !isBeforeReady,
              )
            : undefined
        }
      />
      <PaymentRow name="paid" fen={order.paidFen} />
      <PaymentRow
        name="dueNow"
        fen={order.dueNowFen}
        color={order.dueNowFen > 0 ? 'warning' : 'text'}
      />
    </RowCard>
  );
}
