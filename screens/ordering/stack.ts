import { CartScreen } from './CartScreen';
import { RequestScreen } from './RequestScreen';
import { RequestsScreen } from './RequestsScreen';
import { ShopScreen } from './ShopScreen';

/** Shown with the tab bar. */
export const orderingTabScreens = {
  Shop: ShopScreen,
  Requests: RequestsScreen,
};

export const orderingScreens = {
  Cart: CartScreen,
  Request: { screen: RequestScreen, linking: 'requests/:requestId' },
};
