import { createHash } from 'node:crypto';
import type { User } from '@nahar/shared/accounts/types';
import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { lockUser } from '../accounts/users';
import { ApiError, createRateLimitError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { createKeyReusedError } from '../platform/http/idempotency-key';
import { announceOrderStatus } from './announce-order-status';
import { assertOrderable } from './assert-orderable';
import { readCheckoutState, recordCheckout } from './checkouts';
import { createOrder } from './create-order';
import { quoteItems } from './quote-items';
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
  const requestHash = hashRequest(input);
  return runTransaction(context, async (transaction) => {
    // The lock makes a concurrent repeat wait here until the first request's checkout row is visible.
    const { orderingBlocked } = await lockUser(transaction, buyer.id);
    const { previousCheckout, pendingOrderCount } = await readCheckoutState(
      transaction,
      buyer.id,
      idempotencyKey,
    );
    if (previousCheckout?.requestHash === requestHash)
      return readOrders(transaction, previousCheckout.orderIds);
    if (previousCheckout) throw createKeyReusedError();
    if (orderingBlocked)
      throw new ApiError('ordering_blocked', 'An admin has blocked this account from ordering');

    const quote = await quoteItems(
      transaction,
      { items: input.items, governorate: input.address.governorate },
      { lock: true },
    );
    assertOrderable(quote, input.expectedTotalIqd);
    const { maxPendingOrders } = context.settings;
    if (pendingOrderCount + quote.groups.length > maxPendingOrders) {
      throw createRateLimitError('pendingOrders', maxPendingOrders);
    }

    const orders: Order[] = [];
    for (const group of quote.groups) {
      const { order, storeUserIds } = await createOrder(transaction, buyer.id, group, input);
      await announceOrderStatus(transaction, order, storeUserIds);
      orders.push(order);
    }
    await recordCheckout(transaction, buyer.id, idempotencyKey, {
      requestHash,
      orderIds: orders.map(({ id }) => id),
    });
    return orders;
  });
}
