import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = { Notifications: NotificationsScreen };
