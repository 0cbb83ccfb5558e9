import fc from 'fast-check';
import '../../services/api/endpoints/finance';
import { generatedApi } from '../../services/api/generated';
import type { AppStore } from '../../store';
import {
  addSavedQuery,
  MAX_PAGE_COUNT,
  type SavedQueryMap,
} from '../../store/savedQueryLimits';
import { sessionStarted, signOut } from '../../store/session';
import { createSession, createTestPhone, setAppState } from '../support/phone';
import { createErrorResponse } from '../support/server';

const ACCOUNT = {
  userId: '1',
  balanceFen: 700,
  escrowFen: 200,
  availableFen: 500,
  escrowOrders: [],
};
const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const { getAccount } = generatedApi.endpoints;

async function loadAccount(store: AppStore) {
  const subscription = store.dispatch(getAccount.initiate());
  const result = await subscription;
  subscription.unsubscribe();
  return result;
}

async function startWithSavedAccount() {
  const phone = createTestPhone();
  phone.server.setRoute('GET /account', { body: ACCOUNT });
  const { store, persistor } = await phone.startStore(createSession());
  const { fulfilledTimeStamp } = await loadAccount(store);
  await persistor.flush();
  return { ...phone, store, persistor, fulfilledTimeStamp };
}

test('after an offline restart a query has its last result and load time', async () => {
  const { startStore, standIns, fulfilledTimeStamp } =
    await startWithSavedAccount();
  standIns.network.updateState({ isConnected: false });

  const { store } = await startStore();

  expect(await loadAccount(store)).toMatchObject({
    data: ACCOUNT,
    fulfilledTimeStamp,
  });
});

test('a saved result shows while the new one loads', async () => {
  const { startStore, server } = await startWithSavedAccount();
  const { store } = await startStore();
  let dataWhileLoading;
  server.setRoute('GET /account', () => {
    dataWhileLoading = getAccount.select()(store.getState()).data;
    return { body: { ...ACCOUNT, balanceFen: 900 } };
  });

  const { data } = await loadAccount(store);

  expect([dataWhileLoading, data]).toMatchObject([
    { balanceFen: 700 },
    { balanceFen: 900 },
  ]);
});

test('an unused result stays readable after a foreground refetch', async () => {
  const { store, standIns } = await startWithSavedAccount();
  standIns.network.updateState({ isConnected: false });

  setAppState('active');

  expect((await loadAccount(store)).data).toEqual(ACCOUNT);
});

test('signing out erases private results from the storage', async () => {
  const { store, persistor, standIns } = await startWithSavedAccount();

  await store.dispatch(signOut());
  await persistor.flush();

  expect(
    await standIns.storage.getItem('lanyuan.privateQueries'),
  ).not.toContain('balanceFen');
});

test("an account never sees another account's result", async () => {
  const { store, standIns } = await startWithSavedAccount();
  standIns.network.updateState({ isConnected: false });

  store.dispatch(sessionStarted(createSession({ id: '2' })));

  expect((await loadAccount(store)).data).toBeUndefined();
});

test('a response that arrives after the account changed is not saved', async () => {
  const { startStore, server } = createTestPhone();
  const { store } = await startStore(createSession());
  server.setRoute('GET /account', () => {
    store.dispatch(sessionStarted(createSession({ id: '2' })));
    return { body: ACCOUNT };
  });

  await loadAccount(store);

  expect(store.getState().privateQueries.entries).toEqual({});
  expect(getAccount.select()(store.getState()).data).toBeUndefined();
});

test('a 403 discards the saved result', async () => {
  const { store, server } = await startWithSavedAccount();
  server.setRoute('GET /account', createErrorResponse(403, 'permissionDenied'));

  await loadAccount(store);

  expect(store.getState().privateQueries.entries).toEqual({});
});

test('a query without the persist option is not saved', async () => {
  const { store } = await createTestPhone().startStore(createSession());

  const { isSuccess } = await store.dispatch(
    generatedApi.endpoints.getMe.initiate(),
  );

  expect(isSuccess).toBe(true);
  expect(store.getState().privateQueries.entries).toEqual({});
});

function createQuery(data: unknown) {
  return { endpointName: 'list', data, fulfilledTimeStamp: 0 };
}

test('a long list keeps its leading pages', () => {
  const pages = Array.from({ length: 200 }, (_, index) => index);

  const { list } = addSavedQuery(
    {},
    'list',
    createQuery({ pages, pageParams: pages }),
  );

  const leadingPages = pages.slice(0, MAX_PAGE_COUNT);
  expect(list.data).toEqual({ pages: leadingPages, pageParams: leadingPages });
});

test('the least recently saved result is dropped first', () => {
  const query = createQuery('x'.repeat(190_000));

  const entries = ['a', 'b', 'c', 'a', 'd'].reduce<SavedQueryMap>(
    (saved, key) => addSavedQuery(saved, key, query),
    {},
  );

  expect(Object.keys(entries).sort()).toEqual(['a', 'c', 'd']);
});

test('the saved results always fit one Android storage value', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300_000), { maxLength: 20 }), lengths => {
      const entries = lengths.reduce<SavedQueryMap>(
        (saved, length, index) =>
          addSavedQuery(saved, `key${index}`, createQuery('兰'.repeat(length))),
        {},
      );

      expect(Buffer.byteLength(JSON.stringify(entries))).toBeLessThan(
        ANDROID_MAX_VALUE_BYTES,
      );
    }),
    { numRuns: 20 },
  );
});
