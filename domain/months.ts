interface HasMonths {
  /** "2027-03" strings, which sort in calendar order. */
  months: readonly string[];
}

export interface MonthAvailability<Line> {
  month: string;
  availableLines: Line[];
  unavailableLines: Line[];
}

/** Each month that any line offers, in calendar order, with the lines that do and do not offer it. */
export function listMonthAvailability<Line extends HasMonths>(
  lines: readonly Line[],
): MonthAvailability<Line>[] {
  const months = [...new Set(lines.flatMap(line => line.months))].sort();
  return months.map(month => ({
    month,
    availableLines: lines.filter(line => line.months.includes(month)),
    unavailableLines: lines.filter(line => !line.months.includes(month)),
  }));
}

export function listCommonMonths(lines: readonly HasMonths[]): string[] {
  return listMonthAvailability(lines)
    .filter(({ unavailableLines }) => unavailableLines.length === 0)
    .map(({ month }) => month);
}

/** The earliest of the months that most lines offer without being common to all. */
export function findBestPartialMonth<Line extends HasMonths>(
  lines: readonly Line[],
): MonthAvailability<Line> | undefined {
  const partialMonths = listMonthAvailability(lines).filter(
    ({ unavailableLines }) => unavailableLines.length > 0,
  );
  const highestCount = Math.max(
    ...partialMonths.map(({ availableLines }) => availableLines.length),
  );
  return partialMonths.find(
    ({ availableLines }) => availableLines.length === highestCount,
  );
}
