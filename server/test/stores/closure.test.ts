import { placeOrdersSchema } from '@nahar/shared/orders/schemas';
import { describe, expect, test } from 'vitest';
import { placeOrders } from '../../src/orders/place-orders';
import { createCheckoutBody, uploadPhoto } from '../support/factories';
import { forceRace } from '../support/force-race';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

function sendClosure(store) {
  return store.owner.request('POST', `/stores/${store.id}/close`);
}

describe('closing a store', () => {
  test.each(['pending', 'confirmed', 'shipped'])('is rejected while an order is %s', async (status) => {
    const { store } = await server.createOrder({ status });
    expect((await sendClosure(store)).code).toBe('open_orders');
  });

  test('is rejected during a concurrent checkout', async () => {
    const [store, buyer] = [await server.createStore(), await server.createUser()];
    const body = await createCheckoutBody(buyer, [[await server.createProduct(store), 1]]);
    const { code } = await forceRace(
      server,
      (transaction) => placeOrders(transaction, buyer, 'key', placeOrdersSchema.cast(body)),
      () => sendClosure(store),
    );
    expect(code).toBe('open_orders');
  });

  test('hides the store and its products', async () => {
    const { store, product, buyer } = await server.createOrder({ status: 'delivered' });
    await sendClosure(store);
    for (const path of [`/stores/${store.id}`, `/products/${product.id}`]) {
      expect((await buyer.request('GET', path)).code).toBe('not_found');
    }
  });

  test("keeps the buyers' past orders", async () => {
    const { store, order, buyer } = await server.createOrder({ status: 'delivered' });
    await sendClosure(store);
    expect((await buyer.get(`/orders/${order.id}`)).store.name).toBe(store.name);
  });

  test('ends every membership', async () => {
    const store = await server.createStore();
    const staff = await server.createStaff(store, ['orders']);
    await sendClosure(store);
    for (const user of [store.owner, staff]) expect((await user.get('/me/stores')).items).toEqual([]);
  });
});

describe('deleting an account', () => {
  test.each(['pending', 'approved', 'rejected', 'suspended'])(
    'is rejected while its store is %s',
    async (status) => {
      const { owner } = await server.createStore({ status });
      expect((await owner.request('DELETE', '/me')).code).toBe('owns_store');
    },
  );

  test("erases its closed store's contact phone and licence", async () => {
    const owner = await server.createUser();
    const licencePhotoUrl = await uploadPhoto(owner, 'licence');
    const store = await server.createStore({ owner, licencePhotoUrl });
    await sendClosure(store);
    await owner.delete('/me');
    expect(await admin.get(`/admin/stores/${store.id}`)).toMatchObject({
      contactPhone: null,
      licencePhotoUrl: null,
      ownerName: null,
      ownerPhone: null,
    });
    expect((await admin.request('GET', licencePhotoUrl)).code).toBe('not_found');
  });

  test('erases its number from a store that now has another owner', async () => {
    const previousOwner = await server.createUser();
    const store = await server.createStore({ contactPhone: previousOwner.phone });
    await previousOwner.delete('/me');
    expect((await server.guest.get(`/stores/${store.id}`)).contactPhone).toBeNull();
  });

  test('removes its staff memberships and invitations', async () => {
    const [employingStore, invitingStore] = [await server.createStore(), await server.createStore()];
    const staff = await server.createStaff(employingStore, ['orders']);
    await invitingStore.owner.post(`/stores/${invitingStore.id}/staff`, { phone: staff.phone, perms: {} });
    await staff.delete('/me');
    for (const { id, owner } of [employingStore, invitingStore]) {
      expect((await owner.get(`/stores/${id}/staff`)).items).toEqual([]);
    }
  });
});

test("the data export holds the user's store and staff memberships", async () => {
  const employingStore = await server.createStore();
  const user = await server.createStaff(employingStore, ['chat']);
  const ownStore = await server.createStore({ owner: user });
  expect(await user.get('/me/export')).toMatchObject({
    stores: [{ id: ownStore.id, contactPhone: ownStore.contactPhone }],
    staffMemberships: [{ store: { id: employingStore.id }, perms: { chat: true } }],
  });
});
