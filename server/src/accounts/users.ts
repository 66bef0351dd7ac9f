import type { UpdateUserInput } from '@nahar/shared/accounts/schemas';
import type { User } from '@nahar/shared/accounts/types';
import type { NotNull } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { emitToUsers } from '../platform/realtime/emit';

export const USER_COLUMNS = [
  'users.id',
  'users.phone',
  'users.name',
  'users.governorate',
  'users.role',
  'users.language',
  'users.pushOrders',
  'users.pushChat',
  'users.createdAt',
  'users.deleted',
] as const;

function createDeletedUserError(): ApiError {
  return new ApiError('unauthenticated', 'The account has been deleted');
}

/** Tells the users' devices to refetch the profile and the store memberships. */
export function emitAccountChanged(context: ServerContext, userIds: readonly string[]): void {
  emitToUsers(context, userIds, 'account:changed');
}

/** Serializes one user's writes with each other and with account deletion, until the transaction ends. */
export function lockUser({ database }: ServerContext, userId: string): Promise<{ orderingBlocked: boolean }> {
  return database
    .selectFrom('users')
    .select('orderingBlocked')
    .where('id', '=', userId)
    .where('deleted', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}

export async function updateUser(
  context: ServerContext,
  user: User,
  changes: UpdateUserInput,
): Promise<User> {
  if (Object.values(changes).every((value) => value === undefined)) return user;
  const updatedUser = await context.database
    .updateTable('users')
    .set(changes)
    .where('id', '=', user.id)
    .where('deleted', '=', false)
    .returning(USER_COLUMNS)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(createDeletedUserError);
  emitAccountChanged(context, [user.id]);
  return updatedUser;
}
