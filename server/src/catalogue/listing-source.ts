import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { sql, type RawBuilder } from 'kysely';
import { buildSearchCondition } from './search/search-query';
import { foldBrand } from './search/tokenize-text';

/**
 * Returns the `from` and `where` clauses that select the listed products matching `filters`, as
 * `listings` joined to `stores`. A caller may append further conditions with `and`.
 */
export function buildListingSource(filters: ProductFilters): RawBuilder<unknown> {
  const conditions: RawBuilder<unknown>[] = [sql`stores.status = 'approved'`];
  if (filters.verified) conditions.push(sql`stores.verified`);
  if (filters.governorate) conditions.push(sql`stores.governorates @> array[${filters.governorate}]`);
  if (filters.storeId) conditions.push(sql`listings.store_id = ${filters.storeId}`);
  if (filters.category) conditions.push(sql`listings.category = ${filters.category}`);
  if (filters.batteryType) conditions.push(sql`listings.battery_type = ${filters.batteryType}`);
  if (filters.brand) conditions.push(sql`listings.brand_key = ${foldBrand(filters.brand)}`);
  if (filters.inStock) conditions.push(sql`listings.in_stock`);
  if (filters.onOffer) conditions.push(sql`listings.on_offer`);
  if (filters.minWatts !== undefined) conditions.push(sql`listings.watts >= ${filters.minWatts}`);
  if (filters.maxWatts !== undefined) conditions.push(sql`listings.watts <= ${filters.maxWatts}`);
  if (filters.minPrice !== undefined) conditions.push(sql`listings.price_iqd >= ${filters.minPrice}`);
  if (filters.maxPrice !== undefined) conditions.push(sql`listings.price_iqd <= ${filters.maxPrice}`);
  if (filters.q) conditions.push(buildSearchCondition('listings.searchVector', filters.q));
  return sql`
    product_listings as listings join stores on stores.id = listings.store_id
    where ${sql.join(conditions, sql` and `)}
  `;
}
