import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@nahar/shared/accounts/types';
import type { TokenClaims } from '../platform/access-tokens';
import type { ServerContext } from '../platform/context';
import { acquireAdvisoryLock, runTransaction } from '../platform/database/transaction';
import { disconnectSessions } from '../platform/realtime/emit';

export const REFRESH_TOKEN_LIFETIME_SECONDS = 60 * 24 * 3600;

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

export async function issueTokens(
  context: ServerContext,
  claims: TokenClaims,
  refreshToken: string,
): Promise<Required<Tokens>> {
  await context.database
    .insertInto('refreshTokens')
    .values({ tokenHash: hashRefreshToken(refreshToken), sessionId: claims.sessionId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return { accessToken: context.accessTokens.sign(claims), refreshToken };
}

export function createSession(context: ServerContext, userId: string): Promise<Required<Tokens>> {
  return runTransaction(context, async (transaction) => {
    const session = await transaction.database
      .insertInto('sessions')
      .values({ userId })
      .returning('id')
      .executeTakeFirstOrThrow();
    return issueTokens(transaction, { userId, sessionId: session.id }, randomBytes(32).toString('base64url'));
  });
}

/** Ends one session or all of a user's, with their refresh tokens, push tokens and sockets. */
export async function endSessions(
  context: ServerContext,
  filter: { id: string } | { userId: string },
): Promise<void> {
  const sessions = await context.database
    .deleteFrom('sessions')
    .where((expression) => expression.and(filter))
    .returning('id')
    .execute();
  disconnectSessions(
    context,
    sessions.map(({ id }) => id),
  );
}

export async function signOut(context: ServerContext, refreshToken: string): Promise<void> {
  const token = await context.database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashRefreshToken(refreshToken))
    .executeTakeFirst();
  if (token) await endSessions(context, { id: token.sessionId });
}

/** Binds a device's push token to its session, taking it from any earlier session on that device. */
export function registerPushToken(
  context: ServerContext,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await acquireAdvisoryLock(transaction, `push-token:${pushToken}`);
    const sessions = transaction.database.updateTable('sessions');
    await sessions.set({ pushToken: null }).where('pushToken', '=', pushToken).execute();
    await sessions.set({ pushToken }).where('id', '=', sessionId).execute();
  });
}
