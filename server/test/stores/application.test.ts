import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

async function createApplicant() {
  const owner = await server.createUser();
  const application = {
    name: 'نور دجلة',
    licencePhotoUrl: await uploadPhoto(owner, 'licence'),
    governorates: ['basra', 'maysan'],
    contactPhone: '+9647801234567',
    deliveryFeeIqd: 10_000,
  };
  return { owner, application };
}

async function createPendingStore() {
  const { owner, application } = await createApplicant();
  return { owner, application, store: await owner.post('/stores', application) };
}

describe('POST /stores', () => {
  test('creates a pending, unverified store whatever the body claims', async () => {
    const { owner, application } = await createApplicant();
    const store = await owner.post('/stores', { ...application, status: 'approved', verified: true });
    expect(store).toMatchObject({ ...application, ownerId: owner.id, status: 'pending', verified: false });
  });

  test('accepts a phone and a fee in Arabic-Indic digits', async () => {
    const { owner, application } = await createApplicant();
    const store = await owner.post('/stores', {
      ...application,
      contactPhone: '٠٧٨٠ ١٢٣ ٤٥٦٧',
      deliveryFeeIqd: '١٠ آلاف',
    });
    expect(store).toMatchObject({ contactPhone: '+9647801234567', deliveryFeeIqd: 10_000 });
  });

  test.each([
    ['name', '  '],
    ['licencePhotoUrl', undefined],
    ['governorates', []],
    ['contactPhone', '12345'],
    ['deliveryFeeIqd', -1],
  ])('names an invalid %s', async (field, value) => {
    const { owner, application } = await createApplicant();
    const { body } = await owner.request('POST', '/stores', { ...application, [field]: value });
    expect(Object.keys(body.error.details.fields)).toEqual([field]);
  });

  test("rejects another user's licence photo", async () => {
    const { application } = await createApplicant();
    const otherUser = await server.createUser();
    expect((await otherUser.request('POST', '/stores', application)).code).toBe('invalid_input');
  });

  test('creates one store from concurrent applications', async () => {
    const { owner, application } = await createApplicant();
    const responses = await Promise.all([1, 2, 3].map(() => owner.request('POST', '/stores', application)));
    expect(responses.map(({ code }) => code).sort()).toEqual(['owns_store', 'owns_store', undefined]);
  });

  test('notifies the admins', async () => {
    const { store } = await createPendingStore();
    expect((await admin.get('/notifications')).items[0]).toMatchObject({
      type: 'application_received',
      storeId: store.id,
    });
  });
});

describe('a pending store', () => {
  test('is not found by a guest', async () => {
    const { store } = await createPendingStore();
    expect((await server.guest.request('GET', `/stores/${store.id}`)).code).toBe('not_found');
  });

  test('lists its prepared products only once it is approved', async () => {
    const store = await server.createStore({ status: 'pending' });
    const product = await server.createProduct(store);
    expect((await server.guest.get(`/products?storeId=${store.id}`)).items).toEqual([]);
    await admin.patch(`/admin/stores/${store.id}`, { status: 'approved' });
    expect((await server.guest.get(`/products?storeId=${store.id}`)).items).toMatchObject([
      { id: product.id },
    ]);
  });

  test('cannot replace the application under review', async () => {
    const { owner, application, store } = await createPendingStore();
    expect((await owner.request('PUT', `/stores/${store.id}/application`, application)).code).toBe(
      'invalid_move',
    );
  });
});

describe('a rejected application', () => {
  const rejection = { status: 'rejected', reason: 'الصورة غير واضحة' };

  test('shows its owner the reason', async () => {
    const { owner, store } = await createPendingStore();
    await admin.patch(`/admin/stores/${store.id}`, rejection);
    expect(await owner.get(`/stores/${store.id}`)).toMatchObject({
      status: 'rejected',
      statusReason: rejection.reason,
    });
  });

  test('is pending again once it is corrected', async () => {
    const { owner, application, store } = await createPendingStore();
    await admin.patch(`/admin/stores/${store.id}`, rejection);
    const correctedStore = await owner.put(`/stores/${store.id}/application`, {
      ...application,
      name: 'نور الفرات',
    });
    expect(correctedStore).toMatchObject({
      id: store.id,
      name: 'نور الفرات',
      status: 'pending',
      statusReason: null,
    });
  });
});
