import type { OrderableProduct } from '@nahar/shared/orders/calculate-quote';
import type { RequestedItem } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { lockUser } from '../accounts/users';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { selectOrderableProducts } from './quote-items';
import { readOrders } from './select-orders';

export interface Checkout {
  buyerId: string;
  idempotencyKey: string;
  requestHash: string;
}

interface PreviousCheckout {
  requestHash: string;
  orderIds: string[];
}

interface CheckoutState {
  previousCheckout: PreviousCheckout | null;
  pendingOrderCount: number;
  products: OrderableProduct[];
}

function selectPreviousCheckout(
  buyerId: string,
  idempotencyKey: string,
): RawBuilder<PreviousCheckout | null> {
  return sql`(
    select json_build_object('requestHash', request_hash, 'orderIds', order_ids)
    from checkouts where buyer_id = ${buyerId} and idempotency_key = ${idempotencyKey}
  )`;
}

/** Locks the products of `items`. The caller has locked the buyer, so the state cannot change before the commit. */
export async function lockCheckoutState(
  { database }: ServerContext,
  { buyerId, idempotencyKey }: Checkout,
  items: RequestedItem[],
): Promise<CheckoutState> {
  const { rows } = await sql`
    select
      ${selectPreviousCheckout(buyerId, idempotencyKey)} as previous_checkout,
      (select count(*) from orders where buyer_id = ${buyerId} and status = 'pending') as pending_order_count,
      ${selectOrderableProducts(items, { lock: true })} as products
  `.execute(database);
  return rows[0] as CheckoutState;
}

/** Builds the `with` query that records `orderId` as one of the orders of `checkout`. */
export function buildCheckoutRecordQuery(
  { buyerId, idempotencyKey, requestHash }: Checkout,
  orderId: Expression<string>,
): RawBuilder<unknown> {
  return sql`
    recorded_checkout as (
      insert into checkouts (buyer_id, idempotency_key, request_hash, order_ids)
      values (${buyerId}, ${idempotencyKey}, ${requestHash}, array[${orderId}])
      on conflict (buyer_id, idempotency_key) do update set order_ids = checkouts.order_ids || excluded.order_ids
    )
  `;
}

/** Lists the orders placed under an idempotency key, after waiting for a checkout that is still running. */
export function listCheckoutOrders(
  context: ServerContext,
  buyerId: string,
  idempotencyKey: string,
): Promise<Order[]> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, buyerId);
    const { checkout } = await transaction.database
      .selectNoFrom(selectPreviousCheckout(buyerId, idempotencyKey).as('checkout'))
      .executeTakeFirstOrThrow();
    return checkout ? readOrders(transaction, checkout.orderIds) : [];
  });
}
