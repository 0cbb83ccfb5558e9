import { CartScreen } from './cart/CartScreen';
import { RequestScreen } from './requests/RequestScreen';
import { RequestsScreen } from './requests/RequestsScreen';
import { ShopScreen } from './shop/ShopScreen';

/** Shown with the tab bar. */
export const orderingTabScreens = {
  Shop: ShopScreen,
  Requests: RequestsScreen,
};

export const orderingScreens = {
  Cart: CartScreen,
  Request: { screen: RequestScreen, linking: 'requests/:requestId' },
};
