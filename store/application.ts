import { createSlice } from '@reduxjs/toolkit';
import { toApiError } from '../services/api/errors';
import { generatedApi, type ReceiptRead } from '../services/api/generated';

interface ApplicationState {
  /** The receipt of this phone's latest franchise application, with its last known status. */
  current: ReceiptRead | null;
}

const initialState: ApplicationState = { current: null };
const { createApplication, getApplicationStatus } = generatedApi.endpoints;

const applicationSlice = createSlice({
  name: 'application',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(createApplication.matchFulfilled, (state, { payload }) => {
        state.current = payload;
      })
      .addMatcher(getApplicationStatus.matchFulfilled, (state, { payload }) => {
        if (state.current?.receipt === payload.receipt) {
          state.current = payload;
        }
      })
      .addMatcher(
        getApplicationStatus.matchRejected,
        (state, { payload, meta }) => {
          const isErased = toApiError(payload).code === 'notFound';
          if (
            isErased &&
            state.current?.receipt === meta.arg.originalArgs.receipt
          ) {
            state.current = null;
          }
        },
      ),
  selectors: { selectApplication: state => state.current },
});

export const { selectApplication } = applicationSlice.selectors;
export default applicationSlice.reducer;
