// @ts-check
// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { useState } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import { v4 as createUuid } from 'uuid';
import { ArticleView } from './adapters/ArticleView';
import { loadLabelFont } from './adapters/labelFont';
import { links } from './adapters/links';
import { createMapPreview } from './adapters/mapPreview';
import { createNetworkMonitor } from './adapters/network';
import { createNotificationPresenter } from './adapters/notifications';
import { permissions } from './adapters/permissions';
import { photoLibrary } from './adapters/photoLibrary';
import { createBlePrinterTransport } from './adapters/printer';
import { Scanner } from './adapters/scanner/Scanner';
import { createSecureStorage } from './adapters/secureStorage';
import { sharing } from './adapters/sharing';
import { createStorage } from './adapters/storage';
import App from './App';
import { name as appName } from './app.json';
import { createSocketPushService } from './services/push/socketPushService';

// Android can run this file for a notification tap before it mounts any component.
const notifications = createNotificationPresenter();

/**
 * @typedef {{ apiUrl: string, mapboxToken: string, appVersion: string }} BuildSettings
 * @param {BuildSettings} settings
 * @returns {import('./services/device').Device}
 */
function createDevice({ apiUrl, mapboxToken, appVersion }) {
  const storage = createStorage();
  return {
    apiUrl,
    appVersion,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    createUuid: () => createUuid(),
    storage,
    secureStorage: createSecureStorage(storage),
    network: createNetworkMonitor(),
    permissions,
    photoLibrary,
    links,
    sharing,
    notifications,
    push: createSocketPushService(apiUrl),
    printer: createBlePrinterTransport(),
    loadLabelFont,
    Scanner,
    MapPreview: createMapPreview(mapboxToken),
    ArticleView,
  };
}

/** @param {BuildSettings} settings The initial props, from MainActivity.kt or AppDelegate.swift. */
function Root(settings) {
  const [device] = useState(() => createDevice(settings));
  return <App device={device} />;
}

AppRegistry.registerComponent(appName, () => Root);
