import { OrderScreen } from './OrderScreen';
import { OrdersScreen } from './OrdersScreen';
import { ProductionOrderScreen } from './ProductionOrderScreen';
import { ProductionOrdersScreen } from './ProductionOrdersScreen';

/** Shown with the tab bar. */
export const ordersTabScreens = {
  Orders: OrdersScreen,
  ProductionOrders: ProductionOrdersScreen,
};

export const ordersScreens = {
  Order: OrderScreen,
  ProductionOrder: ProductionOrderScreen,
};
