import { MAX_CART_LINES, type Offer } from '../domain/cart';
import { orderingApi } from '../services/api/endpoints/ordering';
import { toApiError, type ApiError } from '../services/api/errors';
import type {
  RequestConflictBody,
  RequestCreate,
  RequestRead,
} from '../services/api/generated';
import {
  offersReceived,
  selectCart,
  submissionSettled,
  submissionStarted,
  type PendingSubmission,
} from './cart';
import { selectUserId } from './session';
import { saveSlice } from './storageStatus';
import type { AppThunk } from './types';

export type SubmissionOutcome =
  | { kind: 'created'; request: RequestRead }
  | { kind: 'refused' | 'unknown'; error: ApiError }
  | { kind: 'storageFailed' };

/** A key that created a request is replayed, so these statuses prove that no attempt created one. */
const REFUSAL_STATUSES = [404, 409, 422];

/** Loads today's offers for `specIds`. Rejects with an `ApiError`. */
export const fetchOffers =
  (specIds: string[]): AppThunk<Promise<Offer[]>> =>
  async dispatch => {
    const page = await dispatch(
      orderingApi.endpoints.listShopItems.initiate(
        { specId: specIds, limit: MAX_CART_LINES },
        { subscribe: false, forceRefetch: true },
      ),
    ).unwrap();
    return page.items;
  };

/** Compares the cart with today's offers. A failure changes nothing: the server checks again on submission. */
export const refreshCartOffers =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const specIds = selectCart(getState()).lines.map(line => line.specId);
    const offers =
      specIds.length > 0 &&
      (await dispatch(fetchOffers(specIds)).catch(() => undefined));
    if (offers) {
      dispatch(offersReceived({ userId, specIds, offers }));
    }
  };

/** Sends a submission that is already stored, as often as needed: its key makes it count once. */
const sendSubmission =
  (
    userId: string,
    { idempotencyKey, body }: PendingSubmission,
  ): AppThunk<Promise<SubmissionOutcome>> =>
  async (dispatch, getState) => {
    const result = await dispatch(
      orderingApi.endpoints.submitRequest.initiate(
        { 'Idempotency-Key': idempotencyKey, requestCreate: body },
        { track: false },
      ),
    );
    if (result.data) {
      const request = result.data;
      dispatch(submissionSettled({ userId, idempotencyKey, wasCreated: true }));
      // The cache belongs to whoever is signed in by now.
      if (selectUserId(getState()) === userId) {
        await dispatch(
          orderingApi.util.upsertQueryData(
            'getRequest',
            { requestId: request.id },
            request,
          ),
        );
      }
      return { kind: 'created', request };
    }

    const error = toApiError(result.error);
    if (!error.body || !REFUSAL_STATUSES.includes(error.status ?? 0)) {
      return { kind: 'unknown', error };
    }
    dispatch(submissionSettled({ userId, idempotencyKey, wasCreated: false }));
    const differences = (error.body as RequestConflictBody).differences ?? [];
    dispatch(
      offersReceived({
        userId,
        specIds: differences.map(({ specId }) => specId),
        offers: differences.flatMap(({ current }) => current ?? []),
      }),
    );
    return { kind: 'refused', error };
  };

/** Stores `body` with a new idempotency key and then sends it. A submission that is still pending is resent instead. */
export const submitCart =
  (userId: string, body: RequestCreate): AppThunk<Promise<SubmissionOutcome>> =>
  async (dispatch, getState, { device }) => {
    const { pendingSubmission } = selectCart(getState());
    if (pendingSubmission) {
      return dispatch(sendSubmission(userId, pendingSubmission));
    }
    const idempotencyKey = device.createUuid();
    dispatch(submissionStarted({ userId, idempotencyKey, body }));
    if (!(await dispatch(saveSlice('cart')))) {
      dispatch(
        submissionSettled({ userId, idempotencyKey, wasCreated: false }),
      );
      return { kind: 'storageFailed' };
    }
    return dispatch(sendSubmission(userId, { idempotencyKey, body }));
  };
