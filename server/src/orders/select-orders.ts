import type { Order } from '@nahar/shared/orders/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { STORE_SUMMARY } from '../stores/store-summary';

/** Selects an order as one column, from `orders` alone, so that a write can return it. `toOrder` maps it. */
export const ORDER_JSON = sql<Order>`json_build_object(
  'id', orders.id, 'number', orders.number, 'buyerId', orders.buyer_id, 'storeId', orders.store_id,
  'buyerName', (select name from users where users.id = orders.buyer_id),
  'store', (
    select ${STORE_SUMMARY}::jsonb || jsonb_build_object('contactPhone', contact_phone)
    from stores where stores.id = orders.store_id
  ),
  'items', orders.items, 'subtotalIqd', orders.subtotal_iqd, 'deliveryFeeIqd', orders.delivery_fee_iqd,
  'totalIqd', orders.total_iqd, 'paymentMethod', 'cod', 'phone', orders.phone, 'note', orders.note,
  'address', json_build_object(
    'governorate', orders.governorate, 'city', orders.city, 'details', orders.address_details
  ),
  'status', orders.status, 'reason', orders.reason, 'history', orders.history, 'createdAt', orders.created_at,
  'driverName', orders.driver_name, 'driverPhone', orders.driver_phone, 'expectedDay', orders.expected_day
)`;

export function selectOrders({ database }: ServerContext) {
  return database.selectFrom('orders').select(['orders.id', ORDER_JSON.as('order')]);
}

export function toOrder({ order }: { order: Order }): Order {
  return {
    ...order,
    // PostgreSQL writes a JSON timestamp in its own time zone.
    createdAt: new Date(order.createdAt).toISOString(),
    history: order.history.map((entry) => ({ ...entry, byName: null })),
  };
}

/** Returns the orders oldest first. */
export async function readOrders(context: ServerContext, orderIds: string[]): Promise<Order[]> {
  const rows = await selectOrders(context)
    .where(equalsAny('orders.id', orderIds))
    .orderBy('orders.id')
    .execute();
  return rows.map(toOrder);
}

/** Names the staff member behind each of the store's steps, for the store's and the admins' view. */
export async function addStaffNames({ database }: ServerContext, orders: Order[]): Promise<Order[]> {
  const staffIds = orders.flatMap((order) =>
    order.history.filter((entry) => entry.byParty === 'store').map((entry) => entry.byUserId),
  );
  if (staffIds.length === 0) return orders;
  const staff = await database
    .selectFrom('users')
    .select(['id', 'name'])
    .where(equalsAny('id', [...new Set(staffIds)]))
    .execute();
  const namesById = new Map(staff.map(({ id, name }) => [id, name]));
  return orders.map((order) => ({
    ...order,
    history: order.history.map((entry) =>
      entry.byParty === 'store' ? { ...entry, byName: namesById.get(entry.byUserId) ?? null } : entry,
    ),
  }));
}
