import type { ListedProduct, ProductCard } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { sql, type RawBuilder } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { buildListingSource, STORES_JOIN } from './listing-source';
import {
  buildCardJson,
  buildDeliversTo,
  buildDeliveryFee,
  buildDetailJson,
  buildListedProductJson,
} from './product-json';

const SAME_MODEL_COUNT = 12;

const ALL_LISTINGS = buildListingSource({});
const ALL_LISTINGS_WITH_STORES = buildListingSource({}, STORES_JOIN);

/** Selects the ranked cards of other stores' offers for the item of the outer query's `viewed` listing. */
function buildSameModelCards(governorate: Governorate | undefined): RawBuilder<ProductCard[]> {
  return sql`array(
    select ${buildCardJson(governorate)}
    from (
      select
        listings.id,
        listings.in_stock and ${buildDeliversTo(governorate)} as orderable,
        listings.price_iqd + ${buildDeliveryFee(governorate)} as delivered_price
      from ${ALL_LISTINGS_WITH_STORES}
        and listings.item_key = viewed.item_key and listings.store_id <> viewed.store_id
      order by orderable desc, delivered_price, listings.id
      limit ${sql.lit(SAME_MODEL_COUNT)}
    ) as offers
    join products on products.id = offers.id
    join stores on stores.id = products.store_id
    order by offers.orderable desc, offers.delivered_price, offers.id
  )`;
}

/** Returns a `ProductDetail` as JSON text. */
export async function getProductDetailJson(
  { database }: ServerContext,
  productId: string,
  governorate: Governorate | undefined,
): Promise<string> {
  const { rows } = await sql<{ detailJson: string }>`
    select ${buildDetailJson(governorate, buildSameModelCards(governorate))}::text as detail_json
    from (
      select listings.id, listings.store_id, listings.item_key from ${ALL_LISTINGS} and listings.id = ${productId}
    ) as viewed
    join products on products.id = viewed.id
    join stores on stores.id = products.store_id
  `.execute(database);
  const [row] = rows;
  if (!row) throw createNotFoundError('Product');
  return row.detailJson;
}

/** Returns the listed products among `productIds`, in that order. */
export async function listProductsByIds(
  { database }: ServerContext,
  productIds: string[],
  governorate: Governorate | undefined,
): Promise<ListedProduct[]> {
  const { rows } = await sql<{ product: ListedProduct }>`
    select ${buildListedProductJson(governorate)} as product
    from (select listings.id from ${ALL_LISTINGS} and listings.id = any(${productIds})) as requested
    join products on products.id = requested.id
    join stores on stores.id = products.store_id
    order by array_position(${productIds}::uuid[], products.id)
  `.execute(database);
  return rows.map(({ product }) => product);
}
