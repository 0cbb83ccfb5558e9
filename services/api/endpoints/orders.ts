import { generatedApi } from '../generated';
import { definePagedQuery } from '../paging';

export const {
  useGetOrderQuery,
  useGetProductionOrderQuery,
  useOrderPagesInfiniteQuery,
  useProductionOrderPagesInfiniteQuery,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getOrder: {
        providesTags: ['Orders', 'ProductionOrders', 'Ledger'],
        extraOptions: { persist: 'private' },
      },
      getProductionOrder: {
        providesTags: ['ProductionOrders', 'Orders'],
        extraOptions: { persist: 'private' },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      orderPages: definePagedQuery(build, generatedApi.endpoints.listOrders, {
        providesTags: ['Orders', 'Ledger'],
        persist: 'private',
      }),
      productionOrderPages: definePagedQuery(
        build,
        generatedApi.endpoints.listProductionOrders,
        { providesTags: ['ProductionOrders', 'Orders'], persist: 'private' },
      ),
    }),
  });
