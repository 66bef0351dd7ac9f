import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { TEST_ADDRESS } from '../server/test/support/factories';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

function openProfile(user, path = '/profile') {
  return openPage({ user, path, language: 'en' });
}

function clickButton(scope, name) {
  return scope.getByRole('button', { name }).click();
}

test('acceptance 12: account deletion', async () => {
  const { order, product, buyer } = await server.createOrder({ status: 'delivered' });
  await buyer.post('/reviews', { orderId: order.id, productId: product.id, stars: 4, text: 'Works well' });
  const page = await openProfile(buyer);

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete my account');
  expect(await page.getByRole('button', { name: 'Delete for good' }).isDisabled()).toBe(true);
  await page.getByRole('textbox').fill('delete');
  await clickButton(page, 'Delete for good');

  await waitForText(page, 'Browse as a guest');
  await page.goto(`/products/${product.id}`);
  await waitForText(page, 'Former buyer');
  expect(await page.getByText(buyer.name).count()).toBe(0);
  expect(page.consoleErrors).toEqual([]);
});

test('an owner is told to close or transfer the store before deleting the account', async () => {
  const { owner } = await server.createStore();
  const page = await openProfile(owner, '/profile/delete');

  await waitForText(page, 'Close it or transfer it');

  expect(await page.getByRole('button', { name: 'Delete my account' }).isDisabled()).toBe(true);
});

test('an edited name shows on Profile', async () => {
  const page = await openProfile(await server.createUser());

  await clickButton(page, 'Name and governorate');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zahraa Karim');
  await clickButton(page, 'Save');

  await page.waitForURL('/profile');
  await waitForText(page, 'Zahraa Karim');
});

test('leaving an edited form asks first', async () => {
  const page = await openProfile(await server.createUser(), '/profile/edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Zahraa Karim');

  await clickButton(page, 'Back');
  await clickButton(page.getByRole('dialog'), 'Discard');

  await page.waitForURL('/profile');
});

test('an address is added with a suggested district', async () => {
  const page = await openProfile(await server.createUser(), '/profile/addresses');

  await clickButton(page, 'Add an address');
  await page.getByLabel('City or district').fill('zub');
  await clickButton(page, 'Zubair');
  await page.getByLabel('Address details').fill('Near the old market');
  await clickButton(page, 'Save');

  await waitForText(page, 'Basra · Al-Zubair');
});

test('an address is deleted after confirmation', async () => {
  const user = await server.createUser();
  await user.post('/me/addresses', TEST_ADDRESS);
  const page = await openProfile(user, '/profile/addresses');

  await clickButton(page, 'Delete address');
  await clickButton(page.getByRole('dialog'), 'Delete');

  await waitForText(page, 'No saved addresses');
});

test("a missing address's form leads to the address list", async () => {
  const page = await openProfile(await server.createUser(), `/profile/address/${randomUUID()}`);

  await clickButton(page, 'My addresses');

  await page.waitForURL('/profile/addresses');
});

test('the language and the theme survive a reload', async () => {
  const page = await openPage({ path: '/profile' });
  await page.getByText('English').click();
  await page.getByText('Light').click();

  await page.reload();

  await waitForText(page, 'Language and theme');
  expect(await page.evaluate(() => getComputedStyle(document.documentElement).colorScheme)).toBe('light');
});

test('a notification choice is saved to the account', async () => {
  const user = await server.createUser();
  const page = await openProfile(user, '/profile/notifications');

  await page.getByRole('switch', { name: 'Chat messages' }).click();

  await expect.poll(() => user.get('/me')).toMatchObject({ pushChat: false, pushOrders: true });
});

test("the data download holds the user's address", async () => {
  const user = await server.createUser();
  await user.post('/me/addresses', TEST_ADDRESS);
  const page = await openProfile(user);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download my data'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain(TEST_ADDRESS.details);
});

test('signing out everywhere ends the other sign-ins', async () => {
  const user = await server.createUser();
  const page = await openProfile(user);

  await clickButton(page, 'Sign out everywhere');
  await clickButton(page.getByRole('dialog'), 'Sign out everywhere');

  await waitForText(page, 'Browse as a guest');
  expect((await user.request('GET', '/me')).status).toBe(401);
});

test('accepting an invitation adds the store to Profile', async () => {
  const [store, user] = await Promise.all([server.createStore(), server.createUser()]);
  const perms = { orders: true, products: false, chat: false, reports: false };
  await store.owner.post(`/stores/${store.id}/staff`, { phone: user.phone, perms });
  const page = await openProfile(user);

  await clickButton(page, 'Accept');

  await waitForText(page, 'Store dashboard · Staff');
});
