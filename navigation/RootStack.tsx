import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { addressesScreens } from '../screens/addresses/stack';
import { authScreens } from '../screens/auth/stack';
import { catalogueScreens } from '../screens/catalogue/stack';
import { franchiseScreens } from '../screens/franchise/stack';
import { labelsScreens } from '../screens/labels/stack';
import { ConsentSheet } from '../screens/legal/ConsentSheet';
import { legalScreens } from '../screens/legal/stack';
import { LiveUpdates } from '../screens/notifications/LiveUpdates';
import { notificationsScreens } from '../screens/notifications/stack';
import { orderingScreens } from '../screens/ordering/stack';
import { ordersScreens } from '../screens/orders/stack';
import { recoveryScreens } from '../screens/recovery/stack';
import { settingsScreens } from '../screens/settings/stack';
import { stackOptions } from './stackOptions';
import { Tabs } from './tabs';

/** The tabs, and above them every screen that hides the tab bar or opens from several tabs. */
export const RootStack = createNativeStackNavigator({
  ...stackOptions,
  layout: ({ children }) => (
    <>
      {children}
      <ConsentSheet />
      <LiveUpdates />
    </>
  ),
  screens: {
    Tabs,
    ...addressesScreens,
    ...authScreens,
    ...catalogueScreens,
    ...franchiseScreens,
    ...labelsScreens,
    ...legalScreens,
    ...notificationsScreens,
    ...orderingScreens,
    ...ordersScreens,
    ...recoveryScreens,
    ...settingsScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}
