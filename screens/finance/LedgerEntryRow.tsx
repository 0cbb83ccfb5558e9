import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasPermission } from '../../hooks/useHasPermission';
import type { EntryType, LedgerEntryRead } from '../../services/api/generated';
import { useFinanceStyles } from '../../styles/finance';
import { layout } from '../../styles/layout';

const ICONS: Record<EntryType | 'prepayment', IconName> = {
  prepayment: 'cash-outline',
  deposit: 'lock-closed-outline',
  balance: 'wallet-outline',
  refund: 'return-down-back-outline',
  settlement: 'checkmark-done-outline',
};

interface EntryContentProps {
  entry: LedgerEntryRead;
  isLink: boolean;
}

function EntryContent({ entry, isLink }: EntryContentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFinanceStyles();
  const { formatDay } = useFormatters();
  const { amountFen, escrowDeltaFen, orderNumber } = entry;
  const kind =
    entry.type === 'deposit' && entry.orderId === null
      ? 'prepayment'
      : entry.type;
  const kindText = t(`finance.ledger.kinds.${kind}`);
  const isReversal = entry.reversesEntryId !== null;
  // Such an entry leaves the account balance as it is.
  const isEscrowMove = amountFen === 0;
  return (
    <>
      <IconBadge
        icon={isReversal ? 'swap-horizontal-outline' : ICONS[kind]}
        size={38}
        tone={isReversal ? 'neutral' : 'primary'}
      />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <AppText variant="subheading" style={layout.shrink}>
            {isReversal
              ? t('finance.ledger.reversal', { kind: kindText })
              : kindText}
          </AppText>
          {isEscrowMove ? (
            <Amount
              fen={Math.abs(escrowDeltaFen)}
              color="muted"
              style={styles.entryAmount}
            />
          ) : (
            <Amount
              fen={amountFen}
              signed
              color={amountFen > 0 ? 'success' : 'text'}
              style={styles.entryAmount}
            />
          )}
        </View>
        <View style={layout.spread}>
          <AppText variant="caption" color="muted" style={layout.shrink}>
            {formatDay(entry.at)}
            {orderNumber !== null && ' · '}
            <AppText variant="caption" color={isLink ? 'primary' : 'muted'}>
              {orderNumber}
            </AppText>
          </AppText>
          {isEscrowMove && (
            <AppText variant="caption" color="muted">
              {escrowDeltaFen > 0
                ? t('finance.ledger.intoEscrow')
                : t('finance.ledger.outOfEscrow')}
            </AppText>
          )}
        </View>
        {entry.note ? (
          <AppText variant="caption" color="muted">
            {entry.note}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

interface LedgerEntryRowProps {
  entry: LedgerEntryRead;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

export const LedgerEntryRow = memo(function LedgerEntryRow({
  entry,
  isFirstOfMonth,
  isLastOfMonth,
}: LedgerEntryRowProps): ReactElement {
  const styles = useFinanceStyles();
  const navigation = useNavigation();
  const orderId = useHasPermission('orders') ? entry.orderId : null;
  const content = <EntryContent entry={entry} isLink={orderId !== null} />;
  const contentStyle = [
    layout.row,
    styles.entryContent,
    !isFirstOfMonth && styles.entryDivider,
  ];
  return (
    <View
      style={[
        styles.entry,
        isFirstOfMonth && styles.firstEntry,
        isLastOfMonth && styles.lastEntry,
      ]}
      testID="ledger-entry"
    >
      {orderId === null ? (
        <View accessible style={contentStyle}>
          {content}
        </View>
      ) : (
        <Touchable
          onPress={() => navigation.navigate('Order', { orderId })}
          style={contentStyle}
        >
          {content}
        </Touchable>
      )}
    </View>
  );
});
