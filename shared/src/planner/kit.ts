import type { ProductCard } from '../catalogue/types';

export interface KitLine {
  product: ProductCard;
  qty: number;
  totalIqd: number;
}

export interface Kit {
  panel: KitLine;
  battery: KitLine;
  inverter: KitLine;
  arrayWatts: number;
  batteryWh: number;
  /** The voltage class that the battery bank and the inverter share: 12, 24 or 48. */
  bankVolts: number;
  /** The number of batteries in each series string. */
  seriesCount: number;
  /** One fee per store. */
  deliveryFeeIqd: number;
  totalIqd: number;
}

export interface KitSearchResult {
  singleStore: Kit | null;
  /** Null unless buying from several stores is cheaper than `singleStore`, or the only way. */
  multiStore: Kit | null;
}
