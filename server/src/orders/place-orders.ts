import { createHash } from 'node:crypto';
import type { User } from '@nahar/shared/accounts/types';
import { calculateQuote } from '@nahar/shared/orders/calculate-quote';
import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { lockUser } from '../accounts/users';
import { ApiError, createRateLimitError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { createKeyReusedError } from '../platform/http/idempotency-key';
import { announceOrderStatus } from './announce-order-status';
import { assertOrderable } from './assert-orderable';
import { lockCheckoutState, type Checkout } from './checkouts';
import { createOrder } from './create-order';
import { readOrders } from './select-orders';

function hashRequest({ items, address, phone, note, expectedTotalIqd }: PlaceOrdersInput): string {
  const lines = items.map(({ productId, qty }) => `${productId}:${qty}`).sort();
  const fields = [lines, address.governorate, address.city, address.details, phone, note, expectedTotalIqd];
  return createHash('sha256').update(JSON.stringify(fields)).digest('base64url');
}

/** Places one order per store, all or none. A repeat with the same idempotency key returns the same orders. */
export function placeOrders(
  context: ServerContext,
  buyer: User,
  idempotencyKey: string,
  input: PlaceOrdersInput,
): Promise<Order[]> {
  const checkout: Checkout = { buyerId: buyer.id, idempotencyKey, requestHash: hashRequest(input) };
  return runTransaction(context, async (transaction) => {
    // The lock makes a concurrent repeat wait here until the first request's checkout row is visible.
    const { orderingBlocked } = await lockUser(transaction, buyer.id);
    const { previousCheckout, pendingOrderCount, products } = await lockCheckoutState(
      transaction,
      checkout,
      input.items,
    );
    if (previousCheckout?.requestHash === checkout.requestHash)
      return readOrders(transaction, previousCheckout.orderIds);
    if (previousCheckout) throw createKeyReusedError();
    if (orderingBlocked)
      throw new ApiError('ordering_blocked', 'An admin has blocked this account from ordering');

    const quote = calculateQuote(input.items, products, input.address.governorate);
    assertOrderable(quote, input.expectedTotalIqd);
    const { maxPendingOrders } = context.settings;
    if (pendingOrderCount + quote.groups.length > maxPendingOrders) {
      throw createRateLimitError('pendingOrders', maxPendingOrders);
    }

    const orders: Order[] = [];
    for (const group of quote.groups) {
      const { order, storeUserIds } = await createOrder(transaction, checkout, group, input);
      await announceOrderStatus(transaction, order, storeUserIds);
      orders.push(order);
    }
    return orders;
  });
}
