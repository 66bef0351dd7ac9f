import type { User } from '@nahar/shared/accounts/types';
import type { MoveOrderInput } from '@nahar/shared/orders/schemas';
import type { Order } from '@nahar/shared/orders/types';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { applyTransition } from './apply-transition';
import { authorizeOrderParties, toPartyView } from './get-order';

/** Locks in the same order as checkout, account deletion and suspension: buyer, store, then order. */
async function lockOrder({ database }: ServerContext, orderId: string) {
  const orders = database.selectFrom('orders').where('orders.id', '=', orderId);
  const { buyerDeleted } = await orders
    .innerJoin('users', 'users.id', 'orders.buyerId')
    .innerJoin('stores', 'stores.id', 'orders.storeId')
    .select('users.deleted as buyerDeleted')
    .forShare('users')
    .forKeyShare('stores')
    .executeTakeFirstOrThrow(() => createNotFoundError('Order'));
  const order = await orders.selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
  return { ...order, buyerDeleted };
}

export function moveOrder(
  context: ServerContext,
  user: User,
  orderId: string,
  input: MoveOrderInput,
): Promise<Order> {
  return runTransaction(context, async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    const parties = await authorizeOrderParties(transaction, user, order);
    const movedOrder = await applyTransition(transaction, order, { userId: user.id, parties }, input);
    if (movedOrder.history.at(-1)?.byParty === 'admin') {
      await recordAuditEntry(transaction, {
        actorId: user.id,
        action: 'order_ended',
        storeId: order.storeId,
        subjectUserId: order.buyerId,
        label: String(order.number),
        reason: input.reason,
      });
    }
    return toPartyView(transaction, movedOrder, parties);
  });
}
