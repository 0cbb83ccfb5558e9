import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createSecureStorage } from '../../adapters/secureStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockKeychain.set(service, { username, password }),
  ),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

/** A new installation has empty storage and the same keychain. */
function installApp() {
  const entries = new Map();
  return createSecureStorage({
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItem: async key => {
      entries.delete(key);
    },
  });
}

beforeEach(() => mockKeychain.clear());

test('each key keeps its own value', async () => {
  const storage = installApp();
  await storage.setItem('session', 'token');
  await storage.setItem('receipt', 'secret');

  expect(await storage.getItem('session')).toBe('token');
});

test('a removed key leaves the keychain', async () => {
  const storage = installApp();
  await storage.setItem('session', 'token');

  await storage.removeItem('session');

  expect(mockKeychain.size).toBe(0);
});

test('a reinstall erases the earlier session', async () => {
  await installApp().setItem('session', 'token');

  expect(await installApp().getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('an entry that the system removed reads as null', async () => {
  const storage = installApp();
  await storage.setItem('session', 'token');
  mockKeychain.clear();

  expect(await storage.getItem('session')).toBeNull();
});

test('a failed read rejects and keeps the entry', async () => {
  const storage = installApp();
  await storage.setItem('session', 'token');
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('locked'));

  await expect(storage.getItem('session')).rejects.toThrow('locked');
  expect(await storage.getItem('session')).toBe('token');
});

test('a refused write rejects', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(installApp().setItem('session', 'token')).rejects.toThrow(
    'refused to store key session',
  );
});
