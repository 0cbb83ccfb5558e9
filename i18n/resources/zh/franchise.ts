import type { franchise as english } from '../en/franchise';
import type { ChineseResource } from '../schema';

export const franchise: ChineseResource<typeof english> = {};
