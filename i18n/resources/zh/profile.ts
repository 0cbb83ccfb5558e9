import type { profile as english } from '../en/profile';
import type { ChineseResource } from '../schema';

export const profile: ChineseResource<typeof english> = {};
