import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { catalogueTabScreens } from '../screens/catalogue/stack';
import { financeTabScreens } from '../screens/finance/stack';
import { orderingTabScreens } from '../screens/ordering/stack';
import { ordersTabScreens } from '../screens/orders/stack';
import { profileTabScreens } from '../screens/profile/stack';
import { verificationTabScreens } from '../screens/verification/stack';
import { stackOptions } from './stackOptions';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    CatalogueTab: createNativeStackNavigator({
      ...stackOptions,
      screens: catalogueTabScreens,
    }),
    VerifyTab: createNativeStackNavigator({
      ...stackOptions,
      screens: verificationTabScreens,
    }),
    OrderTab: createNativeStackNavigator({
      ...stackOptions,
      screens: orderingTabScreens,
    }),
    MeTab: createNativeStackNavigator({
      ...stackOptions,
      screens: {
        ...profileTabScreens,
        ...ordersTabScreens,
        ...financeTabScreens,
      },
    }),
  },
});
