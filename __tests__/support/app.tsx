import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import type { SessionRead } from '../../services/api/generated';
import { consentChanged } from '../../store/preferences';
import type { createTestPhone } from './phone';

/** Renders the whole app on `phone`, with consent granted and, given `session`, signed in. */
export async function launchApp(
  phone: ReturnType<typeof createTestPhone>,
  session?: SessionRead,
) {
  const { store, persistor } = await phone.startStore(session);
  store.dispatch(consentChanged('granted'));
  await persistor.flush();
  render(<App device={phone.device} />);
  await screen.findByTestId('tab-catalogue');
}

export async function pressInOrder(...testIds: string[]) {
  for (const testId of testIds) {
    const element = await screen.findByTestId(testId);
    // The handler's promise is not awaited: it can wait for a later press.
    await act(async () => {
      fireEvent.press(element);
    });
  }
}
