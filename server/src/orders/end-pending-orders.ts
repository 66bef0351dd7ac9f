import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import type { ServerContext } from '../platform/context';
import { applyTransition, type OrderActor } from './apply-transition';

async function endPendingOrders(
  context: ServerContext,
  filter: { buyerId: string } | { storeId: string },
  actor: OrderActor,
  input: MoveOrderInput,
): Promise<void> {
  const orders = await context.database
    .selectFrom('orders')
    .selectAll()
    .where((expression) => expression.and({ ...filter, status: 'pending' }))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  // Deleting an account cancels its pending orders, so no pending order has a deleted buyer.
  for (const order of orders) await applyTransition(context, { ...order, buyerDeleted: false }, actor, input);
}

/** The caller's transaction holds the store row `for update`, which keeps new orders out. */
export function rejectPendingOrders(
  context: ServerContext,
  storeId: string,
  adminId: string,
  reason: string,
): Promise<void> {
  return endPendingOrders(
    context,
    { storeId },
    { userId: adminId, parties: ['admin'] },
    { status: 'rejected', reason },
  );
}

/** The caller's transaction has locked the buyer. */
export function cancelPendingOrders(context: ServerContext, buyerId: string): Promise<void> {
  return endPendingOrders(
    context,
    { buyerId },
    { userId: buyerId, parties: ['buyer'] },
    { status: 'cancelled' },
  );
}
