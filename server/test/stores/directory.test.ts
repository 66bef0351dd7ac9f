import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

const verifiedStore = await server.createStore({
  name: 'شمس الرافدين',
  verified: true,
  ratingAvg: 4,
  ratingCount: 10,
});
await server.createStore({ name: 'أنوار البصرة', governorates: ['basra'], ratingAvg: 4.8, ratingCount: 50 });
await server.createStore({ name: 'Solar 24', governorates: ['erbil'], ratingAvg: 5, ratingCount: 1 });
for (const name of ['طاقة دهوك', 'طاقة زاخو']) await server.createStore({ name, governorates: ['duhok'] });
for (const status of ['pending', 'rejected', 'suspended', 'closed'])
  await server.createStore({ name: status, status });

const RANKED_NAMES = ['شمس الرافدين', 'أنوار البصرة', 'Solar 24', 'طاقة زاخو', 'طاقة دهوك'];

async function listStoreNames(query = {}) {
  const { items } = await server.guest.get(`/stores?${new URLSearchParams(query)}`);
  return items.map(({ name }) => name);
}

describe('GET /stores', () => {
  test('lists approved stores, verified first and then by weighted rating', async () => {
    expect(await listStoreNames()).toEqual(RANKED_NAMES);
  });

  test('continues a page between two stores of equal rank', async () => {
    const { nextCursor } = await server.guest.get('/stores?limit=4');
    expect(await listStoreNames({ cursor: nextCursor })).toEqual(RANKED_NAMES.slice(4));
  });

  test.each([
    [{ verified: true }, ['شمس الرافدين']],
    [{ governorate: 'basra' }, ['شمس الرافدين', 'أنوار البصرة']],
    [{ q: 'بصره انوار' }, ['أنوار البصرة']],
    [{ q: 'الشمس' }, ['شمس الرافدين']],
    [{ q: 'SOLAR ٢٤' }, ['Solar 24']],
    [{ q: '%' }, []],
  ])('filters by %j', async (query, expectedNames) => {
    expect(await listStoreNames(query)).toEqual(expectedNames);
  });
});

describe('GET /stores/:storeId', () => {
  const path = `/stores/${verifiedStore.id}`;

  test('shows a guest the contact phone', async () => {
    expect((await server.guest.get(path)).contactPhone).toBe(verifiedStore.contactPhone);
  });

  test('includes the licence for the owner and admins', async () => {
    for (const user of [verifiedStore.owner, await server.createAdmin()]) {
      expect(await user.get(path)).toHaveProperty('licencePhotoUrl');
    }
  });

  test('omits the licence for guests and staff', async () => {
    for (const user of [server.guest, await server.createStaff(verifiedStore, ['orders'])]) {
      expect(await user.get(path)).not.toHaveProperty('licencePhotoUrl');
    }
  });
});
