import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor } from '../../services/device/network';
import { createObservable } from './observable';

export type NetworkStandIn = ReturnType<typeof createNetworkStandIn>;

export function createNetworkStandIn() {
  const state = createObservable({
    isConnected: true,
    isServerReachable: true,
    /** The server handles each call, but its response never arrives. */
    shouldDropResponses: false,
    latencyMs: 0,
  });

  const monitor: NetworkMonitor = {
    subscribe(listener) {
      const report = () => listener(state.getState().isConnected);
      report();
      return state.subscribe(report);
    },
  };

  /** Applies the simulated conditions to the calls that `adapter` sends. */
  function wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      const { isConnected, isServerReachable, shouldDropResponses, latencyMs } =
        state.getState();
      const createError = () =>
        new AxiosError('Simulated network failure', 'ERR_NETWORK', config);
      if (!isConnected || !isServerReachable) {
        throw createError();
      }
      if (latencyMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, latencyMs));
      }
      if (shouldDropResponses) {
        await Promise.allSettled([adapter(config)]);
        throw createError();
      }
      return adapter(config);
    };
  }

  return { ...state, monitor, wrapAdapter };
}
