import fc from 'fast-check';
import {
  MAX_LINE_QUANTITY,
  type CartLine,
  type Offer,
} from '../../domain/cart';

export function createOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    specId: '1',
    varietyName: 'Crimson Festival',
    thumbnailUrl: null,
    size: '2.5',
    stage: 'seedling',
    unit: 'plant',
    priceFen: 1250,
    months: ['2025-03', '2025-04'],
    minQty: 1,
    qtyMultiple: 1,
    ...overrides,
  };
}

export function createLine(overrides: Partial<CartLine> = {}): CartLine {
  return { ...createOffer(), priceFen: 1250, qty: 3, ...overrides };
}

export function createLines(count: number, overrides: Partial<CartLine> = {}) {
  return Array.from({ length: count }, (_line, index) =>
    createLine({ specId: String(index + 1), ...overrides }),
  );
}

export const arbitraryLines = fc
  .array(
    fc.record({
      priceFen: fc.integer({ min: 0, max: 10_000_000 }),
      qty: fc.integer({ min: 1, max: MAX_LINE_QUANTITY }),
      months: fc.subarray(['2025-03', '2025-04', '2025-12', '2026-01']),
    }),
    { minLength: 1, maxLength: 50 },
  )
  .map(terms =>
    terms.map((term, index) =>
      createLine({ ...term, specId: String(index + 1) }),
    ),
  );
