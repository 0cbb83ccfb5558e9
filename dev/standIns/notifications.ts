import type {
  LocalNotification,
  NotificationPresenter,
} from '../../services/device/notifications';
import { createObservable } from './observable';

export function createNotificationsStandIn() {
  const state = createObservable({ shown: [] as LocalNotification[] });
  const pressListeners = new Set<(data: Record<string, string>) => void>();

  function excludeNotification(id: string): LocalNotification[] {
    return state.getState().shown.filter(shown => shown.id !== id);
  }

  /** Taps the notification `id`, which dismisses it as on a phone. */
  function pressNotification(id: string): void {
    const notification = state.getState().shown.find(shown => shown.id === id);
    if (!notification) {
      throw new Error(`No notification with id ${id} is shown`);
    }
    state.updateState({ shown: excludeNotification(id) });
    pressListeners.forEach(listener => listener(notification.data));
  }

  const presenter: NotificationPresenter = {
    async showNotification(notification) {
      state.updateState({
        shown: [notification, ...excludeNotification(notification.id)],
      });
    },
    async dismissAllNotifications() {
      state.updateState({ shown: [] });
    },
    onNotificationPress(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };

  return { ...presenter, ...state, pressNotification };
}
