import type { BatteryType, Category } from '@nahar/shared/catalogue/types';
import type { Governorate } from '@nahar/shared/geography/governorates';
import { defineRoutes } from '../../navigation/defineRoutes';

export type CatalogueParams = {
  Home: undefined;
  Products:
    | {
        q?: string;
        category?: Category;
        batteryType?: BatteryType;
        minWatts?: number;
        maxWatts?: number;
        governorate?: Governorate;
        verified?: boolean;
        minPrice?: number;
        maxPrice?: number;
        storeId?: string;
        sort?: string;
      }
    | undefined;
  Search: undefined;
  Product: { productId: string };
  Compare: undefined;
  Stores: undefined;
  Store: { storeId: string };
};

export const catalogueRoutes = defineRoutes<CatalogueParams>(() => import('./screens'), {
  Home: { path: '', tab: 'Home' },
  Products: { path: 'products', tab: 'Home' },
  Search: { path: 'search', tab: 'Home' },
  Product: { path: 'products/:productId', tab: 'Home' },
  Compare: { path: 'compare', tab: 'Home' },
  Stores: { path: 'stores', tab: 'Home' },
  Store: { path: 'stores/:storeId', tab: 'Home' },
});
