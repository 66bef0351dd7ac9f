import { afterEach, expect, test, vi } from 'vitest';
import { getVisibleText, waitForText } from './support/page-checks';
import { submitSignInForm } from './support/sign-in';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();
const store = await server.createStore();
const product = await server.createProduct(store, { title: 'Jinko panel' });

afterEach(() => vi.useRealTimers());

/** Moves the server's clock past the lifetime of every access token. The browser's clock is unaffected. */
function expireAccessTokens() {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 16 * 60_000, shouldAdvanceTime: true });
}

async function openPageWithCart(user = undefined) {
  const page = await openPage({ user, language: 'en', viewport: 'wide', path: `/products/${product.id}` });
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await getVisibleText(page, 'Profile', { exact: true }).click();
  return page;
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signInFromProfile(page, user) {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await submitSignInForm(page, server, user.phone);
}

function openCart(page) {
  return page.getByRole('button', { name: /^Cart/ }).click();
}

test('five requests that meet an expired token share one refresh and all succeed', async () => {
  const user = await server.createUser();
  const page = await openPage({ user, viewport: 'wide', language: 'en', path: '/profile' });
  await waitForSocketCount(server, user, 1);
  await page.getByText('My addresses').click();
  await waitForText(page, 'No saved addresses');
  await expect.poll(() => page.pendingRequests.size).toBe(0);
  const responses = [];
  page.on('response', (response) => responses.push(response));
  const getUrls = (status) =>
    responses.filter((response) => response.status() === status).map((response) => response.url());

  expireAccessTokens();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect.poll(() => getUrls(401).length).toBeGreaterThanOrEqual(5);
  await expect.poll(() => getUrls(200)).toEqual(expect.arrayContaining(getUrls(401)));
  expect(getUrls(200).filter((url) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a socket that reconnects after its token expired uses a new token and catches up', async () => {
  const { order, buyer } = await server.createOrder({ store, product });
  const page = await openPage({ user: buyer, language: 'en', path: '/notifications' });
  await waitForText(page, 'No notifications yet');
  await waitForSocketCount(server, buyer, 1);

  await page.cutSocket();
  await waitForSocketCount(server, buyer, 0);
  await store.owner.post(`/orders/${order.id}/status`, { status: 'confirmed' });
  expireAccessTokens();
  page.restoreSocket();

  await waitForText(page, '1 unread');
  await waitForSocketCount(server, buyer, 1);
});

test('signing in as someone else shows no cart or order of the first account', async () => {
  const { order, buyer } = await server.createOrder({ store, product });
  const { order: otherOrder, buyer: otherBuyer } = await server.createOrder({ store, product });
  const page = await openPageWithCart(buyer);
  await getVisibleText(page, 'Orders', { exact: true }).click();
  await waitForText(page, `Order ${order.number}`);
  await page.goBack();

  await signOut(page);
  await submitSignInForm(page, server, otherBuyer.phone);

  await getVisibleText(page, 'Orders', { exact: true }).click();
  await waitForText(page, `Order ${otherOrder.number}`);
  expect(await page.getByText(`Order ${order.number}`).count()).toBe(0);
  await openCart(page);
  await waitForText(page, 'empty');
  await waitForSocketCount(server, buyer, 0);
});

test("a guest's cart survives sign-in", async () => {
  const page = await openPageWithCart();

  await signInFromProfile(page, await server.createUser());

  await page.waitForURL('/profile');
  await openCart(page);
  await waitForText(page, product.title);
});

test('an expired sign-in keeps the cart for the same user', async () => {
  const user = await server.createUser();
  const page = await openPageWithCart(user);

  await user.post('/auth/sign-out-everywhere');
  await signInFromProfile(page, user);

  await openCart(page);
  await waitForText(page, product.title);
});

test('an expired sign-in does not pass the cart to another user', async () => {
  const user = await server.createUser();
  const page = await openPageWithCart(user);

  await user.post('/auth/sign-out-everywhere');
  await signInFromProfile(page, await server.createUser());

  await openCart(page);
  await waitForText(page, 'empty');
});

test('signing out offline revokes the refresh token once the connection returns', async () => {
  const page = await openPage({ user: await server.createUser(), language: 'en', path: '/profile' });
  await waitForText(page, 'Open a store');

  await page.setOffline(true);
  await signOut(page);
  await page.waitForURL('/sign-in');
  await page.setOffline(false);

  await expect.poll(() => page.context().cookies()).toEqual([]);
});

test('signing out in one tab signs out the others', async () => {
  const page = await openPageWithCart(await server.createUser());
  const otherTab = await page.context().newPage();
  await otherTab.goto('/cart');
  await waitForText(otherTab, product.title);

  await signOut(page);

  await waitForText(otherTab, 'empty');
});
