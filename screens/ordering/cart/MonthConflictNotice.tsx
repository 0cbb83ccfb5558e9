import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ManagerContact } from '../../../components/ManagerContact';
import { Notice } from '../../../components/Notice';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { getTotalFen, type CartLine } from '../../../domain/cart';
import type { Checkout } from '../../../domain/checkout';
import { formatYuan } from '../../../domain/money';
import {
  findBestPartialMonth,
  listMonthAvailability,
} from '../../../domain/months';
import { useCallManagerAction } from '../../../hooks/useCallManagerAction';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOfferText } from '../useOfferText';

interface MonthConflictNoticeProps {
  lines: CartLine[];
  checkout: Checkout;
  onSplit(month: string): void;
  onCancelSplit(): void;
}

/** Without a common month: names the conflicting lines and offers to submit one month's lines. */
export function MonthConflictNotice({
  lines,
  checkout,
  onSplit,
  onCancelSplit,
}: MonthConflictNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const callAction = useCallManagerAction();
  const { formatMonth, formatList } = useFormatters();
  const { describeLine } = useOfferText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const keptCount = lines.length - checkout.lines.length;
  if (keptCount > 0) {
    return (
      <Notice
        tone="primary"
        title={t('ordering.months.splitTitle', {
          count: checkout.lines.length,
        })}
        message={t('ordering.months.splitMessage', { count: keptCount })}
        testID="cart-split"
      >
        <Button
          title={t('ordering.months.cancelSplit')}
          variant="secondary"
          compact
          grow
          onPress={onCancelSplit}
          testID="cancel-split"
        />
      </Notice>
    );
  }
  if (checkout.offeredMonths.length > 0) {
    return null;
  }

  const bestMonth = findBestPartialMonth(lines);
  const message = bestMonth
    ? t('ordering.months.conflictMessage', {
        month: formatMonth(bestMonth.month),
        names: formatList(bestMonth.unavailableLines.map(describeLine)),
      })
    : t('ordering.months.noneMessage', {
        names: formatList(lines.map(describeLine)),
      });
  const options = listMonthAvailability(lines).map(
    ({ month, availableLines }) => ({
      value: month,
      label: `${formatMonth(month)} · ${formatYuan(getTotalFen(availableLines))}`,
      detail: formatList(availableLines.map(line => line.varietyName)),
    }),
  );

  return (
    <>
      <Notice
        title={t(
          bestMonth
            ? 'ordering.months.conflictTitle'
            : 'ordering.months.noneTitle',
        )}
        message={message}
        testID="month-conflict"
      >
        {callAction && (
          <Button variant="secondary" compact grow {...callAction} />
        )}
        {bestMonth && (
          <Button
            title={t('ordering.months.split')}
            variant="secondary"
            compact
            grow
            onPress={() => setIsSheetOpen(true)}
            testID="split-by-month"
          />
        )}
      </Notice>
      <ManagerContact />
      <OptionSheet
        visible={isSheetOpen}
        title={t('ordering.months.splitSheetTitle')}
        options={options}
        onSelect={onSplit}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
