import type { labels as english } from '../en/labels';
import type { ChineseResource } from '../schema';

export const labels: ChineseResource<typeof english> = {};
