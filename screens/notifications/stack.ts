import { LedgerScreen } from '../finance/LedgerScreen';
import { NotificationsScreen } from './NotificationsScreen';

export const notificationsScreens = {
  Notifications: NotificationsScreen,
  // Also in the Me tab. Here, Back returns to the screen that a notification was opened from.
  Ledger: LedgerScreen,
};
