import {
  createListenerMiddleware,
  isAnyOf,
  isRejectedWithValue,
  type ListenerMiddlewareInstance,
} from '@reduxjs/toolkit';
import { baseApi } from '../services/api/baseApi';
import { getCallMeta } from '../services/api/baseQuery';
import { toApiError } from '../services/api/errors';
import { generatedApi } from '../services/api/generated';
import {
  connectionChanged,
  probeServer,
  reachabilityChanged,
  selectIsOffline,
} from './network';
import {
  accountErased,
  refreshUser,
  revokeSignedOutTokens,
  selectUserId,
  sessionExpired,
} from './session';
import type { AppDispatch, AppThunk, RootState } from './types';

const FIRST_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 15_000;

type Listeners = ListenerMiddlewareInstance<RootState, AppDispatch>;

/** Brings the session up to date with the server: at launch, on foreground and on reconnection. */
export const synchroniseSession = (): AppThunk => dispatch => {
  dispatch(refreshUser());
  dispatch(revokeSignedOutTokens());
};

function addSessionListeners({ startListening }: Listeners): void {
  startListening({
    predicate: isRejectedWithValue(),
    effect: (action, { dispatch, getState }) => {
      const session = getState().session.current;
      if (session === null || getCallMeta(action)?.token !== session.token) {
        return;
      }
      const { status, code } = toApiError(action.payload);
      if (code === 'accountDeleted') {
        dispatch(accountErased({ userId: session.user.id }));
      } else if (status === 401 && code !== 'invalidCredentials') {
        dispatch(sessionExpired());
      } else if (
        status === 403 &&
        !generatedApi.endpoints.getMe.matchRejected(action)
      ) {
        dispatch(refreshUser());
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) => {
      const previousUserId = selectUserId(previousState);
      return previousUserId !== null && previousUserId !== selectUserId(state);
    },
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
    },
  });
}

function addNetworkListeners({ startListening }: Listeners): void {
  startListening({
    matcher: isAnyOf(connectionChanged, reachabilityChanged),
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      if (selectIsOffline(getOriginalState()) && !selectIsOffline(getState())) {
        dispatch(baseApi.internalActions.onOnline());
        dispatch(synchroniseSession());
      }
    },
  });

  startListening({
    matcher: isAnyOf(connectionChanged, reachabilityChanged),
    effect: async (action, listener) => {
      listener.cancelActiveListeners();
      const needsProbe = (): boolean => {
        const { isConnected, isServerReachable } = listener.getState().network;
        return isConnected && !isServerReachable;
      };
      let delayMs = connectionChanged.match(action) ? 0 : FIRST_PROBE_DELAY_MS;
      while (needsProbe()) {
        await listener.delay(delayMs);
        await listener.pause(listener.dispatch(probeServer()));
        delayMs = Math.min(delayMs + FIRST_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
      }
    },
  });
}

export function createListeners(): Listeners {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  addSessionListeners(listeners);
  addNetworkListeners(listeners);
  return listeners;
}
