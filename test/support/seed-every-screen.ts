import { TEST_ADDRESS } from '../../server/test/support/factories';

/** Creates the data that the screens show, and returns every screen's path grouped by who may open it. */
export async function seedEveryScreen(server) {
  const { order, store, product, buyer } = await server.createOrder({ status: 'delivered' });
  const { order: pendingOrder } = await server.createOrder({ store, product, buyer });
  await server.createProduct(store, { category: 'battery', title: 'بطارية ليثيوم', offerPriceIqd: 140_000 });
  await server.createProduct(store, { title: 'لوح شمسي 600 واط', offerPriceIqd: 145_000 });
  await buyer.post('/reviews', { orderId: order.id, productId: product.id, stars: 5, text: 'ممتاز' });
  const application = await server.createStore({ name: 'نور دجلة', status: 'pending' });
  const address = await buyer.post('/me/addresses', TEST_ADDRESS);
  const conversation = await buyer.post('/conversations', { type: 'store', storeId: store.id });
  const supportThread = await buyer.post('/conversations', { type: 'official' });
  const [{ id: courseId }] = (await server.guest.get('/courses')).items;
  const [{ id: lessonId }] = (await server.guest.get(`/courses/${courseId}`)).lessons;

  const guestPaths = [
    '/sign-in',
    '/products',
    '/search',
    `/products/${product.id}`,
    '/compare',
    '/stores',
    `/stores/${store.id}`,
    `/reviews?productId=${product.id}`,
    '/cart',
    '/learn',
    `/learn/${courseId}`,
    `/learn/${courseId}/${lessonId}`,
    '/planner',
    '/profile/privacy',
    '/profile/about',
    '/no-such-page',
  ];
  const buyerPaths = [
    '/',
    '/checkout',
    '/checkout/placed',
    '/orders',
    `/orders/${order.id}`,
    '/chats',
    '/chats/new',
    `/chats/${conversation.id}`,
    '/notifications',
    '/profile',
    '/profile/edit',
    '/profile/addresses',
    `/profile/address/${address.id}`,
    '/profile/notifications',
    '/profile/delete',
    '/open-store',
  ];
  const dashboardPaths = [
    'orders',
    `orders/${pendingOrder.id}`,
    'products',
    `products/form/${product.id}`,
    'products/import',
    'chats',
    `chats/${conversation.id}`,
    'canned-replies',
    'reports',
    'staff',
    'first-steps',
    'settings',
    'settings/profile',
    'settings/delivery',
    'settings/policy',
    'settings/transfer',
    'support',
  ];
  const adminPaths = [
    '',
    '/stores',
    `/stores/${store.id}`,
    '/orders',
    `/orders/${order.id}`,
    '/support',
    `/support/${supportThread.id}`,
    '/applications',
    `/applications/${application.id}`,
    '/buyers',
    '/products',
    '/log',
    '/answers',
    '/reviews',
    '/courses',
    `/courses/${courseId}`,
    `/courses/${courseId}/${lessonId}`,
  ];

  return [
    { role: 'guest', user: undefined, paths: guestPaths },
    { role: 'buyer', user: buyer, paths: buyerPaths },
    {
      role: 'owner',
      user: store.owner,
      paths: dashboardPaths.map((path) => `/dashboard/${store.id}/${path}`),
    },
    { role: 'admin', user: await server.createAdmin(), paths: adminPaths.map((path) => `/admin${path}`) },
  ];
}
