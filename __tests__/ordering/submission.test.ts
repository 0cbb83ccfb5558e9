import {
  addCartLine,
  detailsChanged,
  linesAdded,
  offersReceived,
  selectCart,
} from '../../store/cart';
import { submitCart } from '../../store/checkout';
import { accountErased, sessionStarted } from '../../store/session';
import { createLine, createLines, createOffer } from '../support/offers';
import { createSession, createTestPhone } from '../support/phone';
import { createErrorResponse } from '../support/server';

const ROUTE = 'POST /requests';
const userId = '1';
const body = {
  addressId: '1',
  arrivalMonth: '2025-03',
  lines: [{ specId: '1', qty: 3, priceFen: 1250 }],
};

async function startWithCart(response) {
  const phone = createTestPhone();
  phone.server.setRoute(ROUTE, response);
  const { store } = await phone.startStore(createSession({ id: userId }));
  store.dispatch(linesAdded({ userId, lines: createLines(2) }));
  return { ...phone, store };
}

test('a created request removes only the submitted lines', async () => {
  const { store } = await startWithCart({ status: 201, body: { id: '7' } });

  await store.dispatch(submitCart(userId, body));

  expect(selectCart(store.getState())).toMatchObject({
    lines: [{ specId: '2' }],
    pendingSubmission: null,
  });
});

test('an unknown outcome resends the first key and body, whatever is submitted next', async () => {
  const { store, server } = await startWithCart(
    createErrorResponse(503, 'serviceUnavailable'),
  );

  await store.dispatch(submitCart(userId, body));
  await store.dispatch(
    submitCart(userId, { ...body, arrivalMonth: '2025-04' }),
  );

  const [firstRequest, secondRequest] = server.getRequests(ROUTE);
  expect(secondRequest).toEqual(firstRequest);
});

test.each([
  ['a 500', createErrorResponse(500, 'internalError')],
  ['a 429', createErrorResponse(429, 'rateLimited')],
  ["a proxy's 404 page", { status: 404, body: '<html>' }],
])('%s locks the cart', async (_name, response) => {
  const { store } = await startWithCart(response);

  await store.dispatch(submitCart(userId, body));

  expect(store.dispatch(addCartLine(userId, createLine({ specId: '3' })))).toBe(
    'locked',
  );
});

test('a 422 unlocks the cart and keeps its lines', async () => {
  const { store } = await startWithCart(
    createErrorResponse(422, 'validationFailed'),
  );

  await store.dispatch(submitCart(userId, body));

  expect(selectCart(store.getState())).toMatchObject({
    lines: createLines(2),
    pendingSubmission: null,
  });
});

test('nothing is sent when the key cannot be stored', async () => {
  const { store, server, standIns } = await startWithCart({
    status: 201,
    body: { id: '7' },
  });
  standIns.storage.updateState({ shouldFailWrites: true });

  const outcome = await store.dispatch(submitCart(userId, body));

  expect(outcome.kind).toBe('storageFailed');
  expect(server.getRequests(ROUTE)).toHaveLength(0);
});

test("a late response does not change the next account's cart", async () => {
  const { store, server } = await startWithCart({});
  server.setRoute(ROUTE, () => {
    store.dispatch(sessionStarted(createSession({ id: '2' })));
    store.dispatch(linesAdded({ userId: '2', lines: [createLine()] }));
    return { status: 201, body: { id: '7' } };
  });

  await store.dispatch(submitCart(userId, body));

  expect(selectCart(store.getState()).lines).toHaveLength(1);
  expect(store.getState().api.queries).toEqual({});
});

test('a 51st line is refused as full', async () => {
  const { store } = await startWithCart({});
  store.dispatch(linesAdded({ userId, lines: createLines(50) }));

  expect(
    store.dispatch(addCartLine(userId, createLine({ specId: '51' }))),
  ).toBe('full');
});

test("deleting an account erases that account's cart", async () => {
  const { store } = await startWithCart({});

  store.dispatch(accountErased({ userId }));

  expect(store.getState().cart.byUserId).toEqual({});
});

test('a changed month needs no confirmation once another month is chosen', async () => {
  const { store } = await startWithCart({});
  store.dispatch(detailsChanged({ userId, arrivalMonth: '2025-03' }));
  const offers = [createOffer({ months: ['2025-04'] })];
  store.dispatch(offersReceived({ userId, specIds: ['1'], offers }));

  store.dispatch(detailsChanged({ userId, arrivalMonth: '2025-04' }));

  expect(selectCart(store.getState()).lines[0]).toEqual(
    createLine({ months: ['2025-04'] }),
  );
});
