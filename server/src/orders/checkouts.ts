import type { Order } from '@nahar/shared/orders/types';
import { lockUser } from '../accounts/users';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { runTransaction } from '../platform/database/transaction';
import { selectOrders, toOrder } from './select-orders';

export function findCheckout({ database }: ServerContext, buyerId: string, idempotencyKey: string) {
  return database
    .selectFrom('checkouts')
    .select(['requestHash', 'orderIds'])
    .where('buyerId', '=', buyerId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

export async function readOrders(context: ServerContext, orderIds: string[]): Promise<Order[]> {
  const rows = await selectOrders(context)
    .where(equalsAny('orders.id', orderIds))
    .orderBy('orders.id')
    .execute();
  return rows.map(toOrder);
}

/** Lists the orders placed under an idempotency key, after waiting for a checkout that is still running. */
export function listCheckoutOrders(
  context: ServerContext,
  buyerId: string,
  idempotencyKey: string,
): Promise<Order[]> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, buyerId);
    const checkout = await findCheckout(transaction, buyerId, idempotencyKey);
    return checkout ? readOrders(transaction, checkout.orderIds) : [];
  });
}
