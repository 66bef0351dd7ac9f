import type { ServerModule } from '../platform/server-module';
import { listingRoutes } from './listing-routes';
import { deleteExpiredProductSavesJob } from './save-product-once';
import { storeProductRoutes } from './store-product-routes';

export const catalogueModule: ServerModule = {
  name: 'catalogue',
  routes: [...listingRoutes, ...storeProductRoutes],
  jobs: [deleteExpiredProductSavesJob],
};
