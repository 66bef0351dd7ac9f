import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { subtractFromNow } from '../database/expressions';

const HEARTBEAT_INTERVAL_MS = 3000;
const WORKER_TIMEOUT_SECONDS = 12;

async function recordHeartbeat({ database }: ServerContext, workerId: string): Promise<void> {
  await database
    .insertInto('workerHeartbeats')
    .values({ workerId, seenAt: sql`now()` })
    .onConflict((conflict) => conflict.column('workerId').doUpdateSet({ seenAt: sql`now()` }))
    .execute();
}

async function unlockAbandonedJobs({ database }: ServerContext): Promise<void> {
  await sql`
    with expired as (
      delete from worker_heartbeats where seen_at < ${subtractFromNow(WORKER_TIMEOUT_SECONDS)} returning worker_id
    )
    select graphile_worker.force_unlock_workers(array[worker_id]) from expired
  `.execute(database);
}

/**
 * Reports this worker as alive and requeues the jobs of workers that stopped reporting.
 * graphile-worker alone leaves a killed process's jobs locked for four hours. Returns a stop function.
 */
export function startWorkerHeartbeat(context: ServerContext, workerId: string): () => void {
  async function sendHeartbeat(): Promise<void> {
    try {
      await recordHeartbeat(context, workerId);
      await unlockAbandonedJobs(context);
    } catch (error) {
      context.log.warn({ err: error }, 'worker heartbeat failed');
    }
  }
  void sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
