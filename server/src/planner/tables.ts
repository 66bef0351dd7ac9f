import type { BatteryType, Category } from '@nahar/shared/catalogue/types';

declare module '../platform/database/tables' {
  interface Tables {
    /** Written by triggers on `products` only. */
    kitParts: {
      productId: string;
      storeId: string;
      priceIqd: number;
      volts: number | null;
      energyWh: number | null;
      stock: number;
      watts: number | null;
      maxPvWatts: number | null;
      category: Category;
      batteryType: BatteryType | null;
    };
  }
}
