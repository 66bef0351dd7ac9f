import type { ServerModule } from '../platform/server-module';
import { eraseStoreData, exportStoreData } from './privacy';
import { staffRoutes } from './staff-routes';
import { storeRoutes } from './store-routes';
import { transferRoutes } from './transfer-routes';

export const storesModule: ServerModule = {
  name: 'stores',
  routes: [...storeRoutes, ...staffRoutes, ...transferRoutes],
  exportUserData: exportStoreData,
  eraseUserData: eraseStoreData,
};
