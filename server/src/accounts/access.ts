import type { User } from '@nahar/shared/accounts/types';
import type { NotNull } from 'kysely';
import type { TokenClaims } from '../platform/access-tokens';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { allowAnyone, type AccessRequest, type AccessRule } from '../platform/http/route';
import { USER_COLUMNS } from './users';

async function authenticateUser({ database }: ServerContext, { claims }: AccessRequest): Promise<User> {
  if (!claims) throw new ApiError('unauthenticated', 'The access token is missing, invalid or expired');
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(USER_COLUMNS)
    .where('sessions.id', '=', claims.sessionId)
    .$narrowType<{ phone: NotNull }>()
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', 'The session has ended'));
}

export const requireUser: AccessRule<User> = { name: 'user', authorize: authenticateUser };

/** A public route whose response depends on the caller. An expired token is rejected, so the app refreshes it. */
export const allowGuestOrUser: AccessRule<User | null> = {
  name: allowAnyone.name,
  authorize: async (context, request) =>
    request.claims === undefined ? null : authenticateUser(context, request),
};

export const requireAdmin: AccessRule<User> = {
  name: 'admin',
  async authorize(context, request) {
    const user = await authenticateUser(context, request);
    if (user.role !== 'admin') throw new ApiError('forbidden', 'The admin role is required');
    return user;
  },
};

/** Like `requireUser`, for a route that acts on the caller's session. */
export const requireSession: AccessRule<TokenClaims> = {
  name: requireUser.name,
  async authorize(context, request) {
    await authenticateUser(context, request);
    return request.claims as TokenClaims;
  },
};
