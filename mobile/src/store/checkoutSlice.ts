import type { DeliveryAddress } from '@nahar/shared/accounts/types';
import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The checkout form as it was typed. */
export interface CheckoutDraft extends DeliveryAddress {
  phone: string;
  note: string;
}

/** A request whose outcome is unknown. Only this exact request may be sent until the server answers it. */
export interface PendingCheckout {
  idempotencyKey: string;
  body: PlaceOrdersInput;
}

interface CheckoutState {
  draft: CheckoutDraft | null;
  pending: PendingCheckout | null;
  placedOrderIds: string[];
}

const initialState: CheckoutState = { draft: null, pending: null, placedOrderIds: [] };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutDraftChanged(state, { payload }: PayloadAction<CheckoutDraft>) {
      state.draft = payload;
    },
    checkoutStarted(state, { payload }: PayloadAction<PendingCheckout>) {
      state.pending ??= payload;
    },
    checkoutRejected(state) {
      state.pending = null;
    },
    /** The address and the phone stay in the draft for the next checkout. */
    checkoutSucceeded(state, { payload: orders }: PayloadAction<Order[]>) {
      state.pending = null;
      state.placedOrderIds = orders.map((order) => order.id);
      if (state.draft) state.draft.note = '';
    },
  },
  selectors: {
    selectCheckoutDraft: (state) => state.draft,
    selectPendingCheckout: (state) => state.pending,
    selectPlacedOrderIds: (state) => state.placedOrderIds,
  },
});

export const { checkoutDraftChanged, checkoutStarted, checkoutRejected, checkoutSucceeded } =
  checkoutSlice.actions;
export const { selectCheckoutDraft, selectPendingCheckout, selectPlacedOrderIds } = checkoutSlice.selectors;
