import { describe, expect, test } from 'vitest';
import { createStoreChat, listMessages, sendMessage, trySendMessage } from '../support/chat';
import { TEST_ADDRESS, uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const { order, store, product, buyer } = await server.createOrder();
const { conversation, owner } = await createStoreChat(server, { store, buyer });
const chatStaff = await server.createStaff(store, ['chat']);

describe('cards', () => {
  test('a product card needs no text', async () => {
    const message = await sendMessage(buyer, conversation, { text: '', productId: product.id });
    expect(message.product).toMatchObject({
      id: product.id,
      title: product.title,
      priceIqd: product.priceIqd,
    });
  });

  test("an order card shows the order's current status", async () => {
    await sendMessage(buyer, conversation, { orderId: order.id });
    await owner.post(`/orders/${order.id}/status`, { status: 'confirmed' });
    const [message] = await listMessages(buyer, conversation);
    expect(message.order).toMatchObject({
      number: order.number,
      status: 'confirmed',
      totalIqd: order.totalIqd,
    });
  });

  test.each([
    [
      "another buyer's order",
      async () => ({ orderId: (await server.createOrder({ store, product })).order.id }),
    ],
    [
      'an order from another store',
      async () => ({ orderId: (await server.createOrder({ buyer })).order.id }),
    ],
    [
      "another store's product",
      async () => ({ productId: (await server.createProduct(await server.createStore())).id }),
    ],
  ])('%s cannot be attached', async (_description, createFields) => {
    expect((await trySendMessage(buyer, conversation, await createFields())).error.code).toBe('not_found');
  });

  test("the store sees the buyer's orders at this store only", async () => {
    await server.createOrder({ buyer });
    const { items } = await chatStaff.get(`/conversations/${conversation.id}/orders`);
    expect(items.map(({ id }) => id)).toEqual([order.id]);
  });

  test("chat shows a store the buyer's name and never their phone or address", async () => {
    await sendMessage(buyer, conversation, { orderId: order.id });
    const path = `/conversations/${conversation.id}`;
    const paths = [`/stores/${store.id}/conversations`, path, `${path}/messages`, `${path}/orders`];
    const responses = JSON.stringify(
      await Promise.all(paths.map((requestPath) => chatStaff.get(requestPath))),
    );
    expect(responses).toContain(buyer.name);
    expect(responses).not.toContain(buyer.phone);
    expect(responses).not.toContain(TEST_ADDRESS.details);
  });
});

describe('the card of an unlisted product', async () => {
  const admin = await server.createAdmin();
  const UNAVAILABLE_CARD = { product: null, productUnavailable: true };

  async function sendProductCard() {
    const cardStore = await server.createStore();
    const { id: productId } = await server.createProduct(cardStore);
    const chat = await createStoreChat(server, { store: cardStore });
    await sendMessage(chat.buyer, chat.conversation, { productId });
    const getMessage = async () => (await listMessages(chat.buyer, chat.conversation))[0];
    return { cardStore, productId, getMessage };
  }

  test('is unavailable once an admin hides the product', async () => {
    const { productId, getMessage } = await sendProductCard();
    await admin.patch(`/admin/products/${productId}`, { hidden: true, reason: 'منتج مقلّد' });
    expect(await getMessage()).toMatchObject(UNAVAILABLE_CARD);
  });

  test('is unavailable once the store archives the product', async () => {
    const { cardStore, productId, getMessage } = await sendProductCard();
    await cardStore.owner.patch(`/stores/${cardStore.id}/products/${productId}`, { active: false });
    expect(await getMessage()).toMatchObject(UNAVAILABLE_CARD);
  });

  test('is unavailable while the store is suspended', async () => {
    const { cardStore, getMessage } = await sendProductCard();
    await admin.patch(`/admin/stores/${cardStore.id}`, { status: 'suspended', reason: 'شكاوى متكررة' });
    expect(await getMessage()).toMatchObject(UNAVAILABLE_CARD);
  });

  test('shows the product again once it is restored', async () => {
    const { productId, getMessage } = await sendProductCard();
    await admin.patch(`/admin/products/${productId}`, { hidden: true, reason: 'منتج مقلّد' });
    await admin.patch(`/admin/products/${productId}`, { hidden: false });
    expect(await getMessage()).toMatchObject({ product: { id: productId }, productUnavailable: false });
  });
});

describe('photos', async () => {
  const photoUrl = await uploadPhoto(buyer, 'chat');
  await sendMessage(buyer, conversation, { text: '', photoUrl });

  test.each([
    ['the buyer', buyer],
    ['the owner', owner],
    ['chat staff', chatStaff],
  ])('%s can fetch one', async (_role, member) => {
    expect((await member.request('GET', photoUrl)).status).toBe(200);
  });

  test.each([
    ['an unrelated user', () => server.createUser()],
    ['an admin', () => server.createAdmin()],
    ['staff without the chat permission', () => server.createStaff(store, ['orders'])],
  ])('%s cannot fetch one', async (_role, createOutsider) => {
    expect((await (await createOutsider()).request('GET', photoUrl)).code).toBe('not_found');
  });

  test("another user's photo cannot be attached", async () => {
    const otherChat = await createStoreChat(server);
    const { error } = await trySendMessage(otherChat.buyer, otherChat.conversation, { photoUrl });
    expect(error.details.fields).toEqual({ photoUrl: 'invalid' });
  });
});
