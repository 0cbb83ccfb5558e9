import fc from 'fast-check';
import {
  toShanghaiDate,
  toShanghaiMonth,
  toShanghaiTime,
} from '../../domain/dates';

test('2025-02-28T16:30Z falls in March', () => {
  expect(toShanghaiMonth('2025-02-28T16:30:00Z')).toBe('2025-03');
});

test('a date without a time keeps its day', () => {
  expect(toShanghaiDate('2026-08-14')).toBe('2026-08-14');
});

test("date and time agree with the runtime's Asia/Shanghai zone", () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Asia/Shanghai',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }),
      instant => {
        expect(`${toShanghaiDate(instant)} ${toShanghaiTime(instant)}`).toBe(
          reference.format(instant),
        );
      },
    ),
  );
});
