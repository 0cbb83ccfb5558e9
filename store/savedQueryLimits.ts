import type { InfiniteData } from '@reduxjs/toolkit/query';
import type { SavedQuery } from '../services/api/baseApi';

/** Android cannot read back a value above about 2 MB, and a JSON character takes at most 3 bytes. */
export const MAX_TOTAL_LENGTH = 600_000;
export const MAX_ENTRY_LENGTH = 200_000;
/** Opening a list refetches every restored page, one after another. */
export const MAX_PAGE_COUNT = 5;

export type SavedQueryMap = Record<string, SavedQuery & { length: number }>;

function isPaged(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepLeadingPages(data: unknown, pageCount: number): unknown {
  return isPaged(data)
    ? {
        pages: data.pages.slice(0, pageCount),
        pageParams: data.pageParams.slice(0, pageCount),
      }
    : data;
}

function fitEntry(
  cacheKey: string,
  query: SavedQuery,
): SavedQueryMap[string] | undefined {
  const maxPageCount = isPaged(query.data) ? MAX_PAGE_COUNT : 1;
  for (let pageCount = maxPageCount; pageCount > 0; pageCount -= 1) {
    const entry = { ...query, data: keepLeadingPages(query.data, pageCount) };
    const { length } = JSON.stringify({ [cacheKey]: entry });
    if (length <= MAX_ENTRY_LENGTH) {
      return { ...entry, length };
    }
  }
  return undefined;
}

/** Adds `query` as the first entry, and drops the least recently saved entries that exceed `MAX_TOTAL_LENGTH`. */
export function addSavedQuery(
  entries: SavedQueryMap,
  cacheKey: string,
  query: SavedQuery,
): SavedQueryMap {
  const newEntry = fitEntry(cacheKey, query);
  const result: SavedQueryMap = newEntry ? { [cacheKey]: newEntry } : {};
  let totalLength = newEntry?.length ?? 0;
  for (const [key, entry] of Object.entries(entries)) {
    if (key !== cacheKey && totalLength + entry.length <= MAX_TOTAL_LENGTH) {
      result[key] = entry;
      totalLength += entry.length;
    }
  }
  return result;
}
