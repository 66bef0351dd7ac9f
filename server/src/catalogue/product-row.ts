import { CARD_SPEC_KEYS, getUnitPriceDivisor } from '@nahar/shared/catalogue/capacity';
import { foldModelKey } from '@nahar/shared/catalogue/fold-text';
import { foldSku, type ProductValues } from './product-values';
import { buildSearchVector } from './search/search-vector';
import { foldBrand } from './search/tokenize-text';

function getItemKey({ category, saleUnit, modelKey }: ProductValues): string | null {
  const foldedModelKey = foldModelKey(modelKey);
  return foldedModelKey ? `${category}:${saleUnit}:${foldedModelKey}` : null;
}

/** How each written column of `products` is read or derived from a product. */
const COLUMN_GETTERS: Record<string, (product: ProductValues) => unknown> = {
  sku: (product) => product.sku,
  category: (product) => product.category,
  title: (product) => product.title,
  brand: (product) => product.brand,
  model_key: (product) => product.modelKey,
  description: (product) => product.description,
  warranty_months: (product) => product.warrantyMonths,
  sale_unit: (product) => product.saleUnit,
  price_iqd: (product) => product.priceIqd,
  offer_price_iqd: (product) => product.offerPriceIqd,
  photos: (product) => product.photos,
  watts: (product) => product.watts,
  battery_type: (product) => product.batteryType,
  capacity_ah: (product) => product.capacityAh,
  specs: (product) => product.specs,
  active: (product) => product.active,
  sku_key: (product) => foldSku(product.sku),
  brand_key: (product) => foldBrand(product.brand),
  item_key: getItemKey,
  unit_price_divisor: (product) => getUnitPriceDivisor(product) || null,
  card_specs: (product) => Object.fromEntries(CARD_SPEC_KEYS.map((key) => [key, product.specs[key]])),
  search_vector: buildSearchVector,
};

export const PRODUCT_ROW_COLUMNS = Object.keys(COLUMN_GETTERS);

/** Returns a row for `json_populate_recordset`, keyed by column name. */
export function toProductRow(product: ProductValues): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(COLUMN_GETTERS).map(([column, getValue]) => [column, getValue(product)]),
  );
}
