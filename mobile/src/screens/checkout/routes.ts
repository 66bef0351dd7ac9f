import { defineRoutes } from '../../navigation/defineRoutes';

export type CheckoutParams = {
  Checkout: undefined;
  OrdersPlaced: undefined;
};

export const checkoutRoutes = defineRoutes<CheckoutParams>(() => import('./screens'), {
  Checkout: { path: 'checkout', tab: 'Home', signedIn: true },
  OrdersPlaced: { path: 'checkout/placed', tab: 'Orders', signedIn: true },
});
