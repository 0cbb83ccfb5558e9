import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

const MIN_MONTH_COUNT = 12;

/** The last twelve months, newest first, continued back to `oldestMonth` when that is earlier. */
export function listStatementMonths(
  currentMonth: string,
  oldestMonth = currentMonth,
): string[] {
  const start = parseISO(currentMonth);
  const end = min([
    subMonths(start, MIN_MONTH_COUNT - 1),
    parseISO(oldestMonth),
  ]);
  return eachMonthOfInterval({ start, end }).map(date =>
    format(date, 'yyyy-MM'),
  );
}
