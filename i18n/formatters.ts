import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { toShanghaiDate, toShanghaiTime, type Instant } from '../domain/dates';
import { formatInteger } from '../domain/money';
import type { Spec } from '../domain/spec';

const UNIT_KEYS = new Map<string, 'plant' | 'flask'>([
  ['plant', 'plant'],
  ['株', 'plant'],
  ['flask', 'flask'],
  ['瓶', 'flask'],
]);

/** Dates are shown in Asia/Shanghai, and months are "2027-03" strings. */
export interface Formatters {
  /** "8 Jan 2027" */
  formatDate(instant: Instant): string;
  /** "8 Jan" */
  formatDay(instant: Instant): string;
  /** "09:41" */
  formatTime(instant: Instant): string;
  /** "8 Jan 2027, 09:41" */
  formatDateTime(instant: Instant): string;
  /** "8 Jan, 09:41" */
  formatDayTime(instant: Instant): string;
  /** "March 2027" */
  formatMonth(month: string): string;
  /** "Mar 2027" */
  formatShortMonth(month: string): string;
  /** "Mar" */
  formatMonthName(month: string): string;
  /** "2.5″ · Seedling" */
  formatSpec(spec: Spec): string;
  /** "plant". The usual units are translated, and any other is shown as staff entered it. */
  formatUnit(unit: string, count?: number): string;
  /** "7,000 plants, 200 flasks" */
  formatQuantities(lines: readonly { qty: number; unit: string }[]): string;
  /** "Mar, Apr" */
  formatList(items: readonly string[]): string;
}

export function createFormatters(t: TFunction): Formatters {
  const formatDate = (instant: Instant): string =>
    format(parseISO(toShanghaiDate(instant)), t('formats.date'));
  const formatDay = (instant: Instant): string =>
    format(parseISO(toShanghaiDate(instant)), t('formats.day'));
  const formatList = (items: readonly string[]): string =>
    items.join(t('formats.listSeparator'));
  const formatUnit = (unit: string, count = 1): string => {
    const key = UNIT_KEYS.get(unit);
    return key ? t(`spec.units.${key}`, { count }) : unit;
  };
  const formatQuantities: Formatters['formatQuantities'] = lines => {
    const totalsByUnit = new Map<string, number>();
    for (const { qty, unit } of lines) {
      totalsByUnit.set(unit, (totalsByUnit.get(unit) ?? 0) + qty);
    }
    return formatList(
      [...totalsByUnit].map(
        ([unit, qty]) => `${formatInteger(qty)} ${formatUnit(unit, qty)}`,
      ),
    );
  };
  return {
    formatUnit,
    formatQuantities,
    formatDate,
    formatDay,
    formatTime: toShanghaiTime,
    formatDateTime: instant =>
      t('formats.dateTime', {
        date: formatDate(instant),
        time: toShanghaiTime(instant),
      }),
    formatDayTime: instant =>
      t('formats.dateTime', {
        date: formatDay(instant),
        time: toShanghaiTime(instant),
      }),
    formatMonth: month => format(parseISO(month), t('formats.month')),
    formatShortMonth: month => format(parseISO(month), t('formats.shortMonth')),
    formatMonthName: month => format(parseISO(month), t('formats.monthName')),
    formatSpec: ({ size, stage }) =>
      `${t('spec.size', { size })} · ${t(`spec.stages.${stage}`)}`,
    formatList,
  };
}
