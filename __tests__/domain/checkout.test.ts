import fc from 'fast-check';
import { planCheckout } from '../../domain/checkout';
import { findBestPartialMonth } from '../../domain/months';
import { arbitraryLines, createLine } from '../support/offers';

const MARCH = '2025-03';
const MAY = '2025-05';
const input = {
  lines: [createLine()],
  addressId: '1',
  chosenMonth: MARCH,
  isSplit: false,
};
const conflictingLines = [
  createLine({ months: [MARCH] }),
  createLine({ specId: '2', months: [MAY] }),
  createLine({ specId: '3', months: [MAY] }),
];

test('every line of an unblocked checkout offers the arrival month', () => {
  fc.assert(
    fc.property(
      arbitraryLines,
      fc.constantFrom(null, MARCH, '2026-01'),
      fc.boolean(),
      (lines, chosenMonth, isSplit) => {
        const checkout = planCheckout({
          ...input,
          lines,
          chosenMonth,
          isSplit,
        });
        const isOffered = checkout.lines.every(line =>
          line.months.includes(checkout.arrivalMonth),
        );
        expect(checkout.blocker === null).toBe(isOffered);
      },
    ),
  );
});

test.each([
  ['unconfirmedChanges', { lines: [createLine({ revision: null })] }],
  ['invalidQuantity', { lines: [createLine({ qty: null })] }],
  ['noCommonMonth', { lines: conflictingLines }],
  ['noAddress', { addressId: undefined }],
  ['noMonthChosen', { chosenMonth: null }],
])('the checkout is blocked by %s', (blocker, overrides) => {
  expect(planCheckout({ ...input, ...overrides }).blocker).toBe(blocker);
});

test('the only common month is preselected', () => {
  expect(
    planCheckout({
      ...input,
      lines: [createLine({ months: [MAY] })],
      chosenMonth: null,
    }).arrivalMonth,
  ).toBe(MAY);
});

test('the only common month does not replace a chosen month', () => {
  expect(
    planCheckout({ ...input, lines: [createLine({ months: [MAY] })] })
      .arrivalMonth,
  ).toBeNull();
});

test('a split holds the lines of the chosen month', () => {
  const { lines } = planCheckout({
    ...input,
    lines: conflictingLines,
    chosenMonth: MAY,
    isSplit: true,
  });

  expect(lines.map(line => line.specId)).toEqual(['2', '3']);
});

test('the conflict names the fewest lines', () => {
  expect(findBestPartialMonth(conflictingLines)).toMatchObject({
    month: MAY,
    unavailableLines: [{ specId: '1' }],
  });
});
