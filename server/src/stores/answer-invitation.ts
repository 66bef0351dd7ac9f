import type { StaffMember } from '@nahar/shared/stores/types';
import { emitAccountChanged, lockUser } from '../accounts/users';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import type { UserIdentity } from '../platform/server-module';
import { getStaffMember, selectStaff } from './select-staff';
import { lockStore } from './store-rows';

async function lockInvitation(context: ServerContext, user: UserIdentity, storeId: string) {
  await lockUser(context, user.id);
  const { ownerId } = await lockStore(context, storeId);
  const member = await selectStaff(context, storeId)
    .where('staffMembers.phone', '=', user.phone)
    .executeTakeFirstOrThrow(() => createNotFoundError('Invitation'));
  return { ownerId, member };
}

/** A repeated call returns the same member. */
export function acceptInvitation(
  context: ServerContext,
  user: UserIdentity,
  storeId: string,
): Promise<StaffMember> {
  return runTransaction(context, async (transaction) => {
    const { ownerId, member } = await lockInvitation(transaction, user, storeId);
    if (member.userId) return member;
    await transaction.database
      .updateTable('staffMembers')
      .set({ userId: user.id })
      .where('id', '=', member.id)
      .execute();
    await recordAuditEntry(transaction, {
      actorId: user.id,
      action: 'staff_joined',
      storeId,
      perms: member.perms,
    });
    emitAccountChanged(transaction, [ownerId, user.id]);
    return getStaffMember(transaction, storeId, member.id);
  });
}

/** Declines an invitation, or leaves the staff when it was accepted earlier. */
export function declineInvitation(
  context: ServerContext,
  user: UserIdentity,
  storeId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { ownerId, member } = await lockInvitation(transaction, user, storeId);
    await transaction.database.deleteFrom('staffMembers').where('id', '=', member.id).execute();
    const action = member.userId ? 'staff_left' : 'staff_declined';
    await recordAuditEntry(transaction, { actorId: user.id, action, storeId });
    emitAccountChanged(transaction, [ownerId, user.id]);
  });
}
