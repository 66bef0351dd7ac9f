import { findImplausiblePrice } from '@nahar/shared/catalogue/implausible-price';
import { createProductSchema } from '@nahar/shared/catalogue/product-schemas';
import { CATEGORIES } from '@nahar/shared/catalogue/types';
import { ORDER_STATUSES } from '@nahar/shared/orders/status';
import { expect, test } from 'vitest';
import { createApiClient } from '../../server/test/support/api-client';
import { listLedgerViolations } from '../../server/test/support/stock-ledger';
import { useTestServer } from '../../server/test/support/use-test-server';
import { seedDemoMarket } from '../market/seed-demo-market';
import { TEST_ACCOUNTS } from '../market/test-accounts';

const server = await useTestServer();
await seedDemoMarket(server.context);

const listProductRows = () => server.database.selectFrom('products').selectAll().orderBy('id').execute();

async function signIn({ phone }) {
  await server.guest.post('/auth/otp', { phone });
  const { accessToken } = await server.guest.post('/auth/verify', {
    phone,
    code: server.getSignInCode(phone),
  });
  return createApiClient(server.url, accessToken);
}

test('every category is stocked', async () => {
  const { facets } = await server.guest.get('/products');
  expect(CATEGORIES.filter((category) => facets.category[category] >= 20)).toEqual(CATEGORIES);
});

test('the product form would accept every listing without a warning', async () => {
  const products = await listProductRows();
  expect(
    products.filter((product) => !createProductSchema.isValidSync(product) || findImplausiblePrice(product)),
  ).toEqual([]);
});

test('every stock equals its ledger', async () => {
  expect(await listLedgerViolations(server.database)).toEqual([]);
});

test("the test owner's store has orders in every status", async () => {
  const owner = await signIn(TEST_ACCOUNTS.owner);
  const {
    items: [{ store }],
  } = await owner.get('/me/stores');
  const { counts } = await owner.get(`/stores/${store.id}/orders`);
  expect(ORDER_STATUSES.filter((status) => counts[status] > 0)).toEqual(ORDER_STATUSES);
});

test('the test staff account holds only the orders permission', async () => {
  const staff = await signIn(TEST_ACCOUNTS.staff);
  expect((await staff.get('/me/stores')).items).toMatchObject([
    { role: 'staff', perms: { orders: true, products: false, chat: false, reports: false } },
  ]);
});

test('the planner finds a kit from one store and a cheaper one from several', async () => {
  const query = 'governorate=baghdad&arrayWatts=6830&inverterWatts=5500&lithiumWh=14670&leadAcidWh=23470';
  const { singleStore, multiStore } = await server.guest.get(`/planner/kits?${query}`);
  expect(multiStore.totalIqd).toBeLessThan(singleStore.totalIqd);
});

test('seeding again changes nothing', async () => {
  const products = await listProductRows();
  await seedDemoMarket(server.context);
  expect(await listProductRows()).toEqual(products);
});
