import type { StoreDecisionInput } from '@nahar/shared/admin/schemas';
import { ORDER_REASONS } from '@nahar/shared/orders/reasons';
import { listStoreTransitions, type StoreTransition } from '@nahar/shared/stores/status';
import type { StoreStatus } from '@nahar/shared/stores/types';
import { rejectPendingOrders } from '../orders/end-pending-orders';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { notifyAboutStore } from '../stores/notify-about-store';
import { lockStore, updateStore, type PrivateStore } from '../stores/store-rows';
import { recordAuditEntry } from './record-audit-entry';

type DecisionEvent = StoreTransition['event'] | 'store_verified' | 'store_unverified';

/** Shown to the buyers of a suspended store's pending orders. The admin's reason is for the owner only. */
const SUSPENSION_ORDER_REASON = ORDER_REASONS.storeSuspended.ar;

function getTransition(from: StoreStatus, to: StoreStatus): StoreTransition {
  const transition = listStoreTransitions(from).find((candidate) => candidate.to === to);
  if (!transition)
    throw new ApiError('invalid_move', `A store cannot move from ${from} to ${to}`, { status: from });
  return transition;
}

async function announceDecision(
  context: ServerContext,
  adminId: string,
  store: PrivateStore,
  event: DecisionEvent,
  reason: string | undefined,
): Promise<void> {
  await recordAuditEntry(context, {
    actorId: adminId,
    action: event,
    storeId: store.id,
    subjectUserId: store.ownerId,
    reason,
  });
  await notifyAboutStore(context, [store.ownerId], event, store, reason);
}

/** Sets a store's status, its verified badge or both. A value that is already set changes nothing. */
export function decideOnStore(
  context: ServerContext,
  adminId: string,
  storeId: string,
  { status, verified, reason }: StoreDecisionInput,
): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    let store = await lockStore(transaction, storeId);
    if (store.status === 'closed')
      throw new ApiError('invalid_move', 'A closed store cannot be changed', { status: store.status });

    if (status !== undefined && status !== store.status) {
      const { event } = getTransition(store.status, status);
      const statusReason = status === 'approved' ? null : reason || null;
      store = await updateStore(transaction, storeId, { status, statusReason });
      if (status === 'suspended')
        await rejectPendingOrders(transaction, storeId, adminId, SUSPENSION_ORDER_REASON);
      await announceDecision(transaction, adminId, store, event, reason);
    }
    if (verified !== undefined && verified !== store.verified) {
      store = await updateStore(transaction, storeId, { verified });
      await announceDecision(
        transaction,
        adminId,
        store,
        verified ? 'store_verified' : 'store_unverified',
        reason,
      );
    }
    return store;
  });
}
