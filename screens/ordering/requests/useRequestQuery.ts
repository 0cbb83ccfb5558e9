import type { QueryState } from '../../../components/states/queryState';
import {
  useGetRequestQuery,
  useRequestPagesInfiniteQuery,
} from '../../../services/api/endpoints/ordering';
import { toApiError } from '../../../services/api/errors';
import type { RequestRead } from '../../../services/api/generated';
import { getPageItems } from '../../../services/api/paging';

/** A request. One that was never opened is read from the saved list while the server is unreachable. */
export function useRequestQuery(requestId: string): QueryState<RequestRead> {
  const query = useGetRequestQuery({ requestId });
  const needsFallback =
    !query.currentData &&
    query.error !== undefined &&
    toApiError(query.error).status === null;
  const listQuery = useRequestPagesInfiniteQuery({}, { skip: !needsFallback });
  if (!needsFallback) {
    return query;
  }
  const currentData = getPageItems(listQuery.currentData).find(
    ({ id }) => id === requestId,
  );
  return {
    ...query,
    currentData,
    fulfilledTimeStamp: currentData && listQuery.fulfilledTimeStamp,
  };
}
