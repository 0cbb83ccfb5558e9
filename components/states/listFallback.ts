import { toApiError } from '../../services/api/errors';
import { getPageItems, type Page } from '../../services/api/paging';
import type { QueryState } from './queryState';

/** The record has no saved result of its own, and the server is unreachable. */
export function needsListFallback(query: QueryState<unknown>): boolean {
  return (
    query.currentData === undefined &&
    query.error !== undefined &&
    toApiError(query.error).status === null
  );
}

/** Returns `query`, with the record `id` of the saved list as its data while `needsListFallback`. */
export function applyListFallback<
  Item extends { id: string },
  Detail extends Item,
>(
  query: QueryState<Detail>,
  listQuery: QueryState<{ pages: Page<Item>[] }>,
  id: string,
): QueryState<Item | Detail> {
  if (!needsListFallback(query)) {
    return query;
  }
  const currentData = getPageItems(listQuery.currentData).find(
    item => item.id === id,
  );
  return {
    ...query,
    currentData,
    fulfilledTimeStamp: currentData && listQuery.fulfilledTimeStamp,
  };
}
