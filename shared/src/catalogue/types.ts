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

export interface ProductCard extends Omit<
  Product,
  'description' | 'warrantyMonths' | 'photos' | 'specs' | 'active'
> {
  photo: string | null;
  store: StoreSummary;
  /** Terms for the requested governorate; null when the store does not deliver there. */
  delivery: DeliveryTerms | null;
}
