import type { verification as english } from '../en/verification';
import type { ChineseResource } from '../schema';

export const verification: ChineseResource<typeof english> = {};
