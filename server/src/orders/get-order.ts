import type { User } from '@nahar/shared/accounts/types';
import type { OrderParty } from '@nahar/shared/orders/status';
import type { Order } from '@nahar/shared/orders/types';
import { ApiError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { findStoreRole, meetsRequirement } from '../stores/access';
import { addStaffNames, selectOrders, toOrder } from './select-orders';

/** Returns the parties that the user may act as on an order, and throws when there are none. */
export async function authorizeOrderParties(
  context: ServerContext,
  user: User,
  order: Pick<Order, 'buyerId' | 'storeId'>,
): Promise<OrderParty[]> {
  const storeRole = await findStoreRole(context, order.storeId, user.id);
  const parties: OrderParty[] = [];
  if (order.buyerId === user.id) parties.push('buyer');
  if (meetsRequirement(storeRole, 'orders')) parties.push('store');
  if (user.role === 'admin') parties.push('admin');

  if (parties.length > 0) return parties;
  if (meetsRequirement(storeRole, 'member'))
    throw new ApiError('forbidden', 'Store access "orders" is required');
  throw createNotFoundError('Order');
}

export async function readOrder(context: ServerContext, orderId: string): Promise<Order> {
  const row = await selectOrders(context)
    .where('orders.id', '=', orderId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Order'));
  return toOrder(row);
}

/** A buyer does not see the names of the store's staff. */
export async function toPartyView(
  context: ServerContext,
  order: Order,
  parties: OrderParty[],
): Promise<Order> {
  if (parties.every((party) => party === 'buyer')) return order;
  const [namedOrder = order] = await addStaffNames(context, [order]);
  return namedOrder;
}

/** Reads an order for its buyer, its store or an admin. */
export async function getOrder(context: ServerContext, user: User, orderId: string): Promise<Order> {
  const order = await readOrder(context, orderId);
  return toPartyView(context, order, await authorizeOrderParties(context, user, order));
}
