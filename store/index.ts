import { configureStore, type Store } from '@reduxjs/toolkit';
import { AppState } from 'react-native';
import { persistStore, type Persistor } from 'redux-persist';
import { baseApi } from '../services/api/baseApi';
import { createApiClient } from '../services/api/client';
import type { Device } from '../services/device';
import { createListeners, synchroniseSession } from './listeners';
import { connectionChanged, reachabilityChanged } from './network';
import { createPersistence } from './persistence';
import { createRootReducer } from './rootReducer';
import { savedQueriesMiddleware } from './savedQueriesMiddleware';
import { selectToken } from './session';
import { writeStatusChanged } from './storageStatus';
import type { AppDispatch, RootState, ThunkExtra } from './types';

export type { RootState } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

export interface AppStoreHandle {
  store: AppStore;
  persistor: Persistor;
  /** Ends the store's subscriptions to the device, its probe loop and its cache timers. */
  dispose(): void;
}

export function createAppStore(device: Device): AppStoreHandle {
  const client = createApiClient({
    baseUrl: device.apiUrl,
    getToken: () => selectToken(store.getState()),
    onReachabilityReport: isReachable => {
      if (store.getState().network.isServerReachable !== isReachable) {
        store.dispatch(reachabilityChanged(isReachable));
      }
    },
  });
  const persistence = createPersistence({
    device,
    flush: () => persistor.flush(),
    onStatusChange: (key, hasFailed) =>
      store.dispatch(writeStatusChanged({ key, hasFailed })),
  });
  const extraArgument: ThunkExtra = { device, client, persistence };
  const listeners = createListeners();

  const store: AppStore = configureStore({
    reducer: createRootReducer(persistence),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole state, saved queries included, on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(savedQueriesMiddleware, baseApi.middleware),
  });
  const persistor = persistStore(store, null, () =>
    store.dispatch(synchroniseSession()),
  );

  const unsubscribeFromNetwork = device.network.subscribe(isConnected =>
    store.dispatch(connectionChanged(isConnected)),
  );
  const appStateSubscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      store.dispatch(baseApi.internalActions.onFocus());
      store.dispatch(synchroniseSession());
    } else {
      persistence.saveAllSlices();
    }
  });

  function dispose(): void {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    listeners.clearListeners();
    store.dispatch(baseApi.util.resetApiState());
  }

  return { store, persistor, dispose };
}
