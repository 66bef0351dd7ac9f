import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { sendMessage } from './chat';
import { TEST_ADDRESS, uploadPhoto } from './factories';

/** Creates one of every entity through the API, around one store and one buyer. */
export async function populateMarket(server, buyerFields = {}) {
  const [store, buyer, admin] = [
    await server.createStore(),
    await server.createUser(buyerFields),
    await server.createAdmin(),
  ];
  const storePath = `/stores/${store.id}`;
  const staff = await server.createStaff(store, ['orders']);
  const photoUrl = await uploadPhoto(store.owner, 'product');
  const product = await server.createProduct(store, {
    photos: [photoUrl],
    brand: 'Jinko',
    modelKey: 'JKM585N-72HL4',
  });

  const address = await buyer.post('/me/addresses', TEST_ADDRESS);
  const { order: deliveredOrder } = await server.createOrder({ store, product, buyer, status: 'delivered' });
  const { order: pendingOrder } = await server.createOrder({
    store,
    product,
    buyer,
    note: `اسألوا عن ${buyer.name}`,
  });
  const review = await buyer.post('/reviews', {
    orderId: deliveredOrder.id,
    productId: product.id,
    stars: 4,
    text: 'لوح ممتاز',
  });

  const conversation = await buyer.post('/conversations', { type: 'store', storeId: store.id });
  const chatPhotoUrl = await uploadPhoto(buyer, 'chat');
  const message = await sendMessage(buyer, conversation, { text: `أنا ${buyer.name}، رقمي ${buyer.phone}` });
  await sendMessage(buyer, conversation, { photoUrl: chatPhotoUrl });
  await sendMessage(buyer, conversation, { orderId: pendingOrder.id });
  await sendMessage(store.owner, conversation, { text: `أهلاً ${buyer.name}` });
  const supportThread = await buyer.post('/conversations', { type: 'official' });
  await sendMessage(buyer, supportThread, { text: TEST_ADDRESS.details });
  const cannedReply = await store.owner.post(`${storePath}/canned-replies`, {
    question: 'ما مدة الضمان؟',
    answer: '12 سنة',
  });

  const [{ id: courseId }] = (await server.guest.get('/courses')).items;
  const course = await server.guest.get(`/courses/${courseId}`);
  await buyer.patch('/me/lesson-progress', { changes: [{ lessonId: course.lessons[0].id, done: true }] });

  const deliveryDay = getBaghdadDay(deliveredOrder.history.at(-1).at);
  const report = await store.owner.post(`${storePath}/reports`, {
    from: deliveryDay,
    to: deliveryDay,
    format: 'xlsx',
  });

  return {
    store,
    buyer,
    admin,
    staff,
    photoUrl,
    product,
    address,
    deliveredOrder,
    pendingOrder,
    review,
    conversation,
    chatPhotoUrl,
    message,
    cannedReply,
    course,
    report,
  };
}
