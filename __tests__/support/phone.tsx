import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { AppState, Text, type AppStateStatus } from 'react-native';
import { createStandInDevice, createStandIns } from '../../dev/standIns';
import type { SessionRead, UserRead } from '../../services/api/generated';
import { createAppStore } from '../../store';
import { sessionStarted } from '../../store/session';
import { readLabelFontFile } from '../labels/support';
import { createStubServer } from './server';

export function createSession(user: Partial<UserRead> = {}): SessionRead {
  const id = user.id ?? '1';
  return {
    token: `token-${id}`,
    expiresAt: '2025-01-17T02:00:00Z',
    user: {
      id,
      account: `grower${id}`,
      displayName: 'Test Orchids',
      phone: '13800000001',
      managerName: 'Lin Wei',
      managerPhone: '13900000001',
      permissions: [
        'shop',
        'orders',
        'production',
        'account',
        'ledger',
        'labels',
      ],
      ...user,
    },
  };
}

const disposers: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(disposers.splice(0).map(dispose => dispose()));
});

/** A phone made of stand-ins and a stub server. Its storage outlives each store, so a second `startStore` is a restart. */
export function createTestPhone() {
  const standIns = createStandIns();
  const server = createStubServer();
  const device = createStandInDevice(standIns, {
    apiUrl: 'https://api.example.com',
    getLanguageTags: () => ['en-US'],
    createUuid: randomUUID,
    loadLabelFont: readLabelFontFile,
    ArticleView: ({ html }) => <Text>{html}</Text>,
  });
  axios.defaults.adapter = standIns.network.wrapAdapter(server.adapter);

  /** Resolves once the stored state is restored. With `session`, signs in first. */
  async function startStore(session?: SessionRead) {
    const { store, persistor, dispose } = createAppStore(device);
    disposers.push(async () => {
      dispose();
      await persistor.flush();
    });
    await new Promise<void>(resolve =>
      persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
    );
    if (session) {
      server.setRoute('GET /me', { body: session.user });
      store.dispatch(sessionStarted(session));
    }
    return { store, persistor };
  }

  return { standIns, server, device, startStore };
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
});

export function setAppState(status: AppStateStatus) {
  appStateListeners.forEach(listener => listener(status));
}
