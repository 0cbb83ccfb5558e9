import fc from 'fast-check';
import {
  acceptRevisions,
  listLineChanges,
  reviseLine,
} from '../../domain/cartRevision';
import { createLine, createOffer } from '../support/offers';

const MARCH = '2025-03';

test('a revision never changes the price before it is accepted', () => {
  fc.assert(
    fc.property(fc.option(fc.nat(2000)), priceFen => {
      expect(
        reviseLine(createLine(), createOffer({ priceFen }), MARCH).priceFen,
      ).toBe(1250);
    }),
  );
});

test('accepting applies the new price and keeps the quantity', () => {
  const line = reviseLine(createLine(), createOffer({ priceFen: 1300 }), MARCH);

  expect(acceptRevisions([line])).toEqual([createLine({ priceFen: 1300 })]);
});

test.each([
  ['withdrawn', null],
  ['unquoted', createOffer({ priceFen: null })],
])('accepting removes a line that is %s', (_name, offer) => {
  expect(acceptRevisions([reviseLine(createLine(), offer, MARCH)])).toEqual([]);
});

test('a change to a month that was not chosen needs no confirmation', () => {
  expect(
    reviseLine(createLine(), createOffer({ months: [MARCH] }), MARCH),
  ).toEqual(createLine({ months: [MARCH] }));
});

test('a price that changes back needs no confirmation', () => {
  const line = reviseLine(createLine(), createOffer({ priceFen: 1300 }), MARCH);

  expect(reviseLine(line, createOffer(), MARCH).revision).toBeUndefined();
});

test.each([
  ['months', { months: ['2025-04'] }],
  ['quantityRule', { minQty: 100 }],
])('a change of %s that affects the line is listed', (kind, terms) => {
  expect(
    listLineChanges(createLine(), createOffer(terms), MARCH),
  ).toMatchObject([{ kind }]);
});
