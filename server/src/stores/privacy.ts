import { buildPhonePattern, matchesPattern, redactColumns } from '../accounts/redact-identity';
import { emitAccountChanged } from '../accounts/users';
import { recordAuditEntry } from '../admin/record-audit-entry';
import type { ServerContext } from '../platform/context';
import type { UserIdentity } from '../platform/server-module';
import { assertOwnsNoStore } from './assert-owns-no-store';
import { listMemberships } from './list-memberships';
import { STORE_COLUMNS } from './store-rows';

const FREE_TEXT_COLUMNS = ['about', 'policy', 'statusReason'] as const;

export async function exportStoreData(context: ServerContext, user: UserIdentity) {
  const stores = await context.database
    .selectFrom('stores')
    .select(STORE_COLUMNS)
    .where('ownerId', '=', user.id)
    .orderBy('id')
    .execute();
  const memberships = await listMemberships(context, user);
  return { stores, staffMemberships: memberships.filter(({ role }) => role !== 'owner') };
}

async function deleteStaffMemberships(context: ServerContext, user: UserIdentity): Promise<void> {
  const members = await context.database
    .deleteFrom('staffMembers')
    .using('stores')
    .whereRef('stores.id', '=', 'staffMembers.storeId')
    .where('staffMembers.phone', '=', user.phone)
    .returning(['staffMembers.storeId', 'staffMembers.userId', 'stores.ownerId'])
    .execute();
  for (const { storeId, userId, ownerId } of members) {
    if (userId) await recordAuditEntry(context, { actorId: userId, action: 'staff_left', storeId });
    emitAccountChanged(context, [ownerId]);
  }
}

export async function eraseStoreData(context: ServerContext, user: UserIdentity): Promise<void> {
  await assertOwnsNoStore(context, user.id);
  const stores = context.database.updateTable('stores');
  await stores
    .set({ contactPhone: null, licencePhotoUrl: null, logoUrl: null, coverUrl: null, about: '', policy: '' })
    .where('ownerId', '=', user.id)
    .execute();
  // A store that the user transferred or worked at may still publish their number.
  await stores.set({ contactPhone: null }).where('contactPhone', '=', user.phone).execute();
  const phonePattern = buildPhonePattern(user.phone);
  await stores
    .set(redactColumns(FREE_TEXT_COLUMNS, phonePattern))
    .where(matchesPattern(FREE_TEXT_COLUMNS, phonePattern))
    .execute();
  await deleteStaffMemberships(context, user);
}
