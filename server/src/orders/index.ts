import type { ServerModule } from '../platform/server-module';
import { cancelPendingOrders } from './end-pending-orders';
import { eraseEndedOrderDetails } from './erase-order-details';
import { remindStoreOwnersJob } from './remind-store-owners';
import { orderRoutes } from './routes';
import { selectOrders, toOrder } from './select-orders';

export const ordersModule: ServerModule = {
  name: 'orders',
  routes: orderRoutes,
  jobs: [remindStoreOwnersJob],
  async exportUserData(context, user) {
    const rows = await selectOrders(context)
      .where('orders.buyerId', '=', user.id)
      .orderBy('orders.id')
      .execute();
    return { orders: rows.map(toOrder) };
  },
  /** A confirmed or shipped order keeps its address and phone until it ends. */
  async eraseUserData(context, user) {
    await cancelPendingOrders(context, user.id);
    await eraseEndedOrderDetails(context, user.id);
    await context.database
      .updateTable('orders')
      .set({ note: '' })
      .where('buyerId', '=', user.id)
      .where('endedAt', 'is', null)
      .execute();
    await context.database
      .updateTable('orders')
      .set({ driverName: null, driverPhone: null })
      .where('driverPhone', '=', user.phone)
      .execute();
    await context.database.deleteFrom('checkouts').where('buyerId', '=', user.id).execute();
  },
};
