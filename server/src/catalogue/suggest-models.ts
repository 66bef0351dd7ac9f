import type { ModelSuggestion } from '@nahar/shared/catalogue/listing';
import type { SuggestionsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { isSpecKey } from '@nahar/shared/catalogue/specs';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { CUSTOM_PLAN } from '../platform/database/create-database';
import { buildListingSource } from './listing-source';

const SUGGESTION_COUNT = 8;
/** Models are chosen among this many matches. Their store counts are exact. */
const SAMPLE_SIZE = 2000;

/** Suggests models that stores other than `storeId` list, the most widely listed first. */
export async function suggestModels(
  { database }: ServerContext,
  storeId: string,
  { q, category }: SuggestionsQuery,
): Promise<ModelSuggestion[]> {
  const isOtherStore = sql`listings.store_id <> ${storeId}`;
  const { rows } = await sql<ModelSuggestion>`
    ${CUSTOM_PLAN}
    with matches as (
      select listings.id, listings.item_key
      from ${buildListingSource({ q, category })} and ${isOtherStore} and listings.item_key is not null
      limit ${sql.lit(SAMPLE_SIZE)}
    ), models as (
      select item_key, (array_agg(id order by id))[1] as product_id
      from matches group by item_key order by count(*) desc, item_key
      limit ${sql.lit(SUGGESTION_COUNT)}
    )
    select
      category, title, brand, model_key, sale_unit, watts, battery_type, capacity_ah, specs,
      (
        select count(distinct listings.store_id)
        from ${buildListingSource({})} and ${isOtherStore} and listings.item_key = models.item_key
      ) as store_count
    from models join products on products.id = models.product_id
    order by store_count desc, model_key
  `.execute(database);
  // Free extra rows describe the other store's offer, not the model.
  return rows.map((row) => ({
    ...row,
    specs: Object.fromEntries(Object.entries(row.specs).filter(([key]) => isSpecKey(key))),
  }));
}
