import { placeOrdersSchema } from '@nahar/shared/orders/schemas';
import { describe, expect, test } from 'vitest';
import { decideOnStore } from '../../src/admin/decide-on-store';
import { placeOrders } from '../../src/orders/place-orders';
import { createCheckoutBody, sendCheckout } from '../support/factories';
import { forceRace } from '../support/force-race';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

const SUSPENSION = { status: 'suspended', reason: 'شكاوى متكررة' };

function sendDecision(store, decision) {
  return admin.request('PATCH', `/admin/stores/${store.id}`, decision);
}

async function listNotificationTypes(user) {
  return (await user.get('/notifications')).items.map(({ type }) => type);
}

describe('PATCH /admin/stores/:storeId', () => {
  test.each([
    [{ status: 'pending' }, { status: 'approved' }, 'store_approved'],
    [{ status: 'pending' }, { status: 'rejected' }, 'store_rejected'],
    [{ status: 'rejected' }, { status: 'approved' }, 'store_approved'],
    [{ status: 'approved' }, { status: 'suspended' }, 'store_suspended'],
    [{ status: 'suspended' }, { status: 'approved' }, 'store_reinstated'],
    [{ verified: false }, { verified: true }, 'store_verified'],
    [{ verified: true }, { verified: false }, 'store_unverified'],
  ])('changes %j to %j and notifies the owner', async (initialState, expectedState, expectedType) => {
    const store = await server.createStore(initialState);
    expect((await sendDecision(store, { ...expectedState, reason: 'بعد المراجعة' })).body).toMatchObject(
      expectedState,
    );
    expect(await listNotificationTypes(store.owner)).toEqual([expectedType]);
  });

  test.each([
    ['approved', 'pending'],
    ['approved', 'rejected'],
    ['approved', 'closed'],
    ['pending', 'suspended'],
    ['closed', 'approved'],
  ])('rejects to move a store from %s to %s', async (from, to) => {
    const store = await server.createStore({ status: from });
    expect((await sendDecision(store, { status: to, reason: 'بعد المراجعة' })).code).toBe('invalid_move');
  });

  test('requires a reason for a rejection', async () => {
    const store = await server.createStore({ status: 'pending' });
    const { body } = await sendDecision(store, { status: 'rejected', reason: ' ' });
    expect(body.error.details.fields).toEqual({ reason: 'required' });
  });

  test('notifies once for a repeated decision', async () => {
    const store = await server.createStore({ status: 'pending' });
    await Promise.all([1, 2].map(() => sendDecision(store, { status: 'approved' })));
    expect(await listNotificationTypes(store.owner)).toEqual(['store_approved']);
  });
});

describe('suspension', () => {
  async function prepareCheckout() {
    const [store, buyer] = [await server.createStore(), await server.createUser()];
    const product = await server.createProduct(store, { stock: 10 });
    return { store, buyer, product, body: await createCheckoutBody(buyer, [[product, 3]]) };
  }

  test('hides the store and its products', async () => {
    const { store, product } = await prepareCheckout();
    await sendDecision(store, SUSPENSION);
    for (const path of [`/stores/${store.id}`, `/products/${product.id}`]) {
      expect((await server.guest.request('GET', path)).code).toBe('not_found');
    }
  });

  test("rejects pending orders without showing buyers the admin's reason", async () => {
    const { store, order, buyer } = await server.createOrder();
    await sendDecision(store, SUSPENSION);
    expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
      status: 'rejected',
      reason: 'المتجر متوقف حالياً عن استقبال الطلبات',
    });
  });

  test('lets the store finish a confirmed order', async () => {
    const { store, order, buyer } = await server.createOrder({ status: 'confirmed' });
    await sendDecision(store, SUSPENSION);
    for (const status of ['shipped', 'delivered'])
      await store.owner.post(`/orders/${order.id}/status`, { status });
    expect((await buyer.get(`/orders/${order.id}`)).status).toBe('delivered');
  });

  test('leaves an archived product archived after reinstatement', async () => {
    const store = await server.createStore();
    const [activeProduct, archivedProduct] = [
      await server.createProduct(store),
      await server.createProduct(store),
    ];
    await store.owner.patch(`/stores/${store.id}/products/${archivedProduct.id}`, { active: false });
    await sendDecision(store, SUSPENSION);
    await sendDecision(store, { status: 'approved' });
    expect((await server.guest.get(`/products?storeId=${store.id}`)).items).toMatchObject([
      { id: activeProduct.id },
    ]);
  });

  test('rejects the order of a checkout that commits just before it', async () => {
    const { store, buyer, product, body } = await prepareCheckout();
    await forceRace(
      server,
      (transaction) => placeOrders(transaction, buyer, 'key', placeOrdersSchema.cast(body)),
      () => sendDecision(store, SUSPENSION),
    );
    expect((await buyer.get('/orders')).items).toMatchObject([{ status: 'rejected' }]);
    expect(await server.getStock(product)).toBe(10);
  });

  test('rejects a checkout that starts just before it commits', async () => {
    const { store, buyer, product, body } = await prepareCheckout();
    const { code } = await forceRace(
      server,
      (transaction) => decideOnStore(transaction, admin.id, store.id, SUSPENSION),
      () => sendCheckout(buyer, body),
    );
    expect(code).toBe('product_unavailable');
    expect(await server.getStock(product)).toBe(10);
  });
});
