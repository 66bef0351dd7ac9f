import { expect, test } from 'vitest';
import { getButton } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const admin = await server.createAdmin();

function openSection(section, viewport) {
  return openPage({ user: admin, path: `/admin/${section}`, language: 'en', viewport });
}

async function confirmDecision(page, label, reason = undefined) {
  const dialog = page.getByRole('dialog');
  await getButton(page, label).click();
  if (reason) await dialog.getByRole('radio', { name: reason }).click();
  await getButton(dialog, label).click();
  await dialog.waitFor({ state: 'detached' });
}

test("a suspension appears in the store's log with its admin and reason", async () => {
  await server.createStore({ name: 'Erbil Solar' });
  const page = await openSection('stores', 'wide');

  await page.getByRole('row', { name: 'Erbil Solar' }).click();
  await confirmDecision(page, 'Suspend', 'Repeated complaints');
  await getButton(page, 'Reinstate').waitFor();
  await getButton(page, /Store log/).click();

  const entryText = await page.getByRole('row', { name: 'Store suspended' }).innerText();
  expect(entryText).toContain('Repeated complaints from buyers');
  expect(entryText).toContain(admin.name);
});

test('the split view opens the oldest application, and the next one after a decision', async () => {
  await server.createStore({ name: 'First Solar', status: 'pending' });
  await server.createStore({ name: 'Second Solar', status: 'pending' });
  const page = await openSection('applications', 'wide');
  const pane = page.getByRole('region', { name: 'Store details' });

  await waitForText(pane, 'First Solar');
  await confirmDecision(page, 'Approve');

  await waitForText(pane, 'Second Solar');
  await page.getByRole('row', { name: 'First Solar' }).waitFor({ state: 'detached' });
});

test('an admin finds a false order by number, ends it and blocks its buyer', async () => {
  const { order, buyer } = await server.createOrder({ status: 'shipped' });
  const page = await openSection('orders', 'phone');

  await page.getByRole('textbox').fill(String(order.number));
  await page.getByRole('button', { name: `Order ${order.number}` }).click();
  await confirmDecision(page, 'End the order', 'The order is false');
  await confirmDecision(page, 'Block buyer', 'Places false orders');
  await waitForText(page, 'Blocked from ordering');

  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({
    status: 'undelivered',
    reason: 'The order is false',
  });
});

test('an admin hides a product and restores it', async () => {
  const product = await server.createProduct(await server.createStore());
  const getProductStatus = async () => (await server.guest.request('GET', `/products/${product.id}`)).status;
  const page = await openSection(`products?storeId=${product.storeId}`, 'wide');

  await confirmDecision(page, 'Hide', 'Counterfeit product');
  await waitForText(page, 'No product is listed');
  expect(await getProductStatus()).toBe(404);

  await page.getByText('Hidden', { exact: true }).click();
  await confirmDecision(page, 'Restore');
  expect(await getProductStatus()).toBe(200);
});
