import { generatedApi } from '../../services/api/generated';
import { selectIsOffline } from '../../store/network';
import { createTestPhone } from '../support/phone';
import { createErrorResponse } from '../support/server';

beforeEach(() => {
  jest.useFakeTimers();
});

const loadContact = () => generatedApi.endpoints.getContact.initiate();

async function startUnreachable() {
  const phone = createTestPhone();
  const { store } = await phone.startStore();
  phone.server.setRoute('GET /contact', { body: {} });
  phone.standIns.network.updateState({ isServerReachable: false });
  await store.dispatch(loadContact());
  return { ...phone, store };
}

test('the app is offline while the phone has no connection', async () => {
  const { startStore, standIns } = createTestPhone();
  const { store } = await startStore();

  standIns.network.updateState({ isConnected: false });

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('an error response does not make the app offline', async () => {
  const { startStore, server } = createTestPhone();
  const { store } = await startStore();
  server.setRoute('GET /contact', createErrorResponse(500, 'internalError'));

  await store.dispatch(loadContact());

  expect(selectIsOffline(store.getState())).toBe(false);
});

test('after a failed connection the app stays offline while probes fail', async () => {
  const { store } = await startUnreachable();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('the first successful probe ends the offline state and the probing', async () => {
  const { store, server, standIns } = await startUnreachable();
  await jest.advanceTimersByTimeAsync(60_000);

  standIns.network.updateState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectIsOffline(store.getState())).toBe(false);
  expect(server.getRequests('GET /health/ping')).toHaveLength(1);
});

test('reconnecting refetches an open query', async () => {
  const { server, standIns } = await startUnreachable();

  standIns.network.updateState({ isServerReachable: true });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(server.getRequests('GET /contact')).toHaveLength(1);
});
