import { defineRoutes } from '../../navigation/defineRoutes';

export type OrdersParams = {
  Orders: undefined;
  Order: { orderId: string };
};

export const ordersRoutes = defineRoutes<OrdersParams>(() => import('./screens'), {
  Orders: { path: 'orders', tab: 'Orders', signedIn: true },
  Order: { path: 'orders/:orderId', tab: 'Orders', signedIn: true },
});
