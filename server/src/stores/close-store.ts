import { OPEN_ORDER_STATUSES } from '@nahar/shared/orders/status';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { notifyAboutStore } from './notify-about-store';
import { lockOwnedStore, updateStore, type PrivateStore } from './store-rows';

async function assertNoOpenOrders({ database }: ServerContext, storeId: string): Promise<void> {
  const { openOrderCount } = await database
    .selectFrom('orders')
    .select(({ fn }) => fn.countAll<number>().as('openOrderCount'))
    .where('storeId', '=', storeId)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .executeTakeFirstOrThrow();
  if (openOrderCount > 0)
    throw new ApiError('open_orders', `The store has ${openOrderCount} open orders`, { openOrderCount });
}

/** Closes a store permanently, or withdraws its application, and removes its staff and invitations. */
export function closeStore(context: ServerContext, ownerId: string, storeId: string): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    await lockOwnedStore(transaction, storeId, ownerId);
    await assertNoOpenOrders(transaction, storeId);
    const store = await updateStore(transaction, storeId, {
      status: 'closed',
      statusReason: null,
      verified: false,
    });
    const members = await transaction.database
      .deleteFrom('staffMembers')
      .where('storeId', '=', storeId)
      .returning('userId')
      .execute();
    const staffUserIds = members.flatMap(({ userId }) => userId ?? []);
    await notifyAboutStore(transaction, staffUserIds, 'staff_removed', store);
    await recordAuditEntry(transaction, { actorId: ownerId, action: 'store_closed', storeId });
    return store;
  });
}
