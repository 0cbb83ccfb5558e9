import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { Device } from '../../services/device';
import {
  getStorageKey,
  PERSIST_POLICIES,
  type PersistKey,
  type PersistPolicy,
} from './policies';
import { SliceStorage } from './SliceStorage';
import type { StoredState } from './storedState';

interface PersistenceOptions {
  device: Pick<Device, 'storage' | 'secureStorage'>;
  /** Hands pending changes from redux-persist to the storage engines. */
  flush(): unknown;
  onStatusChange(key: PersistKey, hasFailed: boolean): void;
}

export interface Persistence {
  persistSlice<State extends object>(
    key: PersistKey,
    reducer: Reducer<State>,
  ): Reducer<State>;
  saveSlice(key: PersistKey): Promise<boolean>;
  saveAllSlices(): Promise<void>;
}

export function createPersistence({
  device,
  flush,
  onStatusChange,
}: PersistenceOptions): Persistence {
  const sliceStorages = new Map<PersistKey, SliceStorage>();

  return {
    persistSlice<State extends object>(
      key: PersistKey,
      reducer: Reducer<State>,
    ) {
      const policy: PersistPolicy = PERSIST_POLICIES[key];
      const storage = device[policy.storage];
      const sliceStorage = new SliceStorage({
        storage,
        storageKey: getStorageKey(key),
        policy,
        initialState: reducer(undefined, { type: 'persistence/init' }),
        onStatusChange: hasFailed => onStatusChange(key, hasFailed),
      });
      sliceStorages.set(key, sliceStorage);

      const persistedReducer = persistReducer(
        {
          key,
          version: policy.version,
          throttle: policy.throttleMs,
          // With a timeout, a slow read ends in the defaults being written.
          timeout: 0,
          serialize: false,
          getStoredState: () => sliceStorage.read(),
          storage: {
            ...storage,
            setItem: (_key: string, state: StoredState) =>
              sliceStorage.write(state),
          },
        },
        reducer,
      );
      // The `_persist` marker stays out of the state's type: no selector reads it.
      return persistedReducer as unknown as Reducer<State>;
    },

    async saveSlice(key) {
      flush();
      return (await sliceStorages.get(key)?.save()) ?? false;
    },

    async saveAllSlices() {
      flush();
      await Promise.all([...sliceStorages.values()].map(slice => slice.save()));
    },
  };
}
