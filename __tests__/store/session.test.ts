import { waitFor } from '@testing-library/react-native';
import { generatedApi } from '../../services/api/generated';
import {
  selectHasPermission,
  selectIsSignedIn,
  selectToken,
  selectUser,
  selectWasExpired,
  sessionStarted,
  signOut,
} from '../../store/session';
import { saveSlice } from '../../store/storageStatus';
import { createSession, createTestPhone, setAppState } from '../support/phone';
import { createErrorResponse } from '../support/server';

const loadAccount = () =>
  generatedApi.endpoints.getAccount.initiate(undefined, { subscribe: false });

async function startSignedIn() {
  const phone = createTestPhone();
  const { store } = await phone.startStore(createSession());
  return { ...phone, store };
}

test('the session is stored in the secure storage only', async () => {
  const { store, standIns } = await startSignedIn();

  await store.dispatch(saveSlice('session'));

  expect(await standIns.secureStorage.getItem('lanyuan.session')).toContain(
    'token-1',
  );
  expect(await standIns.storage.getItem('lanyuan.session')).toBeNull();
});

test('a session past its expiry survives an offline restart', async () => {
  const phone = createTestPhone();
  const { store } = await phone.startStore({
    ...createSession(),
    expiresAt: '2001-01-01T00:00:00Z',
  });
  await store.dispatch(saveSlice('session'));
  phone.standIns.network.updateState({ isConnected: false });

  const restarted = await phone.startStore();

  expect(selectHasPermission(restarted.store.getState(), 'labels')).toBe(true);
});

test('a 401 for the current token expires the session', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /account', createErrorResponse(401, 'unauthenticated'));

  await store.dispatch(loadAccount());

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(selectWasExpired(store.getState())).toBe(true);
});

test('signing in clears wasExpired', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /account', createErrorResponse(401, 'unauthenticated'));
  await store.dispatch(loadAccount());

  store.dispatch(sessionStarted(createSession()));

  expect(selectWasExpired(store.getState())).toBe(false);
});

test('a 401 for a superseded token is ignored', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /account', () => {
    store.dispatch(
      sessionStarted({ ...createSession(), token: 'replacement' }),
    );
    return createErrorResponse(401, 'unauthenticated');
  });

  await store.dispatch(loadAccount());

  expect(selectToken(store.getState())).toBe('replacement');
});

test('a 401 for a wrong password keeps the session', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute(
    'POST /auth/login',
    createErrorResponse(401, 'invalidCredentials'),
  );

  await store.dispatch(
    generatedApi.endpoints.signIn.initiate({
      credentials: { account: 'other', password: 'wrong' },
    }),
  );

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('a 403 reloads the permissions', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /account', createErrorResponse(403, 'permissionDenied'));
  server.setRoute('GET /me', {
    body: createSession({ permissions: ['shop'] }).user,
  });

  await store.dispatch(loadAccount());

  await waitFor(() =>
    expect(selectUser(store.getState())?.permissions).toEqual(['shop']),
  );
});

test('a 403 from GET /me does not request it again', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /me', createErrorResponse(403, 'appAccessDisabled'));

  await store.dispatch(generatedApi.endpoints.getMe.initiate());
  await Promise.all(store.dispatch(generatedApi.util.getRunningQueriesThunk()));

  expect(server.getRequests('GET /me')).toHaveLength(1);
});

test('returning to the foreground reloads the user', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('GET /me', {
    body: createSession({ displayName: 'Renamed' }).user,
  });

  setAppState('active');

  await waitFor(() =>
    expect(selectUser(store.getState())?.displayName).toBe('Renamed'),
  );
});

test('signing out revokes the token', async () => {
  const { store, server } = await startSignedIn();
  server.setRoute('POST /auth/logout', { status: 204 });

  await store.dispatch(signOut());

  expect(server.getRequests('POST /auth/logout')).toMatchObject([
    { headers: { Authorization: 'Bearer token-1' } },
  ]);
  expect(store.getState().session).toMatchObject({
    current: null,
    unrevokedTokens: [],
  });
});

test('a token signed out offline is revoked on reconnection, with another account signed in', async () => {
  const { store, server, standIns } = await startSignedIn();
  standIns.network.updateState({ isConnected: false });
  await store.dispatch(signOut());
  store.dispatch(sessionStarted(createSession({ id: '2' })));
  server.setRoute('GET /me', { body: createSession({ id: '2' }).user });
  server.setRoute(
    'POST /auth/logout',
    createErrorResponse(401, 'unauthenticated'),
  );

  standIns.network.updateState({ isConnected: true });

  await waitFor(() =>
    expect(store.getState().session.unrevokedTokens).toEqual([]),
  );
  expect(
    server.getRequests('POST /auth/logout')[0]?.headers.Authorization,
  ).toBe('Bearer token-1');
  expect(selectToken(store.getState())).toBe('token-2');
});
