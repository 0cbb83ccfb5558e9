import {
  applyListFallback,
  needsListFallback,
} from '../../components/states/listFallback';
import type { QueryState } from '../../components/states/queryState';
import {
  useGetOrderQuery,
  useOrderPagesInfiniteQuery,
} from '../../services/api/endpoints/orders';
import type { OrderListItem, OrderRead } from '../../services/api/generated';

export type LoadedOrder = OrderListItem | OrderRead;

/** An order. While the server is unreachable, one that was never opened has only the members of its saved list item. */
export function useOrderQuery(orderId: string): QueryState<LoadedOrder> {
  const query = useGetOrderQuery({ orderId });
  const listQuery = useOrderPagesInfiniteQuery(
    {},
    { skip: !needsListFallback(query) },
  );
  return applyListFallback(query, listQuery, orderId);
}
