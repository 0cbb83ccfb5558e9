import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { upsertLine, type CartLine, type Offer } from '../domain/cart';
import {
  acceptRevisions,
  recheckRevisions,
  reviseLine,
} from '../domain/cartRevision';
import type { RequestCreate } from '../services/api/generated';
import { accountErased, selectUserId } from './session';
import type { AppThunk, RootState } from './types';

export interface PendingSubmission {
  idempotencyKey: string;
  body: RequestCreate;
}

export interface Cart {
  lines: CartLine[];
  /** Null selects the default address. */
  addressId: string | null;
  arrivalMonth: string | null;
  note: string;
  /** Set from before a submission is sent until its outcome is known. Meanwhile the cart cannot change. */
  pendingSubmission: PendingSubmission | null;
}

interface CartState {
  byUserId: Record<string, Cart>;
}

/** Every action names its account, so a late response cannot reach another account's cart. */
type CartAction<Payload = unknown> = PayloadAction<
  Payload & { userId: string }
>;

const EMPTY_CART: Cart = {
  lines: [],
  addressId: null,
  arrivalMonth: null,
  note: '',
  pendingSubmission: null,
};

function updateCart(
  state: CartState,
  userId: string,
  getChanges: (cart: Cart) => Partial<Cart>,
): void {
  const cart = state.byUserId[userId] ?? EMPTY_CART;
  if (cart.pendingSubmission === null) {
    const changedCart = { ...cart, ...getChanges(cart) };
    state.byUserId[userId] = {
      ...changedCart,
      lines: recheckRevisions(changedCart.lines, changedCart.arrivalMonth),
    };
  }
}

const initialState: CartState = { byUserId: {} };

const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    linesAdded(
      state,
      { payload }: CartAction<{ lines: CartLine[]; index?: number }>,
    ) {
      updateCart(state, payload.userId, cart => ({
        lines: payload.lines.reduce(
          (lines, line) => upsertLine(lines, line, payload.index),
          cart.lines,
        ),
      }));
    },
    lineRemoved(state, { payload }: CartAction<{ specId: string }>) {
      updateCart(state, payload.userId, cart => ({
        lines: cart.lines.filter(line => line.specId !== payload.specId),
      }));
    },
    quantityChanged(
      state,
      { payload }: CartAction<{ specId: string; qty: number | null }>,
    ) {
      updateCart(state, payload.userId, cart => ({
        lines: cart.lines.map(line =>
          line.specId === payload.specId ? { ...line, qty: payload.qty } : line,
        ),
      }));
    },
    detailsChanged(
      state,
      {
        payload: { userId, ...details },
      }: CartAction<Partial<Pick<Cart, 'addressId' | 'arrivalMonth' | 'note'>>>,
    ) {
      updateCart(state, userId, () => details);
    },
    /** A spec of `specIds` that has no offer is withdrawn. */
    offersReceived(
      state,
      { payload }: CartAction<{ specIds: string[]; offers: Offer[] }>,
    ) {
      updateCart(state, payload.userId, cart => ({
        lines: cart.lines.map(line => {
          const offer =
            payload.offers.find(({ specId }) => specId === line.specId) ?? null;
          return payload.specIds.includes(line.specId)
            ? reviseLine(line, offer, cart.arrivalMonth)
            : line;
        }),
      }));
    },
    revisionsAccepted(state, { payload }: CartAction) {
      updateCart(state, payload.userId, cart => ({
        lines: acceptRevisions(cart.lines),
      }));
    },
    submissionStarted(
      state,
      {
        payload: { userId, ...pendingSubmission },
      }: CartAction<PendingSubmission>,
    ) {
      updateCart(state, userId, () => ({
        pendingSubmission,
        arrivalMonth: pendingSubmission.body.arrivalMonth,
      }));
    },
    submissionSettled(
      state,
      { payload }: CartAction<{ idempotencyKey: string; wasCreated: boolean }>,
    ) {
      const cart = state.byUserId[payload.userId];
      if (cart?.pendingSubmission?.idempotencyKey !== payload.idempotencyKey) {
        return;
      }
      if (payload.wasCreated) {
        const submittedSpecIds = cart.pendingSubmission.body.lines.map(
          line => line.specId,
        );
        cart.lines = cart.lines.filter(
          line => !submittedSpecIds.includes(line.specId),
        );
        cart.arrivalMonth = null;
        cart.note = '';
        // The rest of a split cart goes to the same address.
        cart.addressId = cart.lines.length > 0 ? cart.addressId : null;
      }
      cart.pendingSubmission = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(accountErased, (state, { payload }) => {
      delete state.byUserId[payload.userId];
    });
  },
});

export default cartSlice.reducer;

export const {
  linesAdded,
  lineRemoved,
  quantityChanged,
  detailsChanged,
  offersReceived,
  revisionsAccepted,
  submissionStarted,
  submissionSettled,
} = cartSlice.actions;

export function selectCart(state: RootState): Cart {
  return state.cart.byUserId[selectUserId(state) ?? ''] ?? EMPTY_CART;
}

export function selectCartLine(
  state: RootState,
  specId: string,
): CartLine | undefined {
  return selectCart(state).lines.find(line => line.specId === specId);
}

export function selectIsCartLocked(state: RootState): boolean {
  return selectCart(state).pendingSubmission !== null;
}

/** Adds or replaces a line. Returns the reason when the cart refuses it. */
export const addCartLine =
  (userId: string, line: CartLine): AppThunk<'locked' | 'full' | null> =>
  (dispatch, getState) => {
    if (selectIsCartLocked(getState())) {
      return 'locked';
    }
    dispatch(linesAdded({ userId, lines: [line] }));
    return selectCartLine(getState(), line.specId) ? null : 'full';
  };
