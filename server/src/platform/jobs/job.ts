import { sql } from 'kysely';
import type { ServerContext } from '../context';

const DEFAULT_MAX_ATTEMPTS = 8;

/** A background job. It runs at least once, so `run` must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  /** A cron pattern in UTC. One process runs each occurrence. */
  schedule?: string;
  /** Failed attempts are retried with exponential backoff. */
  maxAttempts?: number;
  run(context: ServerContext, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
}

export function defineJob<Payload = unknown>(job: Job<Payload>): Job<Payload> {
  return job;
}

/**
 * Adds a job inside the current transaction. The payload is stored, so it holds ids and no personal data.
 * Jobs that share a `queueName` run one at a time.
 */
export async function enqueueJob<Payload extends object>(
  { database }: ServerContext,
  job: Job<Payload>,
  payload: Payload,
  { queueName }: { queueName?: string } = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json,
      queue_name => ${queueName}, max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS}
    )
  `.execute(database);
}
