import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { defineRoutes } from '../../navigation/defineRoutes';

/** Filters arrive from a URL as unchecked strings; `useFilterParams` casts them. */
export type CatalogueParams = {
  Home: undefined;
  Products: ProductFilters | undefined;
  Search: Pick<ProductFilters, 'q'> | undefined;
  Product: { productId: string; qty?: number };
  Compare: undefined;
  Stores: Pick<ProductFilters, 'q' | 'verified' | 'governorate'> | undefined;
  Store: ProductFilters & { storeId: string; section?: 'products' | 'terms' | 'reviews' };
};

export const catalogueRoutes = defineRoutes<CatalogueParams>(() => import('./screens'), {
  Home: { path: '', tab: 'Home' },
  Products: { path: 'products', tab: 'Home' },
  Search: { path: 'search', tab: 'Home' },
  Product: { path: 'products/:productId', tab: 'Home', parse: { qty: (text) => parseInt(text, 10) || 1 } },
  Compare: { path: 'compare', tab: 'Home' },
  Stores: { path: 'stores', tab: 'Home' },
  Store: { path: 'stores/:storeId', tab: 'Home' },
});
