import { pageQuerySchema, pageSizeField } from '../api/pagination';
import { governorateField } from '../geography/governorate-field';
import { LIMITS } from '../limits';
import { amountField, createChoiceField, createTextField, idField, integerField } from '../validation/fields';
import { array, boolean, object, type InferType } from '../validation/yup';
import { PRODUCT_SORTS, STORE_PRODUCT_FILTERS } from './listing';
import { PRODUCT_LIMITS } from './product-limits';
import { BATTERY_TYPES, CATEGORIES } from './types';

const MAX_CURSOR_LENGTH = 100;
const MAX_WATTS_BOUND = 1_000_000_000;

const searchField = createTextField(LIMITS.searchLength);
const categoryField = createChoiceField(CATEGORIES);
const wattsBoundField = integerField.min(0).max(MAX_WATTS_BOUND);
/** `false` and blank both mean "do not filter". */
const flagField = boolean().transform((value: unknown) => (value === '' ? undefined : value));

export const productsQuerySchema = object({
  q: searchField,
  category: categoryField,
  batteryType: createChoiceField(BATTERY_TYPES),
  minWatts: wattsBoundField,
  maxWatts: wattsBoundField,
  brand: createTextField(PRODUCT_LIMITS.brandLength),
  governorate: governorateField,
  verified: flagField,
  inStock: flagField,
  onOffer: flagField,
  minPrice: amountField,
  maxPrice: amountField,
  storeId: idField,
  sort: createChoiceField(PRODUCT_SORTS),
  cursor: createTextField(MAX_CURSOR_LENGTH),
  limit: pageSizeField,
});
export type ProductsQuery = InferType<typeof productsQuerySchema>;
export type ProductFilters = Omit<ProductsQuery, 'cursor' | 'limit'>;

export const deliveryQuerySchema = object({ governorate: governorateField });

export const productsByIdsQuerySchema = deliveryQuerySchema.shape({
  /** Comma-separated in the query string. */
  ids: array(idField.required())
    .transform((value: unknown) => (typeof value === 'string' ? value.split(',') : value))
    .max(LIMITS.pageSize)
    .required(),
});

export const suggestionsQuerySchema = deliveryQuerySchema.shape({
  q: searchField.required(),
  category: categoryField,
});
export type SuggestionsQuery = InferType<typeof suggestionsQuerySchema>;

export const storeProductsQuerySchema = pageQuerySchema.shape({
  q: searchField,
  category: categoryField,
  filter: createChoiceField(STORE_PRODUCT_FILTERS),
});
export type StoreProductsQuery = InferType<typeof storeProductsQuerySchema>;
