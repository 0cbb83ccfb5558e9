import type { KeyValueStorage } from '../../services/device/storage';
import { createObservable } from './observable';

/** The part of the browser's `Storage` that holds the values. */
export interface StorageBackend {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
}

function createMemoryBackend(): StorageBackend {
  const values = new Map<string, string>();
  return {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: key => values.delete(key),
  };
}

export function createStorageStandIn(backend = createMemoryBackend()) {
  const state = createObservable({
    shouldFailReads: false,
    shouldFailWrites: false,
  });

  function checkWritable(key: string): void {
    if (state.getState().shouldFailWrites) {
      throw new Error(`Simulated failure while writing ${key}`);
    }
  }

  const storage: KeyValueStorage = {
    async getItem(key) {
      if (state.getState().shouldFailReads) {
        throw new Error(`Simulated failure while reading ${key}`);
      }
      return backend.getItem(key);
    },
    async setItem(key, value) {
      checkWritable(key);
      backend.setItem(key, value);
    },
    async removeItem(key) {
      checkWritable(key);
      backend.removeItem(key);
    },
  };

  return { ...storage, ...state };
}
