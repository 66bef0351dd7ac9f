import type { StaffMember } from '@nahar/shared/stores/types';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';

/** The base query for a store's staff and invitations. Its rows are `StaffMember` values. */
export function selectStaff({ database }: ServerContext, storeId: string) {
  return database
    .selectFrom('staffMembers')
    .leftJoin('users', 'users.id', 'staffMembers.userId')
    .selectAll('staffMembers')
    .select('users.name')
    .where('staffMembers.storeId', '=', storeId);
}

export function getStaffMember(
  context: ServerContext,
  storeId: string,
  memberId: string,
): Promise<StaffMember> {
  return selectStaff(context, storeId)
    .where('staffMembers.id', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Staff member'));
}

/** `STORE_LIMITS.staffCount` keeps this list within one page. */
export function listStaff(context: ServerContext, storeId: string): Promise<StaffMember[]> {
  return selectStaff(context, storeId).orderBy('staffMembers.id').execute();
}
