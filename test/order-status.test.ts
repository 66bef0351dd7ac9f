import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { readPdfText } from '../server/test/reports/report-fixtures';
import { createCheckoutBody, sendCheckout } from '../server/test/support/factories';
import { downloadByClick, getButton, getGroup, waitForStatus, waitForTotal } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();

async function openLivePage(user, path, order) {
  const page = await openPage({ user, path, language: 'en' });
  await waitForText(page, `Order ${order.number}`);
  await waitForSocketCount(server, user, 1);
  return page;
}

function openBuyerOrder({ buyer, order }) {
  return openLivePage(buyer, `/orders/${order.id}`, order);
}

function openStoreOrders({ store, order }) {
  return openLivePage(store.owner, `/dashboard/${store.id}/orders`, order);
}

test('acceptance 5: confirmation push', async () => {
  const created = await server.createOrder();
  const buyerPage = await openBuyerOrder(created);
  const storePage = await openStoreOrders(created);

  await getButton(storePage, 'Confirm order').click();

  await waitForText(buyerPage.getByRole('alert'), 'is confirmed');
  await waitForStatus(buyerPage, 'Confirmed');
  expect([...buyerPage.consoleErrors, ...storePage.consoleErrors]).toEqual([]);
});

test('acceptance 6: cancel window', async () => {
  const confirmed = await server.createOrder({ status: 'confirmed' });
  const { order, product } = await server.createOrder({ buyer: confirmed.buyer, qty: 4 });
  const page = await openBuyerOrder(confirmed);
  await getButton(page, 'Chat with the store').waitFor();
  expect(await getButton(page, 'Cancel order').count()).toBe(0);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();
  await waitForStatus(page, 'Cancelled');
  expect(await server.getStock(product)).toBe(100);
});

test('a buyer who is offline while the store ships sees Shipped on reconnecting', async () => {
  const { order, store, buyer } = await server.createOrder({ status: 'confirmed' });
  const page = await openBuyerOrder({ order, buyer });
  await page.setOffline(true);
  await page.cutSocket();
  await waitForText(page, 'Not live');

  await store.owner.post(`/orders/${order.id}/status`, { status: 'shipped' });
  page.restoreSocket();
  await page.setOffline(false);

  await waitForStatus(page, 'Shipped');
  await waitForText(page, 'Live', { exact: true });
});

test('a move whose event is lost on an open socket appears at the next poll', async () => {
  const { order, buyer } = await server.createOrder();
  const page = await openLivePage(buyer, '/orders', order);
  await page.clock.install();
  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await waitForStatus(page, 'Pending');

  const history = [...order.history, { ...order.history[0], status: 'confirmed' }];
  await server.database
    .updateTable('orders')
    .set({ status: 'confirmed', history: JSON.stringify(history) })
    .where('id', '=', order.id)
    .execute();

  // The poll timer starts only after the first response, so the clock advances in steps.
  async function advanceClockAndReadStatus() {
    await page.clock.fastForward(5000);
    return page.locator('[aria-current="step"]').innerText();
  }
  await expect.poll(advanceClockAndReadStatus, { interval: 500 }).toContain('Confirmed');
  expect(await getButton(page, 'Cancel order').count()).toBe(0);
});

test('a socket event moves the timeline while its refetch is failing', async () => {
  const { order, store, buyer } = await server.createOrder();
  const page = await openBuyerOrder({ order, buyer });
  await page.route(`**/api/orders/${order.id}`, (route) => route.abort());
  await store.owner.post(`/orders/${order.id}/status`, { status: 'confirmed' });
  await waitForStatus(page, 'Confirmed');
  expect(page.consoleErrors).toEqual([]);
});

test('confirming a cancelled order from a stale screen is refused and refreshes the screen', async () => {
  const { order, store, buyer } = await server.createOrder();
  const page = await openStoreOrders({ order, store });
  await page.cutSocket();
  await buyer.post(`/orders/${order.id}/status`, { status: 'cancelled' });

  const [response] = await Promise.all([
    page.waitForResponse(/\/status$/),
    getButton(page, 'Confirm order').click(),
  ]);

  expect((await response.json()).error.code).toBe('invalid_move');
  await waitForText(page, 'The status has just changed');
  await getButton(page, 'Cancelled 1').waitFor();
});

test("the buyer sees the store's reason for a rejection", async () => {
  const created = await server.createOrder();
  const storePage = await openStoreOrders(created);
  await getButton(storePage, 'Reject').click();
  await storePage.getByRole('radio', { name: 'We cannot reach this address' }).click();
  await getButton(storePage, 'Reject order').click();
  await getButton(storePage, 'Rejected 1').waitFor();

  const buyerPage = await openBuyerOrder(created);
  await waitForText(buyerPage, 'We cannot reach this address');
  expect(await getGroup(buyerPage, 'Cash to have ready').count()).toBe(0);
});

test('closing the rejection dialog asks before it discards a typed reason', async () => {
  const page = await openStoreOrders(await server.createOrder());
  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Another reason' }).click();
  await page.getByLabel('Write the reason').fill('The road is closed');

  await getButton(page, 'Close').click();

  await waitForText(page, 'What you typed has not been saved.');
  expect(await page.getByLabel('Write the reason').inputValue()).toBe('The road is closed');
});

test("an English reader sees a suspension's reason in English", async () => {
  const created = await server.createOrder();
  const admin = await server.createAdmin();
  await admin.patch(`/admin/stores/${created.store.id}`, { status: 'suspended', reason: 'شكاوى متكررة' });

  await waitForText(await openBuyerOrder(created), 'The store is not taking orders for now');
});

test('marking an order undelivered names who did it and restores the stock', async () => {
  const { order, store, product } = await server.createOrder({ status: 'shipped', qty: 3 });
  const page = await openStoreOrders({ order, store });
  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await getButton(page, 'Not delivered').click();
  await page.getByRole('radio', { name: 'Refused at the door' }).click();
  await getButton(page, 'End the order').click();

  await waitForText(page.getByRole('listitem').filter({ hasText: 'Undelivered' }), store.owner.name);
  expect(await server.getStock(product)).toBe(100);
});

test('the store finds an ended order by a phone typed in Arabic-Indic digits', async () => {
  const { order, store } = await server.createOrder();
  const { order: endedOrder } = await server.createOrder({
    store,
    phone: '+9647801234567',
    status: 'delivered',
  });
  const page = await openStoreOrders({ order, store });

  await page.getByLabel('Order number or phone').fill('٠٧٨٠ ١٢٣ ٤٥٦٧');

  await getButton(page, 'All 1').waitFor();
  await getGroup(page, `Order ${endedOrder.number}`).waitFor();
  expect(await getGroup(page, `Order ${order.number}`).count()).toBe(0);
});

test("the store's actions are disabled offline, with the reason", async () => {
  const page = await openStoreOrders(await server.createOrder());
  await page.setOffline(true);
  await waitForText(page, 'Order actions need a connection');
  expect(await getButton(page, 'Confirm order').isDisabled()).toBe(true);
});

test('the delivery slip downloads with the cash to collect', async () => {
  const { order, store } = await server.createOrder({ qty: 8 });
  const page = await openLivePage(store.owner, `/dashboard/${store.id}/orders/${order.id}`, order);
  const download = await downloadByClick(page, 'Delivery slip (PDF)');
  expect(await readPdfText(await readFile(await download.path()))).toContain('1,210,000');
});

test("ordering again fills the cart at today's price", async () => {
  const { order, store, product, buyer } = await server.createOrder({ status: 'delivered', qty: 2 });
  await store.owner.patch(`/stores/${store.id}/products/${product.id}`, { priceIqd: 160_000 });
  const page = await openBuyerOrder({ order, buyer });

  await getButton(page, 'Order again').click();

  await waitForText(page, 'The price rose from 150,000 IQD to 160,000 IQD');
  await waitForTotal(page, '330,000');
  expect(page.consoleErrors).toEqual([]);
});

test('an order card shows the line with the highest total', async () => {
  const store = await server.createStore();
  const buyer = await server.createUser();
  const lines = [
    [await server.createProduct(store, { title: 'Connector', priceIqd: 12_000 }), 1],
    [await server.createProduct(store, { title: 'Panel', priceIqd: 150_000 }), 8],
    [await server.createProduct(store, { title: 'Inverter', priceIqd: 850_000 }), 1],
  ];
  await sendCheckout(buyer, await createCheckoutBody(buyer, lines));

  const page = await openPage({ user: buyer, path: '/orders', language: 'en' });

  expect(await page.getByRole('button', { name: /^Order \d/ }).innerText()).toMatch(/Panel\s+Quantity 8/);
});
