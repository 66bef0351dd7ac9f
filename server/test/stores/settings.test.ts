import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

function saveSettings(store, settings) {
  return store.owner.request('PATCH', `/stores/${store.id}`, settings);
}

describe('PATCH /stores/:storeId', () => {
  test('leaves the settings that the body omits', async () => {
    const settings = { policy: 'ضمان سنتان', deliveryOverrides: { dhi_qar: { feeIqd: 5_000, days: 2 } } };
    const store = await server.createStore(settings);
    expect((await saveSettings(store, { about: 'وكيل جينكو' })).body).toMatchObject({
      ...settings,
      about: 'وكيل جينكو',
    });
  });

  test('ignores the fields that only an admin sets', async () => {
    const store = await server.createStore({ status: 'pending' });
    const { body } = await saveSettings(store, { status: 'approved', verified: true, ratingAvg: 5 });
    expect(body).toMatchObject({ status: 'pending', verified: false, ratingAvg: 0 });
  });

  test("charges a governorate's own fee on later orders", async () => {
    const store = await server.createStore();
    await saveSettings(store, { deliveryOverrides: { basra: { feeIqd: '٢٥٬٠٠٠' } } });
    expect((await server.createOrder({ store })).order.deliveryFeeIqd).toBe(25_000);
  });

  test('drops blank overrides and those of unserved governorates', async () => {
    const store = await server.createStore({ governorates: ['basra', 'najaf'] });
    const deliveryOverrides = { basra: { feeIqd: 0 }, najaf: { feeIqd: '', days: '' }, erbil: { days: 3 } };
    expect((await saveSettings(store, { deliveryOverrides })).body.deliveryOverrides).toEqual({
      basra: { feeIqd: 0, days: null },
    });
  });

  test.each([
    ['name', { name: ' ' }],
    ['governorates', { governorates: [] }],
    ['contactPhone', { contactPhone: null }],
    ['deliveryOverrides.basra.days', { deliveryOverrides: { basra: { days: 0 } } }],
  ])('names an invalid %s', async (field, settings) => {
    const { body } = await saveSettings(await server.createStore(), settings);
    expect(Object.keys(body.error.details.fields)).toEqual([field]);
  });

  test('rejects a private photo as the logo', async () => {
    const store = await server.createStore();
    expect((await saveSettings(store, { logoUrl: await uploadPhoto(store.owner, 'licence') })).code).toBe(
      'invalid_input',
    );
  });

  test('renames an unverified store', async () => {
    expect((await saveSettings(await server.createStore(), { name: 'نور دجلة' })).body.name).toBe('نور دجلة');
  });

  test.each([{ verified: true }, { status: 'pending' }])(
    'rejects to rename a store with %j',
    async (state) => {
      expect((await saveSettings(await server.createStore(state), { name: 'نور دجلة' })).code).toBe(
        'forbidden',
      );
    },
  );
});

test('the first steps follow what the store has set up', async () => {
  const store = await server.createStore();
  await server.createProduct(store);
  await saveSettings(store, {
    logoUrl: await uploadPhoto(store.owner, 'logo'),
    deliveryOverrides: { basra: { days: 2 } },
  });
  expect(await store.owner.get(`/stores/${store.id}/first-steps`)).toEqual({
    hasOrders: false,
    completed: { product: true, logo: true, deliveryDays: true, policy: false, staff: false },
  });
});
