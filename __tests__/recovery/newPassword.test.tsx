import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, pressInOrder } from '../support/app';
import { createSession, createTestPhone } from '../support/phone';
import { createNetworkError } from '../support/server';

async function submitReset(phone) {
  await launchApp(phone);
  await pressInOrder('tab-order', 'sign-in-reset-password');
  fireEvent.changeText(screen.getByTestId('recovery-phone'), '13800000000');
  fireEvent.changeText(screen.getByTestId('recovery-code-0'), '123456');
  fireEvent.changeText(screen.getByTestId('reset-password-new'), 'new secret');
  await pressInOrder('reset-password-submit');
}

async function submitChange(phone) {
  await launchApp(phone, createSession());
  await pressInOrder('tab-me', 'me-settings', 'settings-change-password');
  fireEvent.changeText(screen.getByTestId('change-password-current'), 'old');
  fireEvent.changeText(screen.getByTestId('change-password-new'), 'new secret');
  await pressInOrder('change-password-submit');
}

/** Submits, presses Back while the call is pending, and then answers it. */
async function leaveBeforeResponse(submitForm, route, response) {
  const phone = createTestPhone();
  let sendResponse;
  phone.server.setRoute(
    route,
    () => new Promise(resolve => (sendResponse = resolve)),
  );
  await submitForm(phone);
  await waitFor(() => expect(sendResponse).toBeDefined());
  await pressInOrder('back');
  await act(async () => sendResponse(response));
  await screen.findByTestId('toast');
}

test('a reset that is answered after Back keeps the tabs', async () => {
  await leaveBeforeResponse(submitReset, 'POST /auth/reset', {
    body: { account: 'grower1' },
  });

  expect(screen.getByTestId('tab-catalogue')).toBeOnTheScreen();
});

test('a change that is answered after Back keeps Settings open', async () => {
  await leaveBeforeResponse(submitChange, 'POST /me/password', {
    status: 204,
    body: '',
  });

  expect(screen.getByTestId('settings-screen')).toBeOnTheScreen();
});

test.each([
  ['POST /auth/reset', submitReset],
  ['POST /me/password', submitChange],
])(
  '%s without a response says that the password may have changed',
  async (route, submitForm) => {
    const phone = createTestPhone();
    phone.server.setRoute(route, () => Promise.reject(createNetworkError()));

    await submitForm(phone);

    expect(await screen.findByTestId('toast')).toHaveTextContent(
      /already in effect/,
    );
  },
);
