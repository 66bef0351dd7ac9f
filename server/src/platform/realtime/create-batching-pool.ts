import type pg from 'pg';

/** The statement with which the Socket.IO adapter publishes one event. */
const NOTIFY_STATEMENT = 'SELECT pg_notify($1, $2)';

const BATCH_STATEMENT = `
  select pg_notify(channel, payload) from unnest($1::text[], $2::text[]) as events (channel, payload)
`;

interface Batch {
  channels: string[];
  payloads: string[];
  result: Promise<pg.QueryResult>;
}

/**
 * Wraps the adapter's pool, so that the events emitted during one `pg_notify` round trip share the next.
 * With a round trip for each, a busy process emits events faster than it publishes them.
 * PostgreSQL delivers a batch in order, and identical events in it once. Other statements wait for the batches.
 */
export function createBatchingPool(pool: pg.Pool): pg.Pool {
  let previousResult: Promise<unknown> = Promise.resolve();
  let openBatch: Batch | undefined;

  function createBatch(): Batch {
    const channels: string[] = [];
    const payloads: string[] = [];
    const result = Promise.allSettled([previousResult]).then(() => {
      openBatch = undefined;
      return pool.query(BATCH_STATEMENT, [channels, payloads]);
    });
    previousResult = result;
    return { channels, payloads, result };
  }

  async function query(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
    if (text !== NOTIFY_STATEMENT) {
      await Promise.allSettled([previousResult]);
      return pool.query(text, values);
    }
    const [channel, payload] = values as [string, string];
    openBatch ??= createBatch();
    openBatch.channels.push(channel);
    openBatch.payloads.push(payload);
    return openBatch.result;
  }

  return { query, connect: () => pool.connect() } as pg.Pool;
}
