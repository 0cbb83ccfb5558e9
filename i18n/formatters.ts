import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { toShanghaiDate, toShanghaiTime, type Instant } from '../domain/dates';
import type { Spec } from '../domain/spec';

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
  /** "Mar, Apr" */
  formatList(items: readonly string[]): string;
}

export function createFormatters(t: TFunction): Formatters {
  const formatDate = (instant: Instant): string =>
    format(parseISO(toShanghaiDate(instant)), t('formats.date'));
  const formatDay = (instant: Instant): string =>
    format(parseISO(toShanghaiDate(instant)), t('formats.day'));
  return {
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
    formatList: items => items.join(t('formats.listSeparator')),
  };
}
