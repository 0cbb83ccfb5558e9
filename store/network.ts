import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from './types';

interface NetworkState {
  /** The phone has a network connection. */
  isConnected: boolean;
  /** The latest call received a response. */
  isServerReachable: boolean;
}

const initialState: NetworkState = {
  isConnected: true,
  isServerReachable: true,
};

export const networkSlice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isConnected || !state.isServerReachable,
  },
});

export const { connectionChanged, reachabilityChanged } = networkSlice.actions;
export const { selectIsOffline } = networkSlice.selectors;

/** Calls the server once. The client reports the outcome through `reachabilityChanged`. Never rejects. */
export const probeServer =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { client }) => {
    await Promise.allSettled([client.http.get('/health/ping')]);
  };
