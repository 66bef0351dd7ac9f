import { pageSizeField } from '@nahar/shared/api/pagination';
import type { ProductFilters, ProductsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { sql, type RawBuilder } from 'kysely';
import { CUSTOM_PLAN } from '../platform/database/create-database';
import { buildSearchCondition } from './search/search-query';
import { foldBrand } from './search/tokenize-text';

export const STORES_JOIN = sql`join stores on stores.id = listings.store_id`;

const DEFAULT_PAGE_SIZE = pageSizeField.getDefault();

/** Unlike a join, `not in` is a hash lookup that keeps the order of an index scan, so facets need no sort. */
function buildStoreCondition({ verified, governorate }: ProductFilters): RawBuilder<unknown> {
  const exclusions = [sql`status <> 'approved'`];
  if (verified) exclusions.push(sql`not verified`);
  if (governorate) exclusions.push(sql`${governorate} <> all(governorates)`);
  return sql`listings.store_id not in (select id from stores where ${sql.join(exclusions, sql` or `)})`;
}

/**
 * Returns the `from` and `where` clauses that select the listed products matching `filters`, as `listings`.
 * A caller may append conditions with `and`.
 */
export function buildListingSource(
  filters: ProductFilters,
  join: RawBuilder<unknown> = sql``,
): RawBuilder<unknown> {
  const conditions = [buildStoreCondition(filters)];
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
    product_listings as listings ${join}
    where ${sql.join(conditions, sql` and `)}
  `;
}

/**
 * Browsing a category and a plain search each reuse one plan. Anything else is planned for its own values,
 * because their selectivity varies widely and their combinations would crowd out other prepared statements.
 */
export function buildPlanComment(query: Partial<ProductsQuery>): RawBuilder<unknown> {
  const {
    q,
    category,
    governorate,
    sort = 'relevance',
    cursor,
    limit = DEFAULT_PAGE_SIZE,
    ...otherFilters
  } = query;
  const hasOtherFilters = Object.values(otherFilters).some((value) => value !== undefined);
  const isRefinedSearch = Boolean(q) && (category !== undefined || sort !== 'relevance');
  return hasOtherFilters || isRefinedSearch || limit !== DEFAULT_PAGE_SIZE ? CUSTOM_PLAN : sql``;
}
