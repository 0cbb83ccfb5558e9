import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PersistKey } from './persistence/policies';
import type { AppThunk } from './types';

interface StorageStatusState {
  /** True for each key whose latest change is in memory only. */
  hasFailed: Partial<Record<PersistKey, boolean>>;
}

const initialState: StorageStatusState = { hasFailed: {} };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeStatusChanged(
      state,
      { payload }: PayloadAction<{ key: PersistKey; hasFailed: boolean }>,
    ) {
      state.hasFailed[payload.key] = payload.hasFailed;
    },
  },
  selectors: {
    selectHasWriteFailed: (state, key: PersistKey) =>
      state.hasFailed[key] ?? false,
  },
});

export const { writeStatusChanged } = storageStatusSlice.actions;
export const { selectHasWriteFailed } = storageStatusSlice.selectors;

/** Writes the slice now. Resolves to true once the storage has confirmed its current state, and to false when the write fails. */
export const saveSlice =
  (key: PersistKey): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { persistence }) =>
    persistence.saveSlice(key);
