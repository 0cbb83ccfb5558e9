import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  QueryStatus,
  type CombinedState,
} from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

export const CACHE_TAGS = [
  'Account',
  'Addresses',
  'Ledger',
  'Notifications',
  'Orders',
  'ProductionOrders',
  'Requests',
  'Shop',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

export interface SavedQuery {
  endpointName: string;
  data: unknown;
  fulfilledTimeStamp: number;
}

/** Puts a saved result into the RTK Query cache with its original load time. */
export const savedQueryRestored = createAction<{
  cacheKey: string;
  query: SavedQuery;
}>('savedQueries/restored');

type ApiState = CombinedState<{}, CacheTag, 'api'>;

export const baseApi = createApi({
  baseQuery,
  tagTypes: CACHE_TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo(action) {
    if (!savedQueryRestored.match(action)) {
      return undefined;
    }
    const { cacheKey, query } = action.payload;
    // Rehydration reads only these three members. The fetch that follows provides the tags.
    return {
      queries: { [cacheKey]: { ...query, status: QueryStatus.fulfilled } },
      mutations: {},
      provided: { tags: {}, keys: {} },
    } as ApiState;
  },
  endpoints: () => ({}),
});
