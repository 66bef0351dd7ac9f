import type { StaffMember } from '@nahar/shared/stores/types';
import { emitAccountChanged, lockUser } from '../accounts/users';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { createFieldError, createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import { assertOwnsNoStore } from './assert-owns-no-store';
import { notifyAboutStore } from './notify-about-store';
import { getStaffMember, selectStaff } from './select-staff';
import { lockOwnedStore, lockStore, updateStore, type PrivateStore } from './store-rows';

async function clearTransferOffer(context: ServerContext, store: PrivateStore): Promise<void> {
  const members = await context.database
    .updateTable('staffMembers')
    .set({ transferOffered: false })
    .where('storeId', '=', store.id)
    .where('transferOffered', '=', true)
    .returning('userId')
    .execute();
  emitAccountChanged(context, [store.ownerId, ...members.flatMap(({ userId }) => userId ?? [])]);
}

function getOfferedMember(context: ServerContext, storeId: string, userId: string): Promise<StaffMember> {
  return selectStaff(context, storeId)
    .where('userId', '=', userId)
    .where('transferOffered', '=', true)
    .executeTakeFirstOrThrow(() => createNotFoundError('Transfer offer'));
}

/** Offers the store to a staff member who has accepted their invitation. It replaces any earlier offer. */
export function offerTransfer(
  context: ServerContext,
  ownerId: string,
  storeId: string,
  memberId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const store = await lockOwnedStore(transaction, storeId, ownerId);
    const { userId, transferOffered } = await getStaffMember(transaction, storeId, memberId);
    if (!userId) throw createFieldError('memberId', 'invalid');
    if (transferOffered) return;
    await clearTransferOffer(transaction, store);
    await transaction.database
      .updateTable('staffMembers')
      .set({ transferOffered: true })
      .where('id', '=', memberId)
      .execute();
    await notifyAboutStore(transaction, [userId], 'store_transfer_offered', store);
    emitAccountChanged(transaction, [userId]);
  });
}

export function withdrawTransfer(context: ServerContext, ownerId: string, storeId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await clearTransferOffer(transaction, await lockOwnedStore(transaction, storeId, ownerId));
  });
}

export function declineTransfer(context: ServerContext, userId: string, storeId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const store = await lockStore(transaction, storeId);
    await getOfferedMember(transaction, storeId, userId);
    await clearTransferOffer(transaction, store);
  });
}

/** Makes the staff member the owner. The previous owner keeps no access. */
export function acceptTransfer(
  context: ServerContext,
  userId: string,
  storeId: string,
): Promise<PrivateStore> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const { ownerId: previousOwnerId } = await lockStore(transaction, storeId);
    const member = await getOfferedMember(transaction, storeId, userId);
    await assertOwnsNoStore(transaction, userId);

    await transaction.database.deleteFrom('staffMembers').where('id', '=', member.id).execute();
    const store = await updateStore(transaction, storeId, { ownerId: userId });
    await recordAuditEntry(transaction, {
      actorId: previousOwnerId,
      action: 'store_transferred',
      storeId,
      subjectUserId: userId,
    });
    await notifyAboutStore(transaction, [previousOwnerId], 'store_transferred', store);
    emitAccountChanged(transaction, [previousOwnerId]);
    return store;
  });
}
