import { defineRoutes } from '../../navigation/defineRoutes';

export type CartParams = {
  Cart: undefined;
};

export const cartRoutes = defineRoutes<CartParams>(() => import('./screens'), {
  Cart: { path: 'cart', tab: 'Home' },
});
