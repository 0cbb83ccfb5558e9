import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services/device/network';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe calls a Google host that China blocks. The API client probes our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener =>
      // `isConnected` is null while the state is unknown, which counts as online.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
