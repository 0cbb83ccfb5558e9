import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createTestPhone } from '../support/phone';

test('the app starts when every storage read fails', async () => {
  const { device, standIns } = createTestPhone();
  standIns.storage.updateState({ shouldFailReads: true });
  standIns.secureStorage.updateState({ shouldFailReads: true });

  render(<App device={device} />);

  expect(await screen.findByTestId('tab-catalogue')).toBeOnTheScreen();
});
