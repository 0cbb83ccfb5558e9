import fc from 'fast-check';
import { listStatementMonths } from '../../domain/statementMonths';

const formatMonth = (index: number) =>
  `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;

test('the months run back without a gap, for a year or to the oldest entry', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2020 * 12, max: 2100 * 12 }),
      fc.nat(100),
      (currentIndex, age) => {
        const months = listStatementMonths(
          formatMonth(currentIndex),
          formatMonth(currentIndex - age),
        );

        expect(months).toEqual(
          Array.from({ length: Math.max(12, age + 1) }, (_, offset) =>
            formatMonth(currentIndex - offset),
          ),
        );
      },
    ),
  );
});
