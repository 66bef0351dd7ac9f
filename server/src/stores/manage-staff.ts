import { STORE_LIMITS } from '@nahar/shared/stores/limits';
import type { InviteStaffInput, UpdateStaffInput } from '@nahar/shared/stores/schemas';
import type { StaffMember } from '@nahar/shared/stores/types';
import { emitAccountChanged } from '../accounts/users';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { ApiError, createSizeError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { runTransaction } from '../platform/database/transaction';
import type { UserIdentity } from '../platform/server-module';
import { notifyAboutStore } from './notify-about-store';
import { getStaffMember, listStaff } from './select-staff';
import { lockOwnedStore, type PrivateStore } from './store-rows';

interface MemberKey {
  storeId: string;
  memberId: string;
}

interface StaffChange {
  action: 'staff_invited' | 'staff_changed' | 'staff_removed';
  member: StaffMember;
  notificationType?: 'staff_invited' | 'staff_removed';
  reason?: string;
}

/** Logs the owner's change, and tells the member's devices when the phone number has an account. */
async function announceStaffChange(
  context: ServerContext,
  store: PrivateStore,
  { action, member, notificationType, reason }: StaffChange,
): Promise<void> {
  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('phone', '=', member.phone)
    .executeTakeFirst();
  await recordAuditEntry(context, {
    actorId: store.ownerId,
    action,
    storeId: store.id,
    subjectUserId: user?.id,
    perms: action === 'staff_removed' ? null : member.perms,
    reason,
  });
  emitAccountChanged(context, user ? [store.ownerId, user.id] : [store.ownerId]);
  if (user && notificationType) await notifyAboutStore(context, [user.id], notificationType, store);
}

export function inviteStaff(
  context: ServerContext,
  owner: UserIdentity,
  storeId: string,
  { phone, perms }: InviteStaffInput,
): Promise<StaffMember> {
  return runTransaction(context, async (transaction) => {
    const store = await lockOwnedStore(transaction, storeId, owner.id);
    const staff = await listStaff(transaction, storeId);
    if ([owner, ...staff].some((person) => person.phone === phone))
      throw new ApiError(
        'already_member',
        'The phone number belongs to the owner, a member or an invitation',
      );
    if (staff.length >= STORE_LIMITS.staffCount) throw createSizeError('staffCount', STORE_LIMITS.staffCount);

    const row = await transaction.database
      .insertInto('staffMembers')
      .values({ storeId, phone, perms })
      .returningAll()
      .executeTakeFirstOrThrow();
    const member = { ...row, name: null };
    await announceStaffChange(transaction, store, {
      action: 'staff_invited',
      member,
      notificationType: 'staff_invited',
    });
    return member;
  });
}

export function updateStaff(
  context: ServerContext,
  ownerId: string,
  { storeId, memberId }: MemberKey,
  { perms, reason }: UpdateStaffInput,
): Promise<StaffMember> {
  return runTransaction(context, async (transaction) => {
    const store = await lockOwnedStore(transaction, storeId, ownerId);
    const member = { ...(await getStaffMember(transaction, storeId, memberId)), perms };
    await transaction.database
      .updateTable('staffMembers')
      .set({ perms })
      .where('id', '=', memberId)
      .execute();
    await announceStaffChange(transaction, store, { action: 'staff_changed', member, reason });
    return member;
  });
}

/** Removes a staff member, or withdraws an invitation. */
export function removeStaff(
  context: ServerContext,
  ownerId: string,
  { storeId, memberId }: MemberKey,
  reason?: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const store = await lockOwnedStore(transaction, storeId, ownerId);
    const member = await getStaffMember(transaction, storeId, memberId);
    await transaction.database.deleteFrom('staffMembers').where('id', '=', memberId).execute();
    const notificationType = member.userId ? 'staff_removed' : undefined;
    await announceStaffChange(transaction, store, {
      action: 'staff_removed',
      member,
      notificationType,
      reason,
    });
  });
}
