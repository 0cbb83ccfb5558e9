import fc from 'fast-check';
import { formatYuan, getAmountSign } from '../../domain/money';

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [5350, '¥53.50'],
  [4_000_000_000, '¥40,000,000.00'],
  [-120_000, '−¥1,200.00'],
])('%i fen is displayed as %s', (fen, expected) => {
  expect(formatYuan(fen)).toBe(expected);
});

test('the displayed digits equal the amount in fen', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fen => {
      expect(BigInt(formatYuan(fen).replace(/\D/g, ''))).toBe(BigInt(fen));
    }),
  );
});

test('zero has no sign', () => {
  expect(getAmountSign(0, true)).toBe('');
});
