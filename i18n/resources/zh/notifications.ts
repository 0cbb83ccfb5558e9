import type { notifications as english } from '../en/notifications';
import type { ChineseResource } from '../schema';

export const notifications: ChineseResource<typeof english> = {};
