import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../../adapters/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('the probe of a Google host is off', () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  reportState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});
