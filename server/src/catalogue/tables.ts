import type { BatteryType, Category, ProductSpecs, SaleUnit } from '@nahar/shared/catalogue/types';
import type { Generated } from 'kysely';
import type { StockChange } from './change-stock';

declare module '../platform/database/tables' {
  interface Tables {
    products: {
      id: Generated<string>;
      storeId: string;
      sku: string;
      category: Category;
      title: string;
      brand: Generated<string>;
      modelKey: Generated<string>;
      description: Generated<string>;
      warrantyMonths: number | null;
      saleUnit: Generated<SaleUnit>;
      priceIqd: number;
      offerPriceIqd: number | null;
      stock: Generated<number>;
      photos: Generated<string[]>;
      watts: number | null;
      batteryType: BatteryType | null;
      capacityAh: number | null;
      specs: Generated<ProductSpecs>;
      active: Generated<boolean>;
      hiddenReason: string | null;
    };
    stockLedger: {
      id: Generated<number>;
      productId: string;
      delta: number;
      cause: StockChange['cause'];
      orderId: string | null;
      userId: string;
      createdAt: Generated<string>;
    };
  }
}
