import type { Kysely } from 'kysely';

/**
 * The database schema in camelCase. Each domain's `tables.ts` adds its own tables to this interface.
 * `bigint` columns are read as numbers, `timestamptz` as ISO 8601 strings and `date` as `YYYY-MM-DD`.
 */
export interface Tables {
  workerHeartbeats: { workerId: string; seenAt: string };
}

export type Database = Kysely<Tables>;
