import fc from 'fast-check';
import { createCartLine, getTotalFen, upsertLine } from '../../domain/cart';
import {
  arbitraryLines,
  createLine,
  createLines,
  createOffer,
} from '../support/offers';

test('50 lines of 100,000 at ¥8.00 total ¥40,000,000.00', () => {
  expect(getTotalFen(createLines(50, { qty: 100_000, priceFen: 800 }))).toBe(
    4_000_000_000,
  );
});

test('the total is exact for any cart', () => {
  fc.assert(
    fc.property(arbitraryLines, lines => {
      const expectedFen = lines.reduce(
        (sum, line) => sum + BigInt(line.qty) * BigInt(line.priceFen),
        0n,
      );
      expect(BigInt(getTotalFen(lines))).toBe(expectedFen);
    }),
  );
});

test('a line with an invalid quantity adds nothing to the total', () => {
  expect(getTotalFen([createLine({ qty: 100_001 })])).toBe(0);
});

test('an offer without a quote makes no line', () => {
  expect(createCartLine(createOffer({ priceFen: null }), 1)).toBeNull();
});

test('a full cart takes no 51st line', () => {
  expect(
    upsertLine(createLines(50), createLine({ specId: '51' })),
  ).toHaveLength(50);
});

test('a full cart still updates one of its lines', () => {
  expect(
    upsertLine(createLines(50), createLine({ specId: '2', qty: 9 }))[1].qty,
  ).toBe(9);
});
