import { AccountScreen } from './AccountScreen';
import { LedgerScreen } from './LedgerScreen';

/** Shown with the tab bar. */
export const financeTabScreens = {
  Account: AccountScreen,
  Ledger: LedgerScreen,
};
