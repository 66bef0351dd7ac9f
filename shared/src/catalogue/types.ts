import type { DeliveryTerms, StoreSummary } from '../stores/types';

export const CATEGORIES = ['panel', 'battery', 'inverter', 'controller', 'cable', 'accessory'] as const;
export type Category = (typeof CATEGORIES)[number];

export const BATTERY_TYPES = ['gel', 'lithium', 'lead_acid'] as const;
export type BatteryType = (typeof BATTERY_TYPES)[number];

export const SALE_UNITS = ['piece', 'metre', 'roll', 'set'] as const;
export type SaleUnit = (typeof SALE_UNITS)[number];

/** The category's typed specs by key. Any other key is a free extra row: its label and its text. */
export type ProductSpecs = Record<string, string | number | boolean>;

export interface Product {
  id: string;
  storeId: string;
  sku: string;
  category: Category;
  title: string;
  brand: string;
  modelKey: string;
  description: string;
  warrantyMonths: number | null;
  saleUnit: SaleUnit;
  priceIqd: number;
  offerPriceIqd: number | null;
  stock: number;
  photos: string[];
  watts: number | null;
  batteryType: BatteryType | null;
  capacityAh: number | null;
  specs: ProductSpecs;
  active: boolean;
}

export interface ProductCard extends Omit<Product, 'description' | 'warrantyMonths' | 'photos' | 'active'> {
  /** Only the specs that the capacity tag and the unit price need. */
  specs: ProductSpecs;
  photo: string | null;
  store: StoreSummary;
  /** Terms for the requested governorate; null when the store does not deliver there. */
  delivery: DeliveryTerms | null;
}

/** A product as buyers see it. It can be used wherever a `ProductCard` is expected. */
export interface ListedProduct extends Product, ProductCard {}

export interface ProductDetail extends ListedProduct {
  /** Other stores' offers: those that can be ordered first, then by price plus delivery. */
  sameModel: ProductCard[];
}

/** A product as its store sees it. */
export interface StoreProduct extends Product {
  /** Set when an admin has hidden the product from buyers. */
  hiddenReason: string | null;
}
