import type { BatteryType, Category, ProductSpecs, SaleUnit } from '@nahar/shared/catalogue/types';
import type { Generated } from 'kysely';
import type { StockChange } from './change-stock';
import type { ProductSaveRequest } from './save-product-once';

declare module '../platform/database/tables' {
  interface Tables {
    products: {
      id: Generated<string>;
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
      stock: Generated<number>;
      photos: string[];
      watts: number | null;
      batteryType: BatteryType | null;
      capacityAh: number | null;
      specs: ProductSpecs;
      active: Generated<boolean>;
      hiddenReason: string | null;
      skuKey: string;
      brandKey: string;
      /** Equal for products that are the same item; null without a model key. */
      itemKey: string | null;
      unitPriceDivisor: number | null;
      cardSpecs: ProductSpecs;
      searchVector: string;
    };
    productListings: {
      id: string;
      storeId: string;
      priceIqd: number;
      inStock: boolean;
      onOffer: boolean;
      discount: number;
      category: Category;
      batteryType: BatteryType | null;
      watts: number | null;
      brand: string;
      brandKey: string;
      unitPrice: number | null;
      itemKey: string | null;
      searchVector: string;
    };
    productSaves: {
      storeId: string;
      idempotencyKey: string;
      request: ProductSaveRequest;
      productId: string;
      createdAt: Generated<string>;
    };
    searchWords: { word: string; spelling: string };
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
