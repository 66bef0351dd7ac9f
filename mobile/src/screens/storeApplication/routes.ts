import { defineRoutes } from '../../navigation/defineRoutes';

export type StoreApplicationParams = {
  StoreApplication: undefined;
};

// Loaded with the dashboard, because the two share their API, strings and first steps.
export const storeApplicationRoutes = defineRoutes<StoreApplicationParams>(
  () => import('../dashboard/screens'),
  {
    StoreApplication: { path: 'open-store', tab: 'Profile', signedIn: true },
  },
);
