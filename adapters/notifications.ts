import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationPresenter } from '../services/device/notifications';
import { lightPalette } from '../theme';

type PressListener = (data: Record<string, string>) => void;

const CHANNEL_ID = 'updates';

/** Registers notifee's background handler, so it must be called while index.js is evaluated. */
export function createNotificationPresenter(): NotificationPresenter {
  const listeners = new Set<PressListener>();
  const pressedIds = new Set<string | undefined>();
  // A tap that launches the app arrives before the app subscribes.
  let pendingData: Record<string, string> | null = null;

  function flushPendingPress(): void {
    const data = pendingData;
    if (data && listeners.size > 0) {
      pendingData = null;
      listeners.forEach(listener => listener(data));
    }
  }

  function reportPress({ id, data }: Notification): void {
    // Android reports a launching tap both as an event and as the initial notification.
    if (pressedIds.has(id)) {
      return;
    }
    pressedIds.add(id);
    pendingData = (data ?? {}) as Record<string, string>;
    flushPendingPress();
  }

  /** Never reports during the subscribing effect, which runs before the navigator is ready. */
  async function reportLaunchingPress(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      reportPress(initial.notification);
    }
    flushPendingPress();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification({ id, title, body, channelName, data }) {
      pressedIds.delete(id);
      // Creating an existing channel updates its name to the current language.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        id,
        title: formatText(title),
        body: formatText(body),
        data,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          color: lightPalette.primary,
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      });
    },

    dismissAllNotifications: () => notifee.cancelAllNotifications(),

    onNotificationPress(listener) {
      listeners.add(listener);
      reportLaunchingPress().catch(console.warn);
      return () => listeners.delete(listener);
    },
  };
}

/** notifee parses the title and body as HTML on Android, and as plain text on iOS. */
function formatText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
