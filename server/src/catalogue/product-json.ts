// SQL expressions for queries that join `products` and `stores`.
import type { ListedProduct, ProductCard } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { sql, type RawBuilder } from 'kysely';
import { STORE_SUMMARY } from '../stores/store-summary';

const COMMON_FIELDS = sql`
  'id', products.id, 'storeId', products.store_id, 'sku', products.sku, 'category', products.category,
  'title', products.title, 'brand', products.brand, 'modelKey', products.model_key,
  'saleUnit', products.sale_unit, 'priceIqd', products.price_iqd, 'offerPriceIqd', products.offer_price_iqd,
  'stock', products.stock, 'watts', products.watts, 'batteryType', products.battery_type,
  'capacityAh', products.capacity_ah, 'photo', products.photos[1], 'store', ${STORE_SUMMARY}
`;

/** The SQL form of `getDeliveryTerms(...).feeIqd`, for sorting by delivered price. */
export function buildDeliveryFee(governorate: Governorate | undefined): RawBuilder<number> {
  if (!governorate) return sql`stores.delivery_fee_iqd`;
  return sql`coalesce((stores.delivery_overrides -> ${governorate}::text ->> 'feeIqd')::bigint, stores.delivery_fee_iqd)`;
}

export function buildDeliversTo(governorate: Governorate | undefined): RawBuilder<boolean> {
  return sql`stores.governorates @> ${governorate ? [governorate] : []}::text[]`;
}

function buildDeliveryJson(governorate: Governorate | undefined): RawBuilder<unknown> {
  if (!governorate) return sql`json_build_object('feeIqd', stores.delivery_fee_iqd, 'days', null)`;
  return sql`case when ${buildDeliversTo(governorate)} then json_build_object(
    'feeIqd', ${buildDeliveryFee(governorate)}, 'days', stores.delivery_overrides -> ${governorate}::text -> 'days'
  ) end`;
}

export function buildCardJson(governorate: Governorate | undefined): RawBuilder<ProductCard> {
  return sql`json_build_object(
    ${COMMON_FIELDS}, 'delivery', ${buildDeliveryJson(governorate)}, 'specs', products.card_specs
  )`;
}

export function buildListedProductJson(governorate: Governorate | undefined): RawBuilder<ListedProduct> {
  return sql`json_build_object(
    ${COMMON_FIELDS}, 'delivery', ${buildDeliveryJson(governorate)}, 'specs', products.specs,
    'description', products.description, 'warrantyMonths', products.warranty_months,
    'photos', products.photos, 'active', products.active
  )`;
}
