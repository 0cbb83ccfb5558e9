import { act, waitFor } from '@testing-library/react-native';
import { i18n } from '../../i18n';
import { LiveUpdates } from '../../screens/notifications/LiveUpdates';
import { describeNotification } from '../../screens/notifications/notificationText';
import { selectWasExpired, sessionStarted, signOut } from '../../store/session';
import { createSession, setAppState } from '../support/phone';
import { renderWithProviders } from '../support/render';
import { createErrorResponse } from '../support/server';

const CHANGE = { requestId: '7', number: 'PR-2501-0007', status: 'accepted' };

async function renderSignedIn() {
  const app = await renderWithProviders(<LiveUpdates />, {
    session: createSession({ id: '1' }),
  });
  return { ...app, ...app.standIns };
}

async function showNotification({ push, notifications }) {
  await act(async () => push.emitRequestChange(CHANGE));
  await waitFor(() => expect(notifications.getState().shown).toHaveLength(1));
  return notifications.getState().shown[0];
}

test('the token is registered until sign-out', async () => {
  const { push, store } = await renderSignedIn();
  expect(push.getRegisteredToken()).toBe('token-1');
  await act(() => store.dispatch(signOut()));
  expect(push.getRegisteredToken()).toBeNull();
});

test('returning to the foreground registers again', async () => {
  const { push } = await renderSignedIn();
  push.unregister();
  await act(async () => setAppState('active'));
  expect(push.getRegisteredToken()).toBe('token-1');
});

test('a request change from the fake becomes a notification', async () => {
  expect(await showNotification(await renderSignedIn())).toMatchObject({
    title: 'Request accepted',
    body: expect.stringContaining(CHANGE.number),
  });
});

test("a tap on another account's notification does nothing", async () => {
  const app = await renderSignedIn();
  const { id, data } = await showNotification(app);
  await act(async () =>
    app.store.dispatch(sessionStarted(createSession({ id: '2' }))),
  );
  await act(async () => app.notifications.pressNotification(id));
  expect(app.server.getRequests(`POST /notifications/${data.id}/read`)).toEqual(
    [],
  );
});

test('signing out dismisses the notifications', async () => {
  const app = await renderSignedIn();
  await showNotification(app);
  await act(() => app.store.dispatch(signOut()));
  expect(app.notifications.getState().shown).toEqual([]);
});

test('an ended session counts as expired', async () => {
  const { push, server, store } = await renderSignedIn();
  server.setRoute('GET /me', createErrorResponse(401, 'unauthenticated'));
  await act(async () => push.emitMessage({ type: 'sessionEnded' }));
  await waitFor(() => expect(selectWasExpired(store.getState())).toBe(true));
});

test('a status that the app does not know gets general wording', () => {
  const notification = { kind: 'order', status: 'addedLater', number: 'SO-1' };
  expect(describeNotification(i18n.getFixedT('en'), notification)).toEqual({
    title: 'There is an update',
    message: 'Open it to see what changed.',
    reference: 'SO-1',
  });
});
