import type { DeliveryAddress } from '@nahar/shared/accounts/types';
import type { Order } from '@nahar/shared/orders/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The checkout form as it was typed. */
export interface CheckoutValues extends DeliveryAddress {
  phone: string;
  note: string;
}

export interface CompletedCheckout extends Pick<Order, 'address' | 'phone'> {
  orderIds: string[];
}

interface CheckoutState {
  draft: CheckoutValues | null;
  /**
   * Every attempt sends this key until its orders are known, even after the cart is edited. The server
   * places at most one checkout per key, so no sequence of retries can double an order.
   */
  idempotencyKey: string | null;
  /** True from sending an attempt until the server answers it. */
  unanswered: boolean;
  lastCheckout: CompletedCheckout | null;
}

const initialState: CheckoutState = {
  draft: null,
  idempotencyKey: null,
  unanswered: false,
  lastCheckout: null,
};

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    checkoutDraftChanged(state, { payload }: PayloadAction<CheckoutValues>) {
      state.draft = payload;
    },
    checkoutStarted(state, { payload: idempotencyKey }: PayloadAction<string>) {
      state.idempotencyKey = idempotencyKey;
      state.unanswered = true;
    },
    checkoutRejected(state) {
      state.unanswered = false;
    },
    checkoutSucceeded(_state, { payload: orders }: PayloadAction<[Order, ...Order[]]>) {
      const [{ address, phone }] = orders;
      return { ...initialState, lastCheckout: { address, phone, orderIds: orders.map((order) => order.id) } };
    },
  },
  selectors: {
    selectCheckoutDraft: (state) => state.draft,
    selectIdempotencyKey: (state) => state.idempotencyKey,
    selectUnansweredKey: (state) => (state.unanswered ? state.idempotencyKey : null),
    selectLastCheckout: (state) => state.lastCheckout,
  },
});

export const { checkoutDraftChanged, checkoutStarted, checkoutRejected, checkoutSucceeded } =
  checkoutSlice.actions;
export const { selectCheckoutDraft, selectIdempotencyKey, selectUnansweredKey, selectLastCheckout } =
  checkoutSlice.selectors;
