export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel's name, in the user's language. */
  channelName: string;
  data: Record<string, string>;
}

export interface NotificationPresenter {
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onNotificationPress(
    listener: (data: Record<string, string>) => void,
  ): () => void;
}
