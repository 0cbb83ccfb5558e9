import { useTranslation } from 'react-i18next';
import { toShanghaiMonth } from '../../domain/dates';
import type { Spec } from '../../domain/spec';
import { useFormatters } from '../../hooks/useFormatters';

interface OfferText {
  /** "Snow Ruby (2.5″ · Seedling)" */
  describeLine(line: Spec & { varietyName: string }): string;
  /** "Mar, Apr", or the advice to ask the manager when there is no month. */
  describeMonths(months: readonly string[]): string;
}

export function useOfferText(): OfferText {
  const { t } = useTranslation();
  const { formatSpec, formatList, formatMonthName, formatShortMonth } =
    useFormatters();
  return {
    describeLine: line =>
      t('ordering.lineName', {
        name: line.varietyName,
        spec: formatSpec(line),
      }),
    describeMonths: months => {
      if (months.length === 0) {
        return t('ordering.noMonths');
      }
      // A month carries its year when the year differs from the one before it.
      const names = months.map((month, index) => {
        const previousMonth = months[index - 1] ?? toShanghaiMonth(Date.now());
        return month.slice(0, 4) === previousMonth.slice(0, 4)
          ? formatMonthName(month)
          : formatShortMonth(month);
      });
      return formatList(names);
    },
  };
}
