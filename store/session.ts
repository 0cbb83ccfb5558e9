import {
  createAction,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { getCallMeta } from '../services/api/baseQuery';
import { getAuthorizationHeader } from '../services/api/client';
import { toApiError } from '../services/api/errors';
import {
  generatedApi,
  type Permission,
  type SessionRead,
} from '../services/api/generated';
import type { AppThunk } from './types';

interface SessionState {
  /** Kept past `expiresAt` until the server answers 401, so that labels print offline. */
  current: SessionRead | null;
  wasExpired: boolean;
  /** Signed-out tokens whose revocation the server has not confirmed. */
  unrevokedTokens: string[];
}

const initialState: SessionState = {
  current: null,
  wasExpired: false,
  unrevokedTokens: [],
};

/** Ends the session of a deleted account. Each slice drops what it holds for that account. */
export const accountErased = createAction<{ userId: string }>(
  'session/accountErased',
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Takes the response of a sign-in, or a replacement token for the same user. */
    sessionStarted(state, { payload }: PayloadAction<SessionRead>) {
      state.current = payload;
      state.wasExpired = false;
    },
    sessionExpired(state) {
      state.current = null;
      state.wasExpired = true;
    },
    signedOut(state) {
      if (state.current) {
        state.unrevokedTokens.push(state.current.token);
      }
      state.current = null;
      state.wasExpired = false;
    },
    tokenRevoked(state, { payload }: PayloadAction<string>) {
      state.unrevokedTokens = state.unrevokedTokens.filter(
        token => token !== payload,
      );
    },
  },
  extraReducers: builder => {
    builder.addCase(accountErased, state => {
      state.current = null;
      state.wasExpired = false;
    });
    builder.addMatcher(
      generatedApi.endpoints.getMe.matchFulfilled,
      (state, action) => {
        if (
          state.current &&
          state.current.token === getCallMeta(action)?.token
        ) {
          // An unchanged record keeps its identity, which avoids a keychain write and a render.
          state.current.user = copyWithStructuralSharing(
            original(state.current.user),
            action.payload,
          );
        }
      },
    );
  },
  selectors: {
    selectUser: state => state.current?.user ?? null,
    selectUserId: state => state.current?.user.id ?? null,
    selectToken: state => state.current?.token ?? null,
    selectIsSignedIn: state => state.current !== null,
    selectWasExpired: state => state.wasExpired,
    selectHasPermission: (state, permission: Permission) =>
      state.current?.user.permissions.includes(permission) ?? false,
  },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const {
  selectUser,
  selectUserId,
  selectToken,
  selectIsSignedIn,
  selectWasExpired,
  selectHasPermission,
} = sessionSlice.selectors;

/** Reloads the signed-in user's record. A failure keeps the saved one. */
export const refreshUser =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectIsSignedIn(getState())) {
      await dispatch(
        generatedApi.endpoints.getMe.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    }
  };

/** Revokes signed-out tokens. One that fails stays queued for the next launch, foreground or reconnection. */
export const revokeSignedOutTokens =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { client }) => {
    for (const token of getState().session.unrevokedTokens) {
      const isRevoked = await client.http
        .post('/auth/logout', undefined, {
          headers: { Authorization: getAuthorizationHeader(token) },
        })
        .then(
          () => true,
          (error: unknown) => toApiError(error).status === 401,
        );
      if (isRevoked) {
        dispatch(sessionSlice.actions.tokenRevoked(token));
      }
    }
  };

/** Ends the session at once, online or not, and then revokes its token. Never rejects. */
export const signOut = (): AppThunk<Promise<void>> => dispatch => {
  dispatch(sessionSlice.actions.signedOut());
  return dispatch(revokeSignedOutTokens());
};
