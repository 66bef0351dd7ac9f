import type { StoreSummary } from '@nahar/shared/stores/types';
import { sql } from 'kysely';
import { buildJsonObject } from '../platform/database/expressions';

/** Selects a `StoreSummary` in any query that joins `stores`. */
export const STORE_SUMMARY = buildJsonObject<StoreSummary>(sql`
  stores.id, stores.name, stores.verified, stores.logo_url as "logoUrl",
  stores.rating_avg as "ratingAvg", stores.rating_count as "ratingCount"
`);
