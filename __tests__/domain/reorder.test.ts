import { planReorder } from '../../domain/reorder';
import { createLine, createLines, createOffer } from '../support/offers';

const pastLine = { ...createLine(), qty: 30 };

test('unchanged terms give the same line and no remark', () => {
  expect(planReorder([pastLine], [createOffer()], [])).toEqual({
    lines: [pastLine],
    remarks: [],
  });
});

test.each([
  ['is withdrawn', []],
  ['has no quote', [createOffer({ priceFen: null })]],
  ['has no month', [createOffer({ months: [] })]],
])('a spec that %s is named and left out', (_name, offers) => {
  expect(planReorder([pastLine], offers, [])).toMatchObject({
    lines: [],
    remarks: [{ kind: 'unavailable' }],
  });
});

test('a quantity is rounded up to the current tray size', () => {
  expect(
    planReorder([pastLine], [createOffer({ qtyMultiple: 50 })], []),
  ).toMatchObject({
    lines: [{ qty: 50 }],
    remarks: [{ kind: 'rounded', qty: 50 }],
  });
});

test('overwriting a cart quantity is remarked', () => {
  expect(
    planReorder([pastLine], [createOffer()], [createLine()]).remarks,
  ).toMatchObject([{ kind: 'replaced', qty: 30 }]);
});

test('a line that does not fit the cart is named', () => {
  const plan = planReorder(
    [{ ...pastLine, specId: '99' }],
    [createOffer({ specId: '99' })],
    createLines(50),
  );

  expect(plan).toMatchObject({ lines: [], remarks: [{ kind: 'cartFull' }] });
});
