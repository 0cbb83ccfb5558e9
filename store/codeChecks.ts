import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from './types';

export type CodeCheck = { code: string; idempotencyKey: string };

interface CodeChecksState {
  /** The idempotency key of each cup code whose result has not been shown. */
  pendingKeys: Record<string, string>;
}

const initialState: CodeChecksState = { pendingKeys: {} };

export const codeChecksSlice = createSlice({
  name: 'codeChecks',
  initialState,
  reducers: {
    checkStarted(state, { payload }: PayloadAction<CodeCheck>) {
      state.pendingKeys[payload.code] = payload.idempotencyKey;
    },
    resultShown(state, { payload }: PayloadAction<{ code: string }>) {
      delete state.pendingKeys[payload.code];
    },
  },
});

export const { resultShown } = codeChecksSlice.actions;

/** A check whose result was never shown may have been counted, so its code keeps the same key. */
export const startCodeCheck =
  (code: string): AppThunk<CodeCheck> =>
  (dispatch, getState, { device }) => {
    const idempotencyKey =
      getState().codeChecks.pendingKeys[code] ?? device.createUuid();
    const check = { code, idempotencyKey };
    dispatch(codeChecksSlice.actions.checkStarted(check));
    return check;
  };
