import { sql } from 'kysely';
import { expect } from 'vitest';
import { runTransaction } from '../../src/platform/database/transaction';

const LOCK_WAIT_TIMEOUT_MS = 10_000;

async function countLockWaiters(database) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/**
 * Runs `runFirst` in a transaction, and commits it only once the request of `sendSecond` is waiting for one
 * of its locks. Returns that request's response.
 */
export async function forceRace(server, runFirst, sendSecond) {
  let response;
  await runTransaction(server.context, async (transaction) => {
    await runFirst(transaction);
    response = sendSecond();
    await expect
      .poll(() => countLockWaiters(server.database), { timeout: LOCK_WAIT_TIMEOUT_MS })
      .toBeGreaterThan(0);
  });
  return response;
}
