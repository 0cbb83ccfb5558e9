/**
 * The last result of each query that declares `persist`, for offline reading.
 * RTK Query drops an unused entry on invalidation, focus and reconnection, so
 * the saved results are kept beside its cache and not in it.
 */
import { createAction, createSlice, isAnyOf, original } from '@reduxjs/toolkit';
import type { SavedQuery } from '../services/api/baseApi';
import type { PersistScope } from '../services/api/baseQuery';
import { addSavedQuery, type SavedQueryMap } from './savedQueryLimits';
import { accountErased, sessionSlice } from './session';

interface SavedQueriesState {
  /** The account that the entries belong to; null for public entries. */
  userId: string | null;
  entries: SavedQueryMap;
}

const initialState: SavedQueriesState = { userId: null, entries: {} };

export const querySaved = createAction<{
  scope: PersistScope;
  userId: string | null;
  cacheKey: string;
  query: SavedQuery;
}>('savedQueries/saved');

export const savedQueryDiscarded = createAction<{ cacheKey: string }>(
  'savedQueries/discarded',
);

const isSessionEnd = isAnyOf(
  sessionSlice.actions.signedOut,
  sessionSlice.actions.sessionExpired,
  accountErased,
);

function createSavedQueriesSlice(scope: PersistScope) {
  return createSlice({
    name: `${scope}Queries`,
    initialState,
    reducers: {},
    extraReducers: builder => {
      builder.addCase(querySaved, (state, { payload }) => {
        if (payload.scope === scope) {
          const entries =
            state.userId === payload.userId ? original(state.entries) : {};
          state.userId = payload.userId;
          state.entries = addSavedQuery(
            entries ?? {},
            payload.cacheKey,
            payload.query,
          );
        }
      });
      builder.addCase(savedQueryDiscarded, (state, { payload }) => {
        delete state.entries[payload.cacheKey];
      });
      if (scope === 'private') {
        builder.addMatcher(isSessionEnd, () => initialState);
      }
    },
  });
}

export const publicQueriesSlice = createSavedQueriesSlice('public');
export const privateQueriesSlice = createSavedQueriesSlice('private');
