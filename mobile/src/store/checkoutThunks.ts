import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { accountApi } from '../api/accountApi';
import { toApiError, type ApiError } from '../api/apiError';
import { ordersApi } from '../api/ordersApi';
import { createUuid } from '../utils/createUuid';
import { checkoutRejected, checkoutStarted, checkoutSucceeded, selectIdempotencyKey } from './checkoutSlice';
import type { RootState } from './rootReducer';
import { persistor, type AppDispatch } from './store';

const REJECTION_CODES: ApiError['code'][] = [
  'invalid_input',
  'ordering_blocked',
  'product_unavailable',
  'area_not_served',
  'out_of_stock',
  'price_changed',
];

/** After any other error, this attempt or an earlier one may have placed the orders. */
function isRejection({ code, details }: ApiError): boolean {
  return REJECTION_CODES.includes(code) || details?.limit === 'pendingOrders';
}

/** Applies a checkout's orders once, although its response and a lookup may both deliver them. */
export function completeCheckout(idempotencyKey: string, [firstOrder, ...otherOrders]: Order[]) {
  return (dispatch: AppDispatch, getState: () => RootState): boolean => {
    if (!firstOrder || selectIdempotencyKey(getState()) !== idempotencyKey) return false;
    dispatch(checkoutSucceeded([firstOrder, ...otherOrders]));
    void dispatch(accountApi.endpoints.createAddress.initiate(firstOrder.address, { track: false }));
    return true;
  };
}

/** Places the orders. Resolves to the error of a failed attempt, or to null. */
export function submitCheckout(body: PlaceOrdersInput) {
  return async (dispatch: AppDispatch, getState: () => RootState): Promise<ApiError | null> => {
    const idempotencyKey = selectIdempotencyKey(getState()) ?? createUuid();
    dispatch(checkoutStarted(idempotencyKey));
    // The key must be on disk before the request leaves, in case the app is closed while it waits.
    await persistor.flush();

    const result = await dispatch(
      ordersApi.endpoints.placeOrders.initiate({ idempotencyKey, body }, { track: false }),
    );
    if (result.data) {
      dispatch(completeCheckout(idempotencyKey, result.data.orders));
      return null;
    }
    const error = toApiError(result.error);
    if (isRejection(error)) dispatch(checkoutRejected());
    return error;
  };
}
