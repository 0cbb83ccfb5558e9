import type { ordering as english } from '../en/ordering';
import type { ChineseResource } from '../schema';

export const ordering: ChineseResource<typeof english> = {};
