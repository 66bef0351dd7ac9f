import { defineRoutes } from '../../navigation/defineRoutes';

export type StoreApplicationParams = {
  StoreApplication: undefined;
};

export const storeApplicationRoutes = defineRoutes<StoreApplicationParams>(() => import('../backOffice'), {
  StoreApplication: { path: 'open-store', tab: 'Profile', signedIn: true },
});
