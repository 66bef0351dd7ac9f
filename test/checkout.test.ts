import { describe, expect, test } from 'vitest';
import { createPhone } from '../server/test/support/factories';
import {
  addProductToCart,
  createReturningBuyer,
  getButton,
  getGroup,
  openCart,
  openCheckout,
  waitForStatus,
  waitForTotal,
} from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { submitSignInForm } from './support/sign-in';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

async function listOrders(buyer) {
  return (await buyer.get('/orders')).items;
}

/** Opens a returning buyer's checkout of one panel: 150,000 plus 10,000 for delivery. */
async function openPanelCheckout() {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  const buyer = await createReturningBuyer(server);
  const page = await openCart(openPage, buyer, [product]);
  await openCheckout(page);
  return { page, store, product, buyer };
}

async function openTwoStoreCheckout(secondStoreFields) {
  const stores = [
    await server.createStore({ name: 'Shams' }),
    await server.createStore({ name: 'Noor', ...secondStoreFields }),
  ];
  const products = await Promise.all(stores.map((store) => server.createProduct(store)));
  const buyer = await createReturningBuyer(server);
  const page = await openCart(openPage, buyer, products);
  await openCheckout(page);
  return { page, stores, buyer };
}

test('acceptance 3: offer price', async () => {
  const product = await server.createProduct(await server.createStore(), {
    priceIqd: 500_000,
    offerPriceIqd: 450_000,
  });
  const buyer = await createReturningBuyer(server);
  const page = await openCart(openPage, buyer, [product]);
  await page.getByRole('button', { name: 'Increase' }).click();

  await openCheckout(page);
  await waitForTotal(page, '910,000');
  await waitForText(page, 'Cash on delivery');
  await getButton(page, 'Place order').click();

  await waitForStatus(page, 'Pending');
  expect(await listOrders(buyer)).toMatchObject([{ totalIqd: 910_000, paymentMethod: 'cod' }]);
  expect(page.consoleErrors).toEqual([]);
});

test('acceptance 4: order split', async () => {
  const { page, buyer } = await openTwoStoreCheckout({});
  await getButton(page, 'Place 2 orders').click();
  await waitForText(page, 'Your orders are placed');

  const orders = await listOrders(buyer);
  expect(orders.map((order) => order.store.name).sort()).toEqual(['Noor', 'Shams']);
  for (const order of orders) await waitForText(getGroup(page, `Order ${order.number}`), 'Pending');
  await page.getByRole('button', { name: `Order ${orders[0].number}` }).click();
  await page.waitForURL(`/orders/${orders[0].id}`);
});

test('a store that does not serve the address stays in the cart while the rest is ordered', async () => {
  const { page, stores, buyer } = await openTwoStoreCheckout({ governorates: ['erbil'] });
  await waitForText(getGroup(page, 'Noor'), 'This store does not deliver to your governorate');
  await getButton(page, 'Place order').click();
  await waitForStatus(page, 'Pending');

  expect(await listOrders(buyer)).toMatchObject([{ storeId: stores[0].id }]);
  await page.goto('/cart');
  await getGroup(page, 'Noor').waitFor();
  expect(await getGroup(page, 'Shams').count()).toBe(0);
});

test('a price and a fee that rise during checkout place nothing until the buyer accepts them', async () => {
  const { page, store, product, buyer } = await openPanelCheckout();
  await store.owner.patch(`/stores/${store.id}/products/${product.id}`, { priceIqd: 175_000 });
  await store.owner.patch(`/stores/${store.id}`, { deliveryFeeIqd: 15_000 });

  await getButton(page, 'Place order').click();
  await waitForText(page, 'The price rose from 150,000 IQD to 175,000 IQD');
  await waitForText(page, 'The delivery fee changed from 10,000 IQD to 15,000 IQD');
  expect(await listOrders(buyer)).toEqual([]);

  await getButton(page, 'Place order').click();
  await waitForStatus(page, 'Pending');
  expect(await listOrders(buyer)).toMatchObject([{ totalIqd: 190_000 }]);
});

test('the typed note survives a refusal and a reload', async () => {
  const { page, store, product } = await openPanelCheckout();
  await getButton(page, 'Add a delivery note').click();
  await page.getByRole('textbox', { name: 'Delivery note' }).fill('Call first');
  await server.createOrder({ store, product, qty: 100 });

  await getButton(page, 'Place order').click();
  await waitForText(page, 'This product has sold out');
  await page.reload();
  expect(await page.getByRole('textbox', { name: 'Delivery note' }).inputValue()).toBe('Call first');
});

test('a new address is saved for the next order', async () => {
  const { page, buyer } = await openPanelCheckout();
  await getButton(page, 'Change the address or phone').click();
  await page.getByRole('radio', { name: 'A new address' }).click();
  await getButton(page, 'Al-Faw').click();
  await page.getByRole('textbox', { name: 'Address details' }).fill('By the harbour');
  await getButton(page, 'Place order').click();

  const listCities = async () => (await buyer.get('/me/addresses')).items.map((address) => address.city);
  await expect.poll(listCities).toContain('Al-Faw');
});

describe('the governorate', () => {
  async function selectGovernorate(page, label, governorateName) {
    await page.getByRole('combobox', { name: label }).click();
    await page.getByRole('option', { name: governorateName }).click();
  }

  test('of the cart overrides a saved address elsewhere', async () => {
    const product = await server.createProduct(await server.createStore());
    const page = await openCart(openPage, await createReturningBuyer(server), [product]);
    await selectGovernorate(page, 'Deliver to', 'Baghdad');

    await openCheckout(page);

    expect(await page.getByRole('combobox', { name: 'Governorate' }).innerText()).toContain('Baghdad');
  });

  test('of a guest carries through sign-up to the checkout', async () => {
    const product = await server.createProduct(await server.createStore());
    const page = await openPage({ path: `/products/${product.id}`, language: 'en', governorate: 'basra' });
    await addProductToCart(page);
    await getButton(page, 'Checkout').click();

    await submitSignInForm(page, server, createPhone());
    await page.getByLabel('Name').fill('Zainab');
    await getButton(page, 'Continue').click();

    await waitForText(page, 'Delivery address');
    expect(await page.getByRole('combobox', { name: 'Governorate' }).innerText()).toContain('Basra');
  });

  test('of the checkout applies to the cart', async () => {
    const { page } = await openPanelCheckout();
    await getButton(page, 'Change the address or phone').click();
    await page.getByRole('radio', { name: 'A new address' }).click();
    await selectGovernorate(page, 'Governorate', 'Baghdad');

    await getButton(page, 'Back').click();

    expect(await page.getByRole('combobox', { name: 'Deliver to' }).innerText()).toContain('Baghdad');
  });
});

describe('a checkout whose reply is dropped', () => {
  const LOOKUP_URL = '**/api/orders/checkout?*';

  /** The server places the order, but neither its reply nor a lookup reaches the app. */
  async function sendUnansweredCheckout() {
    const checkout = await openPanelCheckout();
    const { page } = checkout;
    await page.route(LOOKUP_URL, (route) => route.abort());
    await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await getButton(page, 'Place order').click();
    await waitForText(page, 'No answer arrived for your order');
    return checkout;
  }

  async function expectOneOrder({ page, buyer, product }) {
    await waitForStatus(page, 'Pending');
    expect(await listOrders(buyer)).toMatchObject([{ totalIqd: 160_000 }]);
    expect(await server.getStock(product)).toBe(99);
  }

  test('gives one order when retried', async () => {
    const checkout = await sendUnansweredCheckout();
    await getButton(checkout.page, 'Retry').click();
    await expectOneOrder(checkout);
  });

  test('gives one order when retried after a reload', async () => {
    const checkout = await sendUnansweredCheckout();
    await checkout.page.reload();
    await getButton(checkout.page, 'Retry').click();
    await expectOneOrder(checkout);
  });

  test('opens its order by itself once the server can be reached', async () => {
    const checkout = await sendUnansweredCheckout();
    await checkout.page.unroute(LOOKUP_URL);
    await checkout.page.reload();
    await expectOneOrder(checkout);
  });

  test('gives one order when the cart is edited before the retry', async () => {
    const checkout = await sendUnansweredCheckout();
    const { page } = checkout;
    await getButton(page, 'Back').click();
    await page.getByRole('button', { name: 'Increase' }).click();
    await getButton(page, 'Checkout').click();
    await page.unroute(LOOKUP_URL);
    await getButton(page, 'Retry').click();
    await expectOneOrder(checkout);
  });
});

test('a checkout that never reached the server is not sent again without the buyer', async () => {
  const { page, buyer } = await openPanelCheckout();
  await page.route('**/api/orders', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Place order').click();
  await waitForText(page, 'No answer arrived for your order');

  await Promise.all([page.waitForResponse(/\/orders\/checkout/), page.reload()]);
  await page.getByRole('button', { name: 'Retry', disabled: false }).waitFor();
  expect(await listOrders(buyer)).toEqual([]);
});
