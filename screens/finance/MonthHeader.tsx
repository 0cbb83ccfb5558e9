import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionTitle } from '../../components/SectionTitle';
import { formatYuan } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import type { MonthTotalRead } from '../../services/api/generated';
import { useFinanceStyles } from '../../styles/finance';
import { layout } from '../../styles/layout';

interface MonthHeaderProps {
  month: string;
  total: MonthTotalRead | undefined;
}

export function MonthHeader({ month, total }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useFinanceStyles();
  const { formatMonth } = useFormatters();
  const totals = [
    total?.inFen &&
      t('finance.ledger.totalIn', { amount: formatYuan(total.inFen) }),
    total?.outFen &&
      t('finance.ledger.totalOut', { amount: formatYuan(total.outFen) }),
  ].filter(Boolean);
  return (
    <View style={styles.monthHeader} testID={`ledger-month-${month}`}>
      <SectionTitle
        title={formatMonth(month)}
        trailing={
          <AppText variant="caption" color="muted" style={layout.shrink}>
            {totals.join(' · ')}
          </AppText>
        }
      />
    </View>
  );
}
