import type { finance as english } from '../en/finance';
import type { ChineseResource } from '../schema';

export const finance: ChineseResource<typeof english> = {};
