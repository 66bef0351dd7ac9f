import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isDeadlock } from './errors';

const MAX_ATTEMPT_COUNT = 3;

type TransactionBody<Result> = (context: ServerContext) => Promise<Result>;

async function attemptTransaction<Result>(
  context: ServerContext,
  body: TransactionBody<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await context.database
    .transaction()
    .execute((database) => body({ ...context, database, runAfterCommit: (effect) => effects.push(effect) }));
  for (const effect of effects) effect();
  return result;
}

/**
 * Runs `body` in a transaction, or in the current one when nested. Socket events emitted inside go out
 * after the commit. A deadlock runs `body` again, so it must have no other side effects.
 */
export async function runTransaction<Result>(
  context: ServerContext,
  body: TransactionBody<Result>,
): Promise<Result> {
  if (context.database.isTransaction) return body(context);
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(context, body);
    } catch (error) {
      if (!isDeadlock(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Takes an exclusive lock on a name until the current transaction ends. */
export async function acquireAdvisoryLock({ database }: ServerContext, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(database);
}
