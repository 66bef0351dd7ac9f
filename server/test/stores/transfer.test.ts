import { describe, expect, test } from 'vitest';
import { acceptTransfer } from '../../src/stores/transfer-store';
import { createPhone, uploadPhoto } from '../support/factories';
import { forceRace } from '../support/force-race';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

async function createOffer(storeOverrides = {}) {
  const store = await server.createStore(storeOverrides);
  const staff = await server.createStaff(store, ['orders']);
  const path = `/stores/${store.id}/transfer`;
  await store.owner.post(path, { memberId: staff.memberId });
  return { store, staff, path };
}

describe('a transfer offer', () => {
  test('shows in the memberships and grants nothing', async () => {
    const { staff } = await createOffer();
    expect((await staff.get('/me/stores')).items).toMatchObject([{ role: 'staff', transferOffered: true }]);
  });

  test('cannot go to an unaccepted invitation', async () => {
    const store = await server.createStore();
    const member = await store.owner.post(`/stores/${store.id}/staff`, { phone: createPhone(), perms: {} });
    expect(
      (await store.owner.request('POST', `/stores/${store.id}/transfer`, { memberId: member.id })).code,
    ).toBe('invalid_input');
  });

  test.each([
    ['withdrawn', ({ store, path }) => store.owner.delete(path)],
    ['declined', ({ staff, path }) => staff.post(`${path}/decline`)],
    [
      'replaced',
      async ({ store, path }) =>
        store.owner.post(path, { memberId: (await server.createStaff(store, [])).memberId }),
    ],
  ])('cannot be accepted once it is %s', async (_outcome, endOffer) => {
    const offer = await createOffer();
    await endOffer(offer);
    expect((await offer.staff.request('POST', `${offer.path}/accept`)).code).toBe('not_found');
  });

  test('cannot be accepted by the owner of another store', async () => {
    const { staff, path } = await createOffer();
    await server.createStore({ owner: staff });
    expect((await staff.request('POST', `${path}/accept`)).code).toBe('owns_store');
  });
});

describe('an accepted transfer', () => {
  test('moves the ownership', async () => {
    const { store, staff, path } = await createOffer();
    await staff.post(`${path}/accept`);
    expect((await staff.get('/me/stores')).items).toMatchObject([{ store: { id: store.id }, role: 'owner' }]);
    expect((await store.owner.get('/me/stores')).items).toEqual([]);
  });

  test('moves the access to the licence photo', async () => {
    const owner = await server.createUser();
    const licencePhotoUrl = await uploadPhoto(owner, 'licence');
    const { staff, path } = await createOffer({ owner, licencePhotoUrl });
    await staff.post(`${path}/accept`);
    expect((await staff.request('GET', licencePhotoUrl)).status).toBe(200);
    expect((await owner.request('GET', licencePhotoUrl)).status).toBe(404);
  });

  test("rejects the previous owner's concurrent closure", async () => {
    const { store, staff } = await createOffer();
    const { code } = await forceRace(
      server,
      (transaction) => acceptTransfer(transaction, staff.id, store.id),
      () => store.owner.request('POST', `/stores/${store.id}/close`),
    );
    expect(code).toBe('forbidden');
  });

  test("rejects the new owner's concurrent account deletion", async () => {
    const { store, staff } = await createOffer();
    const { code } = await forceRace(
      server,
      (transaction) => acceptTransfer(transaction, staff.id, store.id),
      () => staff.request('DELETE', '/me'),
    );
    expect(code).toBe('owns_store');
  });
});
