import type { PlaceOrdersInput } from '@nahar/shared/orders/schemas';
import type { Order, QuoteGroup } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import { changeStock } from '../catalogue/change-stock';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';
import { ORDER_JSON, toOrder } from './select-orders';
import type { OrderRow } from './tables';

/** Inserts one store's order and reserves its stock. The caller's transaction has locked the products. */
export async function createOrder(
  context: ServerContext,
  buyerId: string,
  group: QuoteGroup,
  { address, phone, note }: PlaceOrdersInput,
): Promise<Order> {
  const items = group.lines.map(({ priceIqd, stock, ...item }) => item);
  const createdAt = new Date().toISOString();
  const history: OrderRow['history'] = [
    { status: 'pending', at: createdAt, byUserId: buyerId, byParty: 'buyer' },
  ];
  const { rows } = await sql`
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
    returning ${ORDER_JSON} as order
  `.execute(context.database);
  const order = toOrder(rows[0] as { order: Order });

  await changeStock(
    context,
    buyerId,
    items.map(({ productId, qty }) => ({
      productId,
      delta: -qty,
      cause: 'order_pending',
      orderId: order.id,
    })),
  );
  return order;
}
