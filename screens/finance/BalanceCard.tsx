import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount } from '../../components/Amount';
import { AppText } from '../../components/AppText';
import { SkeletonBlock } from '../../components/states/skeletons';
import type { AccountAmounts } from '../../services/api/generated';
import { useFinanceStyles } from '../../styles/finance';

interface FigureProps {
  name: 'available' | 'balance' | 'escrow';
  fen: number | undefined;
  hasFailed: boolean;
}

function FigureValue({ name, fen, hasFailed }: FigureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFinanceStyles();
  const isMain = name === 'available';
  const variant = isMain ? 'display' : 'subheading';
  if (fen !== undefined) {
    return <Amount fen={fen} variant={variant} color="onPrimary" />;
  }
  if (hasFailed) {
    return (
      <AppText
        variant={variant}
        color="onPrimary"
        aria-label={t('finance.account.unavailable')}
      >
        —
      </AppText>
    );
  }
  return isMain ? (
    <SkeletonBlock width={190} height={28} style={styles.mainPlaceholder} />
  ) : (
    <SkeletonBlock width={96} height={13} style={styles.placeholder} />
  );
}

function Figure(props: FigureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFinanceStyles();
  return (
    <View
      accessible
      style={styles.balanceFigure}
      testID={`account-${props.name}`}
    >
      <AppText variant="caption" color="onPrimary">
        {t(`finance.account.${props.name}`)}
      </AppText>
      <FigureValue {...props} />
    </View>
  );
}

interface BalanceCardProps {
  /** Without amounts the card shows placeholders, or dashes after `hasFailed`. */
  amounts?: AccountAmounts | null;
  hasFailed?: boolean;
}

export function BalanceCard({
  amounts,
  hasFailed = false,
}: BalanceCardProps): ReactElement {
  const styles = useFinanceStyles();
  return (
    <View style={styles.balanceCard} testID="balance-card">
      <Figure
        name="available"
        fen={amounts?.availableFen}
        hasFailed={hasFailed}
      />
      <View style={styles.balanceFigures}>
        <Figure
          name="balance"
          fen={amounts?.balanceFen}
          hasFailed={hasFailed}
        />
        <Figure name="escrow" fen={amounts?.escrowFen} hasFailed={hasFailed} />
      </View>
    </View>
  );
}
