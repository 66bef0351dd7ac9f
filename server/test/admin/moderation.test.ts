import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/api-client';
import { createCheckoutBody, sendCheckout } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

const REASON = 'مخالفة لشروط نهار';

describe('a hidden product', () => {
  async function createHiddenProduct() {
    const store = await server.createStore();
    const product = await server.createProduct(store);
    await admin.patch(`/admin/products/${product.id}`, { hidden: true, reason: REASON });
    return { store, product };
  }

  async function listProductIds(store) {
    return (await server.guest.get(`/products?storeId=${store.id}`)).items.map(({ id }) => id);
  }

  test('stays out of the catalogue when its store reactivates it', async () => {
    const { store, product } = await createHiddenProduct();
    await store.owner.patch(`/stores/${store.id}/products/${product.id}`, {
      active: true,
      hiddenReason: null,
    });
    expect(await listProductIds(store)).toEqual([]);
  });

  test('is announced to its store with the reason', async () => {
    const { store } = await createHiddenProduct();
    expect((await store.owner.get('/notifications')).items).toMatchObject([
      { type: 'product_hidden', params: { reason: REASON } },
    ]);
  });

  test('is listed for admins', async () => {
    const { product } = await createHiddenProduct();
    expect((await admin.get('/admin/hidden-products')).items[0]).toMatchObject({
      id: product.id,
      hiddenReason: REASON,
    });
  });

  test('returns to the catalogue when an admin restores it', async () => {
    const { store, product } = await createHiddenProduct();
    await admin.patch(`/admin/products/${product.id}`, { hidden: false });
    expect(await listProductIds(store)).toEqual([product.id]);
  });

  test('requires a reason', async () => {
    const product = await server.createProduct(await server.createStore());
    expect((await admin.request('PATCH', `/admin/products/${product.id}`, { hidden: true })).code).toBe(
      'invalid_input',
    );
  });
});

describe('a blocked buyer', () => {
  async function createBlockedBuyer() {
    const { buyer, product } = await server.createOrder({ status: 'undelivered' });
    await admin.patch(`/admin/buyers/${buyer.id}`, { orderingBlocked: true, reason: REASON });
    return { buyer, checkoutBody: await createCheckoutBody(buyer, [[product, 1]]) };
  }

  async function recreateAccount(buyer) {
    const { phone, name, governorate } = buyer;
    await buyer.delete('/me');
    // Resets the limit of one code in 30 seconds.
    await server.database.deleteFrom('signInCodes').execute();
    await server.guest.post('/auth/otp', { phone });
    const { accessToken } = await server.guest.post('/auth/verify', {
      phone,
      code: server.getSignInCode(phone),
    });
    const client = createApiClient(server.url, accessToken);
    return { ...(await client.patch('/me', { name, governorate })), ...client };
  }

  test('cannot order', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    expect((await sendCheckout(buyer, checkoutBody)).code).toBe('ordering_blocked');
  });

  test('can order once unblocked', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    await admin.patch(`/admin/buyers/${buyer.id}`, { orderingBlocked: false });
    expect((await sendCheckout(buyer, checkoutBody)).status).toBe(200);
  });

  test('is listed with the reason and the order counts', async () => {
    const { buyer } = await createBlockedBuyer();
    expect((await admin.get('/admin/buyers')).items[0]).toMatchObject({
      id: buyer.id,
      blockReason: REASON,
      orderCounts: { total: 1, delivered: 0, cancelled: 0, undelivered: 1 },
    });
  });

  test('cannot order from a new account with the same number', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    const newBuyer = await recreateAccount(buyer);
    expect((await sendCheckout(newBuyer, checkoutBody)).code).toBe('ordering_blocked');
  });

  test('stays blocked after a second deletion', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    const newBuyer = await recreateAccount(await recreateAccount(buyer));
    expect((await sendCheckout(newBuyer, checkoutBody)).code).toBe('ordering_blocked');
  });

  test("is listed under the new account, without the deleted account's reason or orders", async () => {
    const newBuyer = await recreateAccount((await createBlockedBuyer()).buyer);
    expect((await admin.get('/admin/buyers')).items[0]).toMatchObject({
      id: newBuyer.id,
      blockReason: null,
      orderCounts: { total: 0 },
    });
  });

  test('can order once the new account is unblocked', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    const newBuyer = await recreateAccount(buyer);
    await admin.patch(`/admin/buyers/${newBuyer.id}`, { orderingBlocked: false });
    expect((await sendCheckout(newBuyer, checkoutBody)).status).toBe(200);
  });

  test('stays unblocked after a later deletion', async () => {
    const { buyer, checkoutBody } = await createBlockedBuyer();
    const newBuyer = await recreateAccount(buyer);
    await admin.patch(`/admin/buyers/${newBuyer.id}`, { orderingBlocked: false });
    expect((await sendCheckout(await recreateAccount(newBuyer), checkoutBody)).status).toBe(200);
  });
});
