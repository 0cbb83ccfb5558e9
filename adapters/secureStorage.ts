import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../services/device/storage';

/**
 * Keeps each key in its own keychain service.
 *
 * The iOS keychain outlives an uninstall and `storage` does not, so each write leaves a marker in
 * `storage`. An entry without a marker belongs to an earlier installation and is erased.
 */
export function createSecureStorage(storage: KeyValueStorage): KeyValueStorage {
  const getMarkerKey = (key: string) => `keychain:${key}`;

  async function removeItem(key: string): Promise<void> {
    await storage.removeItem(getMarkerKey(key));
    await resetGenericPassword({ service: key });
  }

  return {
    async getItem(key) {
      if ((await storage.getItem(getMarkerKey(key))) === null) {
        await resetGenericPassword({ service: key });
        return null;
      }
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`The keychain refused to store key ${key}`);
      }
      await storage.setItem(getMarkerKey(key), 'true');
    },
    removeItem,
  };
}
