import { generatedApi } from '../generated';
import { definePagedQuery } from '../paging';

export const {
  useGetAccountQuery,
  useGetStatementMutation,
  useGetSummaryQuery,
  useLedgerPagesInfiniteQuery,
} = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getAccount: {
        providesTags: ['Account', 'Orders'],
        extraOptions: { persist: 'private' },
      },
      getSummary: {
        providesTags: ['Account', 'Orders', 'ProductionOrders'],
        extraOptions: { persist: 'private' },
      },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      ledgerPages: definePagedQuery(build, generatedApi.endpoints.listLedger, {
        providesTags: ['Ledger'],
        persist: 'private',
      }),
    }),
  });
