// SQL expressions for queries that join `products` and `stores`.
import type { ListedProduct, ProductCard, ProductDetail } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { sql, type RawBuilder } from 'kysely';
import { buildJsonObject } from '../platform/database/expressions';
import { STORE_SUMMARY } from '../stores/store-summary';

const COMMON_FIELDS = sql`
  products.id, products.store_id as "storeId", products.sku, products.category, products.title, products.brand,
  products.model_key as "modelKey", products.sale_unit as "saleUnit", products.price_iqd as "priceIqd",
  products.offer_price_iqd as "offerPriceIqd", products.stock, products.watts,
  products.battery_type as "batteryType", products.capacity_ah as "capacityAh", products.photos[1] as photo,
  ${STORE_SUMMARY} as store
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
  return buildJsonObject(sql`
    ${COMMON_FIELDS}, ${buildDeliveryJson(governorate)} as delivery, products.card_specs as specs
  `);
}

function buildListedProductFields(governorate: Governorate | undefined): RawBuilder<unknown> {
  return sql`
    ${COMMON_FIELDS}, ${buildDeliveryJson(governorate)} as delivery, products.specs, products.description,
    products.warranty_months as "warrantyMonths", products.photos, products.active
  `;
}

export function buildListedProductJson(governorate: Governorate | undefined): RawBuilder<ListedProduct> {
  return buildJsonObject(buildListedProductFields(governorate));
}

export function buildDetailJson(
  governorate: Governorate | undefined,
  sameModelCards: RawBuilder<ProductCard[]>,
): RawBuilder<ProductDetail> {
  return buildJsonObject(sql`${buildListedProductFields(governorate)}, ${sameModelCards} as "sameModel"`);
}
