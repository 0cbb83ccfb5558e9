import {
  applyListFallback,
  needsListFallback,
} from '../../../components/states/listFallback';
import type { QueryState } from '../../../components/states/queryState';
import {
  useGetRequestQuery,
  useRequestPagesInfiniteQuery,
} from '../../../services/api/endpoints/ordering';
import type { RequestRead } from '../../../services/api/generated';

/** A request. One that was never opened is read from the saved list while the server is unreachable. */
export function useRequestQuery(requestId: string): QueryState<RequestRead> {
  const query = useGetRequestQuery({ requestId });
  const listQuery = useRequestPagesInfiniteQuery(
    {},
    { skip: !needsListFallback(query) },
  );
  return applyListFallback(query, listQuery, requestId);
}
