import type { Order } from '@nahar/shared/orders/types';
import type { InferResult } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { STORE_SUMMARY } from '../stores/store-summary';

/** The base query for orders. `toOrder` maps its rows. */
export function selectOrders({ database }: ServerContext) {
  return database
    .selectFrom('orders')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .innerJoin('users', 'users.id', 'orders.buyerId')
    .selectAll('orders')
    .select([STORE_SUMMARY.as('store'), 'stores.contactPhone', 'users.name as buyerName']);
}

export function toOrder(row: InferResult<ReturnType<typeof selectOrders>>[number]): Order {
  const {
    governorate,
    city,
    addressDetails,
    store,
    contactPhone,
    history,
    deliveryDays,
    endedAt,
    ...fields
  } = row;
  return {
    ...fields,
    store: { ...store, contactPhone },
    address: { governorate, city, details: addressDetails },
    history: history.map((entry) => ({ ...entry, byName: null })),
    paymentMethod: 'cod',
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
