import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { isId } from '@nahar/shared/validation/fields';
import { sql, type RawBuilder } from 'kysely';
import { createFieldError } from '../platform/api-error';
import { STORES_JOIN } from './listing-source';
import { buildDeliveryFee } from './product-json';
import { findNamedCategory } from './search/search-query';

/** Listings are ordered by `(key, id)` in one direction, so a cursor is one row comparison. */
export interface ListingOrder {
  key: RawBuilder<unknown>;
  keyType: keyof typeof CURSOR_KEY_PATTERNS;
  direction: 'asc' | 'desc';
  /** The join that `key` reads from, besides `listings`. */
  join?: RawBuilder<unknown>;
}

const CURSOR_SEPARATOR = '_';

const CURSOR_KEY_PATTERNS = {
  boolean: /^(true|false)$/,
  bigint: /^\d{1,15}$/,
  float8: /^\d{1,16}(\.\d{1,25})?$/,
};

/** Above any real unit price: products without one come last, cheapest first. */
const MISSING_UNIT_PRICE_OFFSET = 1e13;

/** Ranks the category that the search names first, so that panels precede frames for panels; then what is in stock. */
function getRelevanceOrder({ q }: ProductFilters): ListingOrder {
  if (!q) return { key: sql`listings.in_stock`, keyType: 'boolean', direction: 'desc' };
  const key = sql`(listings.category = ${findNamedCategory(q) ?? ''})::integer * 2 + listings.in_stock::integer`;
  return { key, keyType: 'bigint', direction: 'desc' };
}

function getDeliveredPriceOrder({ governorate }: ProductFilters): ListingOrder {
  // `offset 0` keeps the subquery from being inlined, so each fee is computed per store and not per product.
  const join = sql`
    join (select id, ${buildDeliveryFee(governorate)} as fee_iqd from stores offset 0) as fees
    on fees.id = listings.store_id
  `;
  return { key: sql`listings.price_iqd + fees.fee_iqd`, keyType: 'bigint', direction: 'asc', join };
}

export function getListingOrder(filters: ProductFilters): ListingOrder {
  switch (filters.sort ?? 'relevance') {
    case 'relevance':
      return getRelevanceOrder(filters);
    case 'newest':
      // Ids are time-ordered, so the key is a constant and the id decides.
      return { key: sql`0::bigint`, keyType: 'bigint', direction: 'desc' };
    case 'price_asc':
      return { key: sql`listings.price_iqd`, keyType: 'bigint', direction: 'asc' };
    case 'price_desc':
      return { key: sql`listings.price_iqd`, keyType: 'bigint', direction: 'desc' };
    case 'delivered_price':
      return getDeliveredPriceOrder(filters);
    case 'unit_price':
      return {
        key: sql`coalesce(listings.unit_price, listings.price_iqd + ${sql.lit(MISSING_UNIT_PRICE_OFFSET)})`,
        keyType: 'float8',
        direction: 'asc',
      };
    case 'rating':
      return { key: sql`stores.rating_avg`, keyType: 'float8', direction: 'desc', join: STORES_JOIN };
  }
}

export function buildCursor(sortKeyColumn: string, idColumn: string): RawBuilder<string> {
  return sql`${sql.ref(sortKeyColumn)}::text || ${sql.lit(CURSOR_SEPARATOR)} || ${sql.ref(idColumn)}`;
}

/** Returns the condition for the rows after `cursor`. Throws `invalid_input` for a cursor of another form. */
export function buildCursorCondition(
  { key, keyType, direction }: ListingOrder,
  cursor: string | undefined,
): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [sortKey = '', productId] = cursor.split(CURSOR_SEPARATOR);
  if (!CURSOR_KEY_PATTERNS[keyType].test(sortKey) || !isId(productId))
    throw createFieldError('cursor', 'invalid');
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return sql`(${key}, listings.id) ${operator} (${sortKey}::${sql.raw(keyType)}, ${productId}::uuid)`;
}
