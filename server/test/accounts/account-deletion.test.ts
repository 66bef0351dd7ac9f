import { readdir } from 'node:fs/promises';
import { getMediaId } from '@nahar/shared/media/photo-url';
import { sql } from 'kysely';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createStoreChat, sendMessage } from '../support/chat';
import { TEST_ADDRESS, uploadPhoto } from '../support/factories';
import { populateMarket } from '../support/populate-market';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function listTablesContaining(database, texts) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(database);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } =
      await sql`select from ${sql.id(schemaname, tablename)} entry where entry::text ~ ${texts.join('|')}`.execute(
        database,
      );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** Gives the buyer a past as staff, as a store owner and as the subject of an admin's decision. */
async function addOtherRoles({ buyer, store, admin }) {
  const perms = { orders: true, products: false, chat: false, reports: false };
  await store.owner.post(`/stores/${store.id}/staff`, { phone: buyer.phone, perms });
  await buyer.post(`/stores/${store.id}/staff/accept`);
  const licencePhotoUrl = await uploadPhoto(buyer, 'licence');
  const ownStore = await buyer.post('/stores', {
    name: 'نور الجنوب',
    licencePhotoUrl,
    governorates: ['basra'],
    contactPhone: buyer.phone,
    deliveryFeeIqd: 0,
  });
  await buyer.post(`/stores/${ownStore.id}/close`);
  await admin.patch(`/admin/buyers/${buyer.id}`, {
    orderingBlocked: true,
    reason: `طلبات وهمية من ${buyer.name}`,
  });
}

describe('once the open orders of a deleted account have ended', async () => {
  const tracedServer = await useTestServer();
  const market = await populateMarket(tracedServer, { name: 'سجاد الموسوي' });
  const { buyer, store, product, report } = market;
  const personalTexts = [buyer.name, buyer.phone.slice(4), TEST_ADDRESS.details];
  const { order: shippedOrder } = await tracedServer.createOrder({
    store,
    product,
    buyer,
    status: 'shipped',
  });
  await addOtherRoles(market);
  const tablesBeforeDeletion = await listTablesContaining(tracedServer.database, personalTexts);

  await buyer.delete('/me');
  await store.owner.post(`/orders/${shippedOrder.id}/status`, {
    status: 'undelivered',
    reason: `${buyer.name} لا يرد`,
  });

  test('no table holds the name, the phone or the street', async () => {
    expect(tablesBeforeDeletion).toEqual(
      expect.arrayContaining(['users', 'orders', 'messages', 'addresses']),
    );
    expect(await listTablesContaining(tracedServer.database, personalTexts)).toEqual([]);
  });

  test('the files directory holds only the product photo and the report', async () => {
    const listFileIds = async () => {
      const paths = await readdir(tracedServer.settings.filesDirectory, { recursive: true });
      return new Set(paths.flatMap((path) => path.match(/[0-9a-f-]{36}/) ?? []));
    };
    await expect.poll(listFileIds).toEqual(new Set([getMediaId(market.photoUrl), report.id]));
  });

  test('the report holds no personal data', async () => {
    const readReport = () => store.owner.get(`/stores/${store.id}/reports/${report.id}`);
    await expect.poll(readReport).toMatchObject({ status: 'ready' });
    const sheets = JSON.stringify(await readExcelFile(await store.owner.get((await readReport()).fileUrl)));
    expect(sheets).toContain(String(market.deliveredOrder.number));
    expect(sheets).not.toMatch(new RegExp(personalTexts.join('|')));
  });

  test('the review stays without a name', async () => {
    expect((await tracedServer.guest.get(`/reviews?productId=${product.id}`)).items).toMatchObject([
      { stars: 4, buyerName: null },
    ]);
  });
});

describe('deleting an account', () => {
  test('cancels its pending orders and restores their stock', async () => {
    const { order, store, product, buyer } = await server.createOrder({ qty: 3 });
    await buyer.delete('/me');
    expect(await store.owner.get(`/orders/${order.id}`)).toMatchObject({
      status: 'cancelled',
      phone: null,
      buyerName: null,
    });
    expect(await server.getStock(product)).toBe(100);
  });

  test("keeps a shipped order's address and phone, and drops its note", async () => {
    const { order, store, buyer } = await server.createOrder({ status: 'shipped', note: 'اتصلوا أولاً' });
    await buyer.delete('/me');
    expect(await store.owner.get(`/orders/${order.id}`)).toMatchObject({
      address: TEST_ADDRESS,
      phone: buyer.phone,
      note: '',
    });
  });

  test('signs the user out', async () => {
    const user = await server.createUser();
    await user.delete('/me');
    expect((await user.request('GET', '/me')).status).toBe(401);
    expect((await user.request('POST', '/auth/refresh', { refreshToken: user.refreshToken })).status).toBe(
      401,
    );
  });

  test('lets the number sign up again with no history', async () => {
    const { buyer } = await server.createOrder({ status: 'delivered' });
    await buyer.delete('/me');
    await server.guest.post('/auth/otp', { phone: buyer.phone });
    const signIn = await server.guest.post('/auth/verify', {
      phone: buyer.phone,
      code: server.getSignInCode(buyer.phone),
    });
    expect(signIn.profileMissing).toBe(true);
    expect((await createApiClient(server.url, signIn.accessToken).get('/orders')).items).toEqual([]);
  });

  test('is rejected for the owner of an open store', async () => {
    const { owner } = await server.createStore();
    expect((await owner.request('DELETE', '/me')).code).toBe('owns_store');
    expect((await owner.get('/me')).name).toBe(owner.name);
  });
});

test('the data export holds what each domain stores about the user', async () => {
  const { buyer, pendingOrder, review, message, address, course } = await populateMarket(server);
  const exportedText = JSON.stringify(await buyer.get('/me/export'));
  for (const expectedText of [
    buyer.phone,
    pendingOrder.note,
    review.text,
    message.text,
    address.id,
    course.lessons[0].id,
  ]) {
    expect(exportedText).toContain(expectedText);
  }
});

describe('the name and phone of a deleted account', () => {
  const listTraces = (user) => listTablesContaining(server.database, [user.name, user.phone.slice(4)]);

  async function createReview(buyer, text) {
    const { order, store, product } = await server.createOrder({ buyer, status: 'delivered' });
    const review = await buyer.post('/reviews', { orderId: order.id, productId: product.id, stars: 5, text });
    const readReview = async () => (await server.guest.get(`/reviews?storeId=${store.id}`)).items[0];
    return { store, review, readReview };
  }

  test('are erased from the orders that the user delivered as a driver', async () => {
    const driver = await server.createUser({ name: 'كرار السعدي' });
    const { order, store } = await server.createOrder({ status: 'confirmed' });
    await store.owner.post(`/orders/${order.id}/status`, {
      status: 'shipped',
      driverName: driver.name,
      driverPhone: driver.phone,
    });
    await driver.delete('/me');
    expect(await listTraces(driver)).toEqual([]);
  });

  test('are erased from the store that the user worked at', async () => {
    const { conversation, store, owner } = await createStoreChat(server);
    const staff = await server.createStaff(store, ['chat'], { name: 'هدى العبيدي' });
    await sendMessage(staff, conversation, { text: `معك ${staff.name}، رقمي ${staff.phone}` });
    await staff.post(`/stores/${store.id}/canned-replies`, { question: 'رقم الصيانة؟', answer: staff.phone });
    await owner.patch(`/stores/${store.id}`, { about: `للجملة ${staff.phone}` });
    await staff.delete('/me');
    expect(await listTraces(staff)).toEqual([]);
  });

  test('are erased from the support thread and canned replies of the store that the user closed', async () => {
    const owner = await server.createUser({ name: 'مصطفى الربيعي' });
    const store = await server.createStore({ owner });
    const thread = await owner.post('/conversations', { type: 'official', storeId: store.id });
    await sendMessage(await server.createAdmin(), thread, { text: `أهلاً ${owner.name}` });
    await owner.post(`/stores/${store.id}/canned-replies`, { question: 'من المالك؟', answer: owner.name });
    await owner.post(`/stores/${store.id}/close`);
    await owner.delete('/me');
    expect(await listTraces(owner)).toEqual([]);
  });

  test("are erased from a store's reply to the user's review", async () => {
    const buyer = await server.createUser({ name: 'ليث الجبوري' });
    const { store, review, readReview } = await createReview(buyer, 'ممتاز');
    await store.owner.post(`/stores/${store.id}/reviews/${review.id}/reply`, { text: 'شكراً ليث الجبوري' });
    await buyer.delete('/me');
    expect(await readReview()).toMatchObject({ text: 'ممتاز', reply: 'شكراً …' });
  });

  test.each([
    ['علي', 'أنا علي، السلام عليكم', 'أنا …، السلام عليكم'],
    ['Ali (Basra)', 'by ALI (Basra).', 'by ….'],
    ['علي', 'رقمي ٠٧٨١ ٥٥٥ ١٢٣٤', 'رقمي …'],
    ['علي', '+964 781-555-1234 أو 07815551235', '… أو 07815551235'],
  ])('are redacted for "%s": "%s" becomes "%s"', async (name, text, expectedText) => {
    const buyer = await server.createUser({ name, phone: '+9647815551234' });
    const { readReview } = await createReview(buyer, text);
    await buyer.delete('/me');
    expect((await readReview()).text).toBe(expectedText);
  });
});
