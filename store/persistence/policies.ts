import type { MigrationManifest } from 'redux-persist';

export interface PersistPolicy {
  storage: 'storage' | 'secureStorage';
  /** Increase it with each change of the stored shape, and add `migrations[version]` and a stored sample to the tests. */
  version: number;
  migrations?: MigrationManifest;
  /** The server can supply the data again, so a change may replace a value that could not be read. */
  isReplaceable?: boolean;
  throttleMs?: number;
}

const SAVED_QUERIES_POLICY: PersistPolicy = {
  storage: 'storage',
  version: 1,
  isReplaceable: true,
  throttleMs: 200,
};

/** Each slice has its own storage key, so a fault or a write touches no other slice. */
export const PERSIST_POLICIES = {
  session: { storage: 'secureStorage', version: 1, isReplaceable: true },
  preferences: { storage: 'storage', version: 1 },
  cart: { storage: 'storage', version: 1 },
  labels: { storage: 'storage', version: 1 },
  application: { storage: 'storage', version: 1 },
  codeChecks: { storage: 'storage', version: 1 },
  publicQueries: SAVED_QUERIES_POLICY,
  privateQueries: SAVED_QUERIES_POLICY,
} satisfies Record<string, PersistPolicy>;

export type PersistKey = keyof typeof PERSIST_POLICIES;

export function getStorageKey(key: PersistKey): string {
  return `lanyuan.${key}`;
}
