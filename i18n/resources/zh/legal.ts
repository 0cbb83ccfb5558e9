import type { legal as english } from '../en/legal';
import type { ChineseResource } from '../schema';

export const legal: ChineseResource<typeof english> = {};
