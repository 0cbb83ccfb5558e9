import {
  applyListFallback,
  needsListFallback,
} from '../../components/states/listFallback';
import type { QueryState } from '../../components/states/queryState';
import {
  useGetProductionOrderQuery,
  useProductionOrderPagesInfiniteQuery,
} from '../../services/api/endpoints/orders';
import type { ProductionOrderRead } from '../../services/api/generated';

/** A production order. One that was never opened is read from the saved list while the server is unreachable. */
export function useProductionOrderQuery(
  productionOrderId: string,
): QueryState<ProductionOrderRead> {
  const query = useGetProductionOrderQuery({ productionOrderId });
  const listQuery = useProductionOrderPagesInfiniteQuery(
    {},
    { skip: !needsListFallback(query) },
  );
  return applyListFallback(query, listQuery, productionOrderId);
}
