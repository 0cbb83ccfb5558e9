import type { catalogue as english } from '../en/catalogue';
import type { ChineseResource } from '../schema';

export const catalogue: ChineseResource<typeof english> = {};
