import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { SliceStorage } from '../../store/persistence/SliceStorage';
import {
  languageChanged,
  selectThemePreference,
  themeChanged,
} from '../../store/preferences';
import { selectToken, sessionStarted } from '../../store/session';
import { saveSlice, selectHasWriteFailed } from '../../store/storageStatus';
import { createSession, createTestPhone, setAppState } from '../support/phone';

const KEY = 'lanyuan.preferences';
const DARK_PREFERENCES = '{"theme":"dark","_persist":{"version":1}}';

async function createPhoneWith(storedText: string) {
  const phone = createTestPhone();
  await phone.standIns.storage.setItem(KEY, storedText);
  return { ...phone, storage: phone.standIns.storage };
}

test('a saved change survives a restart', async () => {
  const { startStore } = createTestPhone();
  const { store } = await startStore();
  store.dispatch(themeChanged('dark'));
  await store.dispatch(saveSlice('preferences'));

  const restarted = await startStore();

  expect(selectThemePreference(restarted.store.getState())).toBe('dark');
});

test('starting the app writes nothing', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const setItem = jest.spyOn(storage, 'setItem');

  const { persistor } = await startStore();
  await persistor.flush();

  expect(setItem).not.toHaveBeenCalled();
});

test('a change writes only the key of its slice', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const { store, persistor } = await startStore();
  const setItem = jest.spyOn(storage, 'setItem');

  store.dispatch(languageChanged('zh'));
  await persistor.flush();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([KEY]);
});

test('a read that takes a minute still restores the value', async () => {
  jest.useFakeTimers();
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const { getItem } = storage;
  storage.getItem = key =>
    new Promise(resolve => setTimeout(() => resolve(getItem(key)), 60_000));

  const startup = startStore();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(selectThemePreference((await startup).store.getState())).toBe('dark');
});

test('a read that fails once is retried', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('Database is locked'));

  const { store } = await startStore();

  expect(selectThemePreference(store.getState())).toBe('dark');
});

test('a key that could not be read is never overwritten', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  storage.updateState({ shouldFailReads: true });
  const { store } = await startStore();
  storage.updateState({ shouldFailReads: false });

  store.dispatch(languageChanged('zh'));

  expect(await store.dispatch(saveSlice('preferences'))).toBe(false);
  expect(await storage.getItem(KEY)).toBe(DARK_PREFERENCES);
});

test('a value from a later release is never overwritten', async () => {
  const laterText = '{"theme":"sepia","_persist":{"version":99}}';
  const { startStore, storage } = await createPhoneWith(laterText);
  const { store } = await startStore();

  store.dispatch(languageChanged('zh'));
  await store.dispatch(saveSlice('preferences'));

  expect(await storage.getItem(KEY)).toBe(laterText);
});

test('signing in replaces a session that could not be read', async () => {
  const { startStore, standIns } = createTestPhone();
  standIns.secureStorage.updateState({ shouldFailReads: true });
  const { store } = await startStore();
  standIns.secureStorage.updateState({ shouldFailReads: false });

  store.dispatch(sessionStarted(createSession()));
  await store.dispatch(saveSlice('session'));

  expect(selectToken((await startStore()).store.getState())).toBe('token-1');
});

test.each([
  '{"theme":"da',
  '',
  'null',
  '[]',
  '{"theme":7,"_persist":{"version":1}}',
])(
  'the corrupt value %j is set aside and its key stays writable',
  async text => {
    const { startStore, storage } = await createPhoneWith(text);
    const { store } = await startStore();

    store.dispatch(languageChanged('zh'));

    expect(await store.dispatch(saveSlice('preferences'))).toBe(true);
    expect(await storage.getItem(`${KEY}.corrupt`)).toBe(text);
  },
);

test('any text under one key leaves the other keys intact', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async text => {
      const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
      await storage.setItem('lanyuan.cart', text);

      const { store } = await startStore();

      expect(selectThemePreference(store.getState())).toBe('dark');
    }),
    { numRuns: 30 },
  );
});

test('a failed write is reported', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const { store } = await startStore();
  storage.updateState({ shouldFailWrites: true });

  store.dispatch(languageChanged('zh'));

  await waitFor(() =>
    expect(selectHasWriteFailed(store.getState(), 'preferences')).toBe(true),
  );
});

test('going to the background retries a failed write', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const { store } = await startStore();
  storage.updateState({ shouldFailWrites: true });
  store.dispatch(languageChanged('zh'));
  await store.dispatch(saveSlice('preferences'));
  storage.updateState({ shouldFailWrites: false });

  setAppState('background');

  await waitFor(() =>
    expect(selectHasWriteFailed(store.getState(), 'preferences')).toBe(false),
  );
  expect(await storage.getItem(KEY)).toContain('"zh"');
});

test('a slow write cannot overwrite a later one', async () => {
  const { startStore, storage } = await createPhoneWith(DARK_PREFERENCES);
  const { store } = await startStore();
  const { setItem } = storage;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    store.dispatch(languageChanged('en'));
    await new Promise(resolve => setTimeout(resolve, 20));
    await setItem(key, value);
  });

  store.dispatch(languageChanged('zh'));
  await store.dispatch(saveSlice('preferences'));
  await store.dispatch(saveSlice('preferences'));

  expect(await storage.getItem(KEY)).toContain('"en"');
});

test('migrations run in order from the stored version', async () => {
  const { storage } = await createPhoneWith(
    '{"steps":[],"_persist":{"version":1}}',
  );
  const addStep = (step: number) => (state: any) => ({
    ...state,
    steps: [...state.steps, step],
  });
  const sliceStorage = new SliceStorage({
    storage,
    storageKey: KEY,
    policy: {
      storage: 'storage',
      version: 3,
      migrations: { 1: addStep(1), 2: addStep(2), 3: addStep(3) },
    },
    initialState: { steps: [] },
    onStatusChange: jest.fn(),
  });

  expect(await sliceStorage.read()).toMatchObject({ steps: [2, 3] });
});
