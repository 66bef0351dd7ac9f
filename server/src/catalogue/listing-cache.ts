import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../platform/context';

interface CachedListing {
  revision: string;
  body: Buffer;
}

const MAX_ENTRY_COUNT = 1000;
const MAX_TOTAL_BYTES = 16_000_000;

const listingCache = new LRUCache<string, CachedListing>({
  max: MAX_ENTRY_COUNT,
  maxSize: MAX_TOTAL_BYTES,
  sizeCalculation: ({ body }) => body.length,
});

/** Returns a value that changes whenever a write to `products`, `stores` or `search_words` commits. */
async function selectCatalogueRevision({ database }: ServerContext): Promise<string> {
  const { rows } = await sql<{ revision: string }>`
    select sum(token)::text as revision from catalogue_revision_slots
  `.execute(database);
  return (rows[0] as { revision: string }).revision;
}

/**
 * Returns the response body stored under `key`, unless the catalogue has changed since `buildJson` made it.
 * `buildJson` may depend only on `key` and on the tables that the revision covers.
 */
export async function getCachedListing(
  context: ServerContext,
  key: string,
  buildJson: () => Promise<string>,
): Promise<Buffer> {
  // The revision is read first, so a body is never older than the revision that it is stored with.
  const revision = await selectCatalogueRevision(context);
  const cachedListing = listingCache.get(key);
  if (cachedListing?.revision === revision) return cachedListing.body;

  const body = Buffer.from(await buildJson());
  listingCache.set(key, { revision, body });
  return body;
}
