import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { linesAdded } from '../../store/cart';
import { refreshUser } from '../../store/session';
import { launchApp, pressInOrder } from '../support/app';
import { createLines } from '../support/offers';
import { createSession, createTestPhone } from '../support/phone';
import { createErrorResponse, createNetworkError } from '../support/server';

const ACCOUNT_DELETED = createErrorResponse(401, 'accountDeleted');

async function submitDeletion(phone) {
  phone.server.setRoute('GET /me/deletion', {
    body: { openRequestCount: 0, openOrderCount: 0, hasFunds: false },
  });
  await launchApp(phone, createSession());
  await pressInOrder('tab-me', 'me-settings', 'settings-delete-account');
  fireEvent.changeText(
    await screen.findByTestId('delete-account-password'),
    'password',
  );
  await pressInOrder('delete-account-submit', 'confirm-accept');
}

test("a deletion on another phone erases this phone's cart", async () => {
  const { server, startStore } = createTestPhone();
  const { store } = await startStore(createSession({ id: '1' }));
  store.dispatch(linesAdded({ userId: '1', lines: createLines(1) }));
  server.setRoute('GET /me', ACCOUNT_DELETED);

  await store.dispatch(refreshUser());

  expect(store.getState().cart.byUserId).toEqual({});
});

test('a deletion whose response is lost is confirmed on reconnection', async () => {
  const phone = createTestPhone();
  phone.server.setRoute('POST /me/deletion', () => {
    phone.server.setRoute('GET /me', ACCOUNT_DELETED);
    throw createNetworkError();
  });

  await submitDeletion(phone);

  expect(
    await screen.findByTestId('me-sign-in', {}, { timeout: 10_000 }),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('toast')).toHaveTextContent(/deleted/);
});

test('a deletion that the socket reports first shows no error', async () => {
  const phone = createTestPhone();
  phone.server.setRoute('POST /me/deletion', () => new Promise(() => {}));
  await submitDeletion(phone);
  await waitFor(() =>
    expect(phone.server.getRequests('POST /me/deletion')).toHaveLength(1),
  );

  phone.server.setRoute('GET /me', ACCOUNT_DELETED);
  await act(async () =>
    phone.standIns.push.emitMessage({ type: 'sessionEnded' }),
  );

  await screen.findByTestId('me-sign-in');
  expect(screen.getByTestId('toast')).toHaveTextContent(/deleted/);
});
