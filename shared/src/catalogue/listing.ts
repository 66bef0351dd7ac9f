import type { Page } from '../api/pagination';
import type { BatteryType, Category, Product, ProductCard, StoreProduct } from './types';

export const PRODUCT_SORTS = [
  'relevance',
  'newest',
  'price_asc',
  'price_desc',
  'delivered_price',
  'unit_price',
  'rating',
] as const;

/** Each facet is counted under every filter except its own. Values without products are absent. */
export interface ProductFacets {
  /** Within a search or a store, every category with matches. Otherwise the `category` filter applies here too. */
  category: Partial<Record<Category, number>>;
  batteryType: Partial<Record<BatteryType, number>>;
  /** By `WattBand.key`, for the bands of the requested category. */
  wattBand: Record<string, number>;
  /** By exact wattage, across all bands. */
  watts: Record<string, number>;
  /** By brand name, which is also the value of the `brand` filter. */
  brand: Record<string, number>;
}

/** `total`, `facets` and `didYouMean` come with the first page only. */
export interface ProductPage extends Page<ProductCard> {
  total?: number;
  facets?: ProductFacets;
  /** A corrected search text that has results, when `q` has none. */
  didYouMean?: string;
}

export interface SearchSuggestion {
  /** A search text that has results. */
  text: string;
  category: Category;
}

export const STORE_PRODUCT_FILTERS = ['active', 'sold_out', 'low_stock', 'archived'] as const;
export type StoreProductFilter = (typeof STORE_PRODUCT_FILTERS)[number];

export interface StoreProductPage extends Page<StoreProduct> {
  /** First page only. The counts respect `q` and `category`. */
  counts?: Record<StoreProductFilter | 'all', number>;
}

/** A model that other stores list, with the fields that the product form copies. */
export interface ModelSuggestion extends Pick<
  Product,
  'category' | 'title' | 'brand' | 'modelKey' | 'saleUnit' | 'watts' | 'batteryType' | 'capacityAh' | 'specs'
> {
  storeCount: number;
}
