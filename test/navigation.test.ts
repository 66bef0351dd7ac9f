import { expect, test } from 'vitest';
import { findAxeViolations, getVisibleText, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();

test('Back from a linked screen opens its tab', async () => {
  const page = await openPage({ path: '/profile/about', language: 'en' });

  await page.getByRole('button', { name: 'Back' }).click();

  await page.waitForURL('/profile');
  await expect.poll(() => page.title()).toBe('Profile · Nahar');
});

test('an unknown address leads to Home', async () => {
  const page = await openPage({ path: '/no/such/page', language: 'en' });

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await page.waitForURL('/');
});

test('a screen whose code failed to download loads on Retry', async () => {
  const page = await openPage({ path: '/orders', language: 'en' });
  await waitForText(page, 'Follow your orders here');
  await page.route(/\/screens[-.]/, (route) => route.abort(), { times: 1 });

  await page.getByText('Profile').click();
  await page.getByRole('button', { name: 'Retry' }).click();

  await waitForText(page, 'Language and theme');
});

test('a tab that was left is hidden from the keyboard and from screen readers', async () => {
  const page = await openPage({ path: '/profile', language: 'en' });
  await waitForText(page, 'Language and theme');

  await page.getByText('Orders', { exact: true }).click();

  await waitForText(page, 'Follow your orders here');
  expect(await getVisibleText(page, 'Language and theme').count()).toBe(0);
  expect(await findAxeViolations(page)).toEqual([]);
});

test('a control on a covered screen cannot take the focus', async () => {
  const page = await openPage({ language: 'en' });
  const cartButton = await page.getByRole('button', { name: 'Cart' }).elementHandle();
  await cartButton.click();
  await page.getByRole('heading', { name: 'Cart', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Back' }).focus();

  await cartButton.focus();

  expect(await page.evaluate(() => document.activeElement.ariaLabel)).toBe('Back');
});

test("the browser's Back retraces the tabs, also after a screen above them has closed", async () => {
  const page = await openPage({ path: '/cart', language: 'en' });
  await page.getByRole('button', { name: 'Back' }).click();
  for (const name of ['Learn', 'Home', 'Profile']) await page.getByRole('tab', { name }).click();
  await page.waitForURL('/profile');

  for (const expectedPath of ['/', '/learn']) {
    await page.goBack();
    await expect.poll(() => new URL(page.url()).pathname).toBe(expectedPath);
  }
});

test('a covered screen keeps no text selection', async () => {
  const page = await openPage({ language: 'en' });
  const countSelectedRanges = () => page.evaluate(() => getSelection().rangeCount);
  await page.getByRole('heading', { level: 1 }).click();
  expect(await countSelectedRanges()).toBe(1);

  await page.getByRole('button', { name: 'Cart' }).press('Enter');

  await expect.poll(countSelectedRanges).toBe(0);
});

test('a notification in the inbox opens its order and becomes read', async () => {
  const { order, buyer } = await server.createOrder({ status: 'confirmed' });
  const page = await openPage({ user: buyer, path: '/profile', language: 'en' });

  await page.getByRole('button', { name: /^Notifications.*1/ }).click();
  await page.getByRole('button', { name: /confirmed/i }).click();

  await page.waitForURL(`/orders/${order.id}`);
  await expect.poll(() => buyer.get('/notifications')).toMatchObject({ unreadCount: 0 });
});

test("the banner of a new order opens it in the store's dashboard", async () => {
  const store = await server.createStore();
  const page = await openPage({ user: store.owner, path: '/profile', language: 'en' });
  await waitForSocketCount(server, store.owner, 1);

  const { order } = await server.createOrder({ store });
  await page.getByText(/new order/i).click();

  await page.waitForURL(`/dashboard/${store.id}/orders/${order.id}`);
  await waitForText(page, order.address.details);
});
