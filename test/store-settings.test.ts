import { expect, test } from 'vitest';
import { getButton } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

async function openSetting(store, rowTitle) {
  const page = await openPage({ user: store.owner, path: `/dashboard/${store.id}/settings`, language: 'en' });
  await page.getByRole('button', { name: rowTitle }).click();
  return page;
}

test('the owner sets fees and days by governorate', async () => {
  const store = await server.createStore({ governorates: ['basra', 'erbil'] });
  const page = await openSetting(store, 'Delivery');

  await page.getByText('2 days').click();
  await page.getByRole('textbox', { name: 'Delivery fee to Erbil' }).fill('٢٥ ألف');
  await page.getByRole('textbox', { name: 'Delivery days to Erbil' }).fill('4');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Store settings' }).waitFor();

  expect((await server.guest.get(`/stores/${store.id}`)).deliveryOverrides).toEqual({
    basra: { feeIqd: null, days: 2 },
    erbil: { feeIqd: 25_000, days: 4 },
  });
});

test('a failed save keeps the typed details for another attempt', async () => {
  const store = await server.createStore({ verified: true });
  const page = await openSetting(store, 'Store details');

  await page.getByRole('textbox', { name: 'About the store' }).fill('Installers since 2015');
  await page.route(
    `**/api/stores/${store.id}`,
    (route) => route.fulfill({ status: 500, json: { error: { code: 'internal' } } }),
    { times: 1 },
  );
  await getButton(page, 'Save').click();
  await waitForText(page, 'Something went wrong');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Store settings' }).waitFor();

  expect((await server.guest.get(`/stores/${store.id}`)).about).toBe('Installers since 2015');
});

test('the owner loses the dashboard when a transfer is accepted', async () => {
  const store = await server.createStore();
  const staff = await server.createStaff(store, ['orders'], { name: 'Zainab' });
  const page = await openSetting(store, 'Transfer the store');

  await page.getByRole('radio', { name: 'Zainab' }).click();
  await getButton(page, 'Offer the store').click();
  await getButton(page, 'Send the offer').click();
  await getButton(page, 'Withdraw the offer').waitFor();

  expect((await staff.post(`/stores/${store.id}/transfer/accept`)).ownerId).toBe(staff.id);
  await waitForText(page, 'You have no access to this store');
});

test('the store closes only after its open order has ended', async () => {
  const { store, order, buyer } = await server.createOrder();
  const page = await openSetting(store, 'Close the store');
  const dialog = page.getByRole('dialog');

  await dialog.getByRole('textbox').fill('close');
  await getButton(dialog, 'Close the store').click();
  await waitForText(page, 'The store has open orders');
  await buyer.post(`/orders/${order.id}/status`, { status: 'cancelled' });
  await getButton(dialog, 'Close the store').click();
  await waitForText(page, 'Open a store');

  expect((await buyer.request('GET', `/stores/${store.id}`)).code).toBe('not_found');
});
