import type { settings as english } from '../en/settings';
import type { ChineseResource } from '../schema';

export const settings: ChineseResource<typeof english> = {};
