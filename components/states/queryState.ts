import { toApiError } from '../../services/api/errors';
import type { Page } from '../../services/api/paging';

/** The members of an RTK Query hook's result that the shared states read. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch(): unknown;
}

export interface PagedQueryState<Item> extends QueryState<{
  pages: Page<Item>[];
}> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

export function isNotFound({ error }: QueryState<unknown>): boolean {
  return toApiError(error).code === 'notFound';
}
