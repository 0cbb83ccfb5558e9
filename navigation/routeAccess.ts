import type { Permission } from '../services/api/generated';

/** What a route requires beyond being signed in. A route that is not listed is public. */
export const PROTECTED_ROUTES: Record<string, { permission?: Permission }> = {
  Shop: { permission: 'shop' },
  Cart: { permission: 'shop' },
  Requests: { permission: 'shop' },
  Request: { permission: 'shop' },
  Addresses: {},
  AddressForm: {},
  Orders: { permission: 'orders' },
  Order: { permission: 'orders' },
  ProductionOrders: { permission: 'production' },
  ProductionOrder: { permission: 'production' },
  Account: { permission: 'account' },
  Ledger: { permission: 'ledger' },
  Labels: { permission: 'labels' },
  Printers: { permission: 'labels' },
  PrintHistory: { permission: 'labels' },
  Notifications: {},
  ChangePassword: {},
  DeleteAccount: {},
};
