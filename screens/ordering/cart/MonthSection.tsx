import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/ChoiceChip';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Checkout } from '../../../domain/checkout';
import { findBestPartialMonth } from '../../../domain/months';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserId } from '../../../hooks/useUserId';
import { detailsChanged } from '../../../store/cart';
import { useAppDispatch } from '../../../store/hooks';
import { layout } from '../../../styles/layout';
import { useOrderingStyles } from '../../../styles/ordering';

interface MonthSectionProps {
  checkout: Checkout;
  isLocked: boolean;
  error?: string;
}

export function MonthSection({
  checkout,
  isLocked,
  error,
}: MonthSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useOrderingStyles();
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const { formatShortMonth, formatList } = useFormatters();
  if (checkout.offeredMonths.length === 0) {
    return null;
  }
  const partialMonth = findBestPartialMonth(checkout.lines);
  return (
    <View style={layout.tightStack}>
      <SectionTitle title={t('ordering.months.title')} />
      <View
        role="radiogroup"
        aria-label={t('ordering.months.title')}
        style={styles.months}
      >
        {checkout.offeredMonths.map(month => (
          <ChoiceChip
            key={month}
            label={formatShortMonth(month)}
            selected={month === checkout.arrivalMonth}
            disabled={isLocked}
            onPress={() =>
              dispatch(detailsChanged({ userId, arrivalMonth: month }))
            }
            testID={`month-${month}`}
          />
        ))}
      </View>
      {partialMonth && (
        <AppText variant="caption" color="muted">
          {t('ordering.months.notOffered', {
            month: formatShortMonth(partialMonth.month),
            names: formatList([
              ...new Set(
                partialMonth.unavailableLines.map(line => line.varietyName),
              ),
            ]),
          })}
        </AppText>
      )}
      {error ? (
        <AppText variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
