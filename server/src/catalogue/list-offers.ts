import { CATEGORIES, type ProductCard } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { buildListingSource } from './listing-source';
import { buildCardJson } from './product-json';

const OFFER_COUNT = 6;

/** Lists in-stock offers for Home: each category's deepest discount before any category's second. */
export async function listOffers(
  { database }: ServerContext,
  governorate: Governorate | undefined,
): Promise<ProductCard[]> {
  const { rows } = await sql<{ card: ProductCard }>`
    select ${buildCardJson(governorate)} as card
    from unnest(${CATEGORIES}::text[]) as categories (category)
    cross join lateral (
      select listings.id, listings.discount
      from ${buildListingSource({ governorate, onOffer: true, inStock: true })}
        and listings.category = categories.category
      order by listings.discount desc, listings.id desc
      limit ${sql.lit(OFFER_COUNT)}
    ) as offers
    join products on products.id = offers.id
    join stores on stores.id = products.store_id
    order by
      row_number() over (partition by categories.category order by offers.discount desc, offers.id desc),
      products.price_iqd - products.offer_price_iqd desc,
      products.id
    limit ${sql.lit(OFFER_COUNT)}
  `.execute(database);
  return rows.map(({ card }) => card);
}
