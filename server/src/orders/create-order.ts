import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order, QuoteGroup } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import { buildStockChangeQueries, type StockChange } from '../catalogue/change-stock';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';
import { selectStoreUserIds } from '../stores/access';
import { buildCheckoutRecordQuery, type Checkout } from './checkouts';
import { ORDER_JSON, toOrder } from './select-orders';
import type { OrderRow } from './tables';

interface CreatedOrder {
  order: Order;
  /** The store's owner and its staff with the `orders` permission. */
  storeUserIds: string[];
}

/**
 * Inserts one store's order, reserves its stock and records it under `checkout`. The caller's transaction
 * has locked the products, and one statement keeps that lock short.
 */
export async function createOrder(
  context: ServerContext,
  checkout: Checkout,
  group: QuoteGroup,
  { address, phone, note }: PlaceOrdersInput,
): Promise<CreatedOrder> {
  const { buyerId } = checkout;
  const items = group.lines.map(({ priceIqd, stock, ...item }) => item);
  const createdAt = new Date().toISOString();
  const history: OrderRow['history'] = [
    { status: 'pending', at: createdAt, byUserId: buyerId, byParty: 'buyer' },
  ];
  const stockChanges = items.map(({ productId, qty }): StockChange => ({
    productId,
    delta: -qty,
    cause: 'order_pending',
  }));
  const orderId = sql<string>`(select id from new_order)`;
  const { rows } = await sql`
    with new_order as (
      insert into orders (
        buyer_id, store_id, items, subtotal_iqd,
        delivery_fee_iqd, delivery_days,
        governorate, city, address_details, phone, note,
        history, created_at
      ) values (
        ${buyerId}, ${group.store.id}, ${toJsonb(items)}, ${group.subtotalIqd},
        ${group.delivery?.feeIqd}, ${group.delivery?.days},
        ${address.governorate}, ${address.city}, ${address.details}, ${phone}, ${note},
        ${toJsonb(history)}, ${createdAt}
      )
      returning id, ${ORDER_JSON} as order
    ),
    ${buildStockChangeQueries(buyerId, stockChanges, orderId)},
    ${buildCheckoutRecordQuery(checkout, orderId)}
    select new_order.order, to_json(array(${selectStoreUserIds(group.store.id, 'orders')})) as store_user_ids
    from new_order
  `.execute(context.database);
  const row = rows[0] as CreatedOrder;
  return { ...row, order: toOrder(row) };
}
