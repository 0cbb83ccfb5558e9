import type { addresses as english } from '../en/addresses';
import type { ChineseResource } from '../schema';

export const addresses: ChineseResource<typeof english> = {};
