import type { StoreSummary } from '@nahar/shared/stores/types';
import { sql } from 'kysely';

/** Selects a `StoreSummary` in any query that joins `stores`. */
export const STORE_SUMMARY = sql<StoreSummary>`json_build_object(
  'id', stores.id, 'name', stores.name, 'verified', stores.verified, 'logoUrl', stores.logo_url,
  'ratingAvg', stores.rating_avg, 'ratingCount', stores.rating_count
)`;
