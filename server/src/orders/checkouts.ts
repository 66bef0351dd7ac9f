import type { Order } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import { lockUser } from '../accounts/users';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { readOrders } from './select-orders';

interface Checkout {
  requestHash: string;
  orderIds: string[];
}

interface CheckoutState {
  previousCheckout: Checkout | null;
  pendingOrderCount: number;
}

/** The caller's transaction has locked the buyer, so the state cannot change before the commit. */
export async function readCheckoutState(
  { database }: ServerContext,
  buyerId: string,
  idempotencyKey: string,
): Promise<CheckoutState> {
  const { rows } = await sql`
    select
      (
        select json_build_object('requestHash', request_hash, 'orderIds', order_ids)
        from checkouts where buyer_id = ${buyerId} and idempotency_key = ${idempotencyKey}
      ) as previous_checkout,
      (select count(*) from orders where buyer_id = ${buyerId} and status = 'pending') as pending_order_count
  `.execute(database);
  return rows[0] as CheckoutState;
}

export async function recordCheckout(
  { database }: ServerContext,
  buyerId: string,
  idempotencyKey: string,
  checkout: Checkout,
): Promise<void> {
  await sql`
    insert into checkouts (buyer_id, idempotency_key, request_hash, order_ids)
    values (${buyerId}, ${idempotencyKey}, ${checkout.requestHash}, ${checkout.orderIds})
  `.execute(database);
}

/** Lists the orders placed under an idempotency key, after waiting for a checkout that is still running. */
export function listCheckoutOrders(
  context: ServerContext,
  buyerId: string,
  idempotencyKey: string,
): Promise<Order[]> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, buyerId);
    const { previousCheckout } = await readCheckoutState(transaction, buyerId, idempotencyKey);
    return previousCheckout ? readOrders(transaction, previousCheckout.orderIds) : [];
  });
}
