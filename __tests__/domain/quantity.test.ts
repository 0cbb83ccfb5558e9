import fc from 'fast-check';
import { formatInteger } from '../../domain/money';
import {
  findQuantityError,
  parseQuantity,
  roundUpQuantity,
  stepQuantity,
} from '../../domain/quantity';

const arbitraryRule = fc.record({
  min: fc.integer({ min: 1, max: 50_000 }),
  max: fc.constant(100_000),
  multiple: fc.integer({ min: 1, max: 1000 }),
});

test.each(['5000', '５０００', '5,000', '５，０００', ' 5 000 ', '05000'])(
  '"%s" is read as 5000',
  text => {
    expect(parseQuantity(text)).toBe(5000);
  },
);

test.each(['', '2.5', '5,00', '-3', '1e3', '五千', '5000株'])(
  '"%s" is not a quantity',
  text => {
    expect(parseQuantity(text)).toBeNull();
  },
);

test('a displayed quantity is read back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(), quantity => {
      expect(parseQuantity(formatInteger(quantity))).toBe(quantity);
    }),
  );
});

test('a step always ends on a valid quantity', () => {
  fc.assert(
    fc.property(
      fc.option(fc.nat(200_000)),
      fc.constantFrom(1, -1),
      arbitraryRule,
      (quantity, direction, rule) => {
        expect(
          findQuantityError(stepQuantity(quantity, direction, rule), rule),
        ).toBeNull();
      },
    ),
  );
});

test('rounding keeps a valid quantity', () => {
  fc.assert(
    fc.property(fc.nat(100_000), arbitraryRule, (quantity, rule) => {
      const validQuantity = roundUpQuantity(quantity, rule);
      expect(roundUpQuantity(validQuantity, rule)).toBe(validQuantity);
    }),
  );
});

test.each([
  [1, 250],
  [-1, 200],
] as const)(
  'a step of %i from 230 ends on the adjacent tray, %i',
  (direction, expected) => {
    expect(
      stepQuantity(230, direction, { min: 50, max: 1000, multiple: 50 }),
    ).toBe(expected);
  },
);
