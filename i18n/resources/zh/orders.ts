import type { orders as english } from '../en/orders';
import type { ChineseResource } from '../schema';

export const orders: ChineseResource<typeof english> = {};
