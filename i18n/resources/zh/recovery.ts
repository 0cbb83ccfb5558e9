import type { recovery as english } from '../en/recovery';
import type { ChineseResource } from '../schema';

export const recovery: ChineseResource<typeof english> = {};
