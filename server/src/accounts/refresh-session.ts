import type { Tokens } from '@nahar/shared/accounts/types';
import { sql } from 'kysely';
import { ApiError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { subtractFromNow } from '../platform/database/expressions';
import { runTransaction } from '../platform/database/transaction';
import { createKeyedHash } from '../platform/keyed-hash';
import { endSessions, hashRefreshToken, issueTokens, REFRESH_TOKEN_LIFETIME_SECONDS } from './sessions';

const REUSE_GRACE_SECONDS = 60;

async function isPastGracePeriod({ database }: ServerContext, successorToken: string): Promise<boolean> {
  const usedSuccessor = await database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashRefreshToken(successorToken))
    .where('firstUsedAt', '<', subtractFromNow(REUSE_GRACE_SECONDS))
    .executeTakeFirst();
  return usedSuccessor !== undefined;
}

async function rotateRefreshToken(
  context: ServerContext,
  refreshToken: string,
): Promise<Required<Tokens> | null> {
  const tokenHash = hashRefreshToken(refreshToken);
  const claims = await context.database
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .select(['sessionId', 'userId'])
    .where('tokenHash', '=', tokenHash)
    .where('refreshTokens.createdAt', '>', subtractFromNow(REFRESH_TOKEN_LIFETIME_SECONDS))
    .forKeyShare('sessions')
    .executeTakeFirst();
  if (!claims) return null;

  // The successor is derived from the token, so a retry after a lost response receives the same one.
  const successorToken = createKeyedHash(context, 'refresh-token', refreshToken);
  if (await isPastGracePeriod(context, successorToken)) {
    await endSessions(context, { id: claims.sessionId });
    return null;
  }
  await context.database
    .updateTable('refreshTokens')
    .set({ firstUsedAt: sql`now()` })
    .where('tokenHash', '=', tokenHash)
    .where('firstUsedAt', 'is', null)
    .execute();
  return issueTokens(context, claims, successorToken);
}

/** Rotates a refresh token. Reusing one more than a minute after its successor was first used ends the session. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Required<Tokens>> {
  const tokens = await runTransaction(context, (transaction) =>
    rotateRefreshToken(transaction, refreshToken),
  );
  if (!tokens) throw new ApiError('unauthenticated', 'The refresh token is missing, invalid or expired');
  return tokens;
}
