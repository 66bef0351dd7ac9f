import type { ModelSuggestion } from '@nahar/shared/catalogue/listing';
import type { SuggestionsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { isSpecKey } from '@nahar/shared/catalogue/specs';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { buildListingSource } from './listing-source';

const SUGGESTION_COUNT = 8;

/** Suggests models that stores other than `storeId` list, the most widely listed first. */
export async function suggestModels(
  { database }: ServerContext,
  storeId: string,
  { q, category }: SuggestionsQuery,
): Promise<ModelSuggestion[]> {
  const otherListings = sql`${buildListingSource({ q, category })} and listings.store_id <> ${storeId}`;
  const { rows } = await sql<ModelSuggestion>`
    select
      products.category, products.title, products.brand, products.model_key, products.sale_unit,
      products.watts, products.battery_type, products.capacity_ah, products.specs, models.store_count
    from (
      select min(product_id)::uuid as product_id, count(*) as store_count
      from (
        select listings.item_key, min(listings.id::text collate "C") as product_id
        from ${otherListings} and listings.item_key is not null
        group by listings.item_key, listings.store_id
      ) as store_items
      group by item_key
      order by store_count desc, item_key
      limit ${sql.lit(SUGGESTION_COUNT)}
    ) as models
    join products on products.id = models.product_id
    order by models.store_count desc, products.model_key
  `.execute(database);
  // Free extra rows describe the other store's offer, not the model.
  return rows.map((row) => ({
    ...row,
    specs: Object.fromEntries(Object.entries(row.specs).filter(([key]) => isSpecKey(key))),
  }));
}
