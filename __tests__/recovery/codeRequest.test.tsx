import { fireEvent, screen } from '@testing-library/react-native';
import { i18n } from '../../i18n';
import { RecoverAccountScreen } from '../../screens/recovery/RecoverAccountScreen';
import { createTestPhone } from '../support/phone';
import { renderWithProviders } from '../support/render';
import { createErrorResponse } from '../support/server';

async function requestCode(response) {
  const phone = createTestPhone();
  phone.server.setRoute('POST /auth/reset-code', response);
  await renderWithProviders(<RecoverAccountScreen />, { phone });
  fireEvent.changeText(screen.getByTestId('recovery-phone'), '138 0000 0000');
  fireEvent.press(screen.getByTestId('recovery-send-code'));
  return screen.findByTestId('recovery-code-status');
}

function createRefusal(waitSeconds) {
  const headers = { 'retry-after': String(waitSeconds) };
  return { ...createErrorResponse(429, 'rateLimited'), headers };
}

test('an early resend starts the countdown from the server', async () => {
  const status = await requestCode(createRefusal(30));
  expect(status).toHaveTextContent(/less than a minute ago/);
  expect(screen.getByTestId('recovery-countdown')).toHaveTextContent(
    /Resend in (30|2\d)s/,
  );
});

test('the daily limit names the time at which it ends', async () => {
  const status = await requestCode(createRefusal(3_600));
  expect(status).toHaveTextContent(/Try again after .*\d\d:\d\d/);
});

test('a failed request can be repeated at once', async () => {
  await requestCode(createErrorResponse(503, 'serviceUnavailable'));
  expect(screen.getByTestId('recovery-send-code')).toBeEnabled();
});

test('a 503 with Retry-After does not claim that a code was sent', async () => {
  const status = await requestCode({
    ...createErrorResponse(503, 'serviceUnavailable'),
    headers: { 'retry-after': '1' },
  });
  expect(status).toHaveTextContent(i18n.t('errors.codes.serviceUnavailable'));
});

test('correcting the phone ends the countdown', async () => {
  await requestCode({ body: { resendAt: '2025-01-10T02:01:00Z' } });
  fireEvent.changeText(screen.getByTestId('recovery-phone'), '13800000001');
  expect(screen.getByTestId('recovery-send-code')).toBeEnabled();
});
