import { generatedApi } from '../generated';
import { definePagedQuery } from '../paging';

export const orderingApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getShopFilters: {
        providesTags: ['Shop'],
        extraOptions: { persist: 'private' },
      },
      getRequest: {
        providesTags: ['Requests'],
        extraOptions: { persist: 'private' },
      },
      submitRequest: {
        invalidatesTags: (request, error) => {
          if (request) {
            return ['Requests'];
          }
          return error?.body ? ['Shop', 'Addresses'] : [];
        },
      },
      cancelRequest: { invalidatesTags: ['Requests'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      shopPages: definePagedQuery(build, generatedApi.endpoints.listShopItems, {
        providesTags: ['Shop'],
        persist: 'private',
      }),
      requestPages: definePagedQuery(
        build,
        generatedApi.endpoints.listRequests,
        { providesTags: ['Requests'], persist: 'private' },
      ),
    }),
  });

export const {
  useCancelRequestMutation,
  useGetRequestQuery,
  useGetShopFiltersQuery,
  useRequestPagesInfiniteQuery,
  useShopPagesInfiniteQuery,
} = orderingApi;
