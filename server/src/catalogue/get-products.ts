import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import type { ListedProduct, ProductCard, ProductDetail } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { sql, type RawBuilder } from 'kysely';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { buildListingSource } from './listing-source';
import { buildCardJson, buildDeliversTo, buildDeliveryFee, buildListedProductJson } from './product-json';

const SAME_MODEL_COUNT = 12;

const ALL_LISTINGS = buildListingSource({});

/** Selects other stores' offers for the item of the outer query's `viewed` listing. */
function buildSameModelJson(governorate: Governorate | undefined): RawBuilder<ProductCard[]> {
  return sql`(
    select coalesce(
      json_agg(${buildCardJson(governorate)} order by offers.orderable desc, offers.delivered_price, offers.id),
      '[]'
    )
    from (
      select
        listings.id,
        listings.in_stock and ${buildDeliversTo(governorate)} as orderable,
        listings.price_iqd + ${buildDeliveryFee(governorate)} as delivered_price
      from ${ALL_LISTINGS} and listings.item_key = viewed.item_key and listings.store_id <> viewed.store_id
      order by orderable desc, delivered_price, listings.id
      limit ${sql.lit(SAME_MODEL_COUNT)}
    ) as offers
    join products on products.id = offers.id
    join stores on stores.id = products.store_id
  )`;
}

/** Returns Infinity for an offer that is sold out or not deliverable. */
function getDeliveredPrice(offer: ProductCard): number {
  return offer.stock > 0 && offer.delivery ? getEffectivePrice(offer) + offer.delivery.feeIqd : Infinity;
}

/** `sameModel` is ranked, so only its first offer can be cheaper. A tie goes to the viewed product. */
function findCheapestProductId(product: ProductCard, [bestOtherOffer]: ProductCard[]): string | null {
  if (!bestOtherOffer) return null;
  const cheapest = getDeliveredPrice(bestOtherOffer) < getDeliveredPrice(product) ? bestOtherOffer : product;
  return Number.isFinite(getDeliveredPrice(cheapest)) ? cheapest.id : null;
}

export async function getProductDetail(
  { database }: ServerContext,
  productId: string,
  governorate: Governorate | undefined,
): Promise<ProductDetail> {
  const { rows } = await sql<{ product: ListedProduct; sameModel: ProductCard[] }>`
    select ${buildListedProductJson(governorate)} as product, ${buildSameModelJson(governorate)} as same_model
    from (
      select listings.id, listings.store_id, listings.item_key from ${ALL_LISTINGS} and listings.id = ${productId}
    ) as viewed
    join products on products.id = viewed.id
    join stores on stores.id = products.store_id
  `.execute(database);
  if (!rows[0]) throw createNotFoundError('Product');
  const { product, sameModel } = rows[0];
  return { ...product, sameModel, cheapestProductId: findCheapestProductId(product, sameModel) };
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
