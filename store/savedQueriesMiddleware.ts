import {
  isAsyncThunkAction,
  isFulfilled,
  isPending,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';
import { savedQueryRestored, type SavedQuery } from '../services/api/baseApi';
import { getCallMeta, type PersistScope } from '../services/api/baseQuery';
import { toApiError } from '../services/api/errors';
import { querySaved, savedQueryDiscarded } from './savedQueries';
import { selectToken, selectUserId } from './session';
import type { RootState } from './types';

function getCacheKey(action: unknown): string | undefined {
  return isAsyncThunkAction(action)
    ? (action.meta.arg as { queryCacheKey?: string } | undefined)?.queryCacheKey
    : undefined;
}

function findSavedQuery(
  state: RootState,
  cacheKey: string,
): SavedQuery | undefined {
  const { publicQueries, privateQueries } = state;
  const isOwner = privateQueries.userId === selectUserId(state);
  return (
    publicQueries.entries[cacheKey] ??
    (isOwner ? privateQueries.entries[cacheKey] : undefined)
  );
}

function createSaveAction(
  state: RootState,
  scope: PersistScope,
  cacheKey: string,
): ReturnType<typeof querySaved> | undefined {
  const entry = state.api.queries[cacheKey];
  if (entry?.fulfilledTimeStamp === undefined) {
    return undefined;
  }
  const { endpointName, data, fulfilledTimeStamp } = entry;
  return querySaved({
    scope,
    userId: scope === 'private' ? selectUserId(state) : null,
    cacheKey,
    query: { endpointName, data, fulfilledTimeStamp },
  });
}

/** Shows a query's saved result while it loads, saves each new result, and discards one that the server now refuses. */
export const savedQueriesMiddleware: Middleware<{}, RootState> =
  ({ dispatch, getState }) =>
  next =>
  action => {
    const cacheKey = getCacheKey(action);
    if (cacheKey === undefined) {
      return next(action);
    }

    if (isPending(action) && !getState().api.queries[cacheKey]) {
      const query = findSavedQuery(getState(), cacheKey);
      if (query) {
        dispatch(savedQueryRestored({ cacheKey, query }));
      }
    }

    const result = next(action);

    if (isFulfilled(action)) {
      const meta = getCallMeta(action);
      const saveAction =
        meta?.persist &&
        meta.token === selectToken(getState()) &&
        createSaveAction(getState(), meta.persist, cacheKey);
      if (saveAction) {
        dispatch(saveAction);
      }
    } else if (isRejectedWithValue(action)) {
      const { status } = toApiError(action.payload);
      if (status === 403 || status === 404) {
        dispatch(savedQueryDiscarded({ cacheKey }));
      }
    }
    return result;
  };
