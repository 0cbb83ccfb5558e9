/** A sample is the storage of a released version. Never edit one: add a migration and a new sample. */
import { generatedApi } from '../../services/api/generated';
import { selectCart, submissionSettled } from '../../store/cart';
import { selectLabelDraft, selectPrintHistory } from '../../store/labels';
import {
  getStorageKey,
  PERSIST_POLICIES,
  type PersistKey,
} from '../../store/persistence/policies';
import { createTestPhone } from '../support/phone';
import sample from './samples/1.0.0.json';

const KEYS = Object.keys(PERSIST_POLICIES) as PersistKey[];

async function startFromSample() {
  const { device, standIns, startStore } = createTestPhone();
  standIns.network.updateState({ isConnected: false });
  for (const key of KEYS) {
    await device[PERSIST_POLICIES[key].storage].setItem(
      getStorageKey(key),
      JSON.stringify(sample[key]),
    );
  }
  return { standIns, ...(await startStore()) };
}

test.each(KEYS)('the stored %s slice opens whole', async key => {
  const { store } = await startFromSample();

  expect(store.getState()[key]).toEqual(sample[key]);
});

test("the signed-in account's cart, draft and history are found", async () => {
  const state = (await startFromSample()).store.getState();

  expect(selectCart(state).lines).toMatchObject([{ priceFen: 1250, qty: 3 }]);
  expect(selectLabelDraft(state)?.fields.productionNo).toBe('P2501-0412');
  expect(selectPrintHistory(state)).toMatchObject([{ copies: 24 }]);
});

test('a saved result is found under its cache key', async () => {
  const { store } = await startFromSample();

  const { data } = await store.dispatch(
    generatedApi.endpoints.getAccount.initiate(),
  );

  expect(data?.availableFen).toBe(500);
});

test('a cart change does not rewrite the saved results', async () => {
  const { store, persistor, standIns } = await startFromSample();
  const { idempotencyKey } = selectCart(store.getState()).pendingSubmission!;
  const setItem = jest.spyOn(standIns.storage, 'setItem');

  store.dispatch(
    submissionSettled({ userId: '1', idempotencyKey, wasCreated: true }),
  );
  await persistor.flush();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['lanyuan.cart']);
});
