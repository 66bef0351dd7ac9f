import { expect, test } from 'vitest';
import { getButton, openCart, waitForTotal } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { submitSignInForm } from './support/sign-in';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

/** Opens a guest's cart with five panels at 150,000, typed in Arabic-Indic digits. */
async function openGuestCart() {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  const page = await openCart(openPage, undefined, [product]);
  await page.getByRole('textbox', { name: 'Quantity of' }).fill('٥');
  await waitForTotal(page, '760,000');
  const updateProduct = (changes) => store.owner.patch(`/stores/${store.id}/products/${product.id}`, changes);
  return { page, updateProduct };
}

test('undo restores a removed line with its quantity', async () => {
  const { page } = await openGuestCart();
  await page.getByRole('button', { name: 'Remove' }).click();
  await waitForText(page, 'Your cart is empty');
  await getButton(page, 'Undo').click();
  expect(await page.getByRole('textbox', { name: 'Quantity of' }).inputValue()).toBe('5');
});

test('a reopened cart says on the line that its price and stock have changed', async () => {
  const { page, updateProduct } = await openGuestCart();
  await updateProduct({ priceIqd: 140_000, stockDelta: -97 });
  await page.reload();

  await waitForText(page, 'The price fell from 150,000 IQD to 140,000 IQD');
  await waitForText(page, 'Only 3 left in stock');
  expect(await getButton(page, 'Checkout').isDisabled()).toBe(true);
  await getButton(page, 'Change to 3').click();
  await waitForTotal(page, '430,000');
});

test('a product that is no longer sold blocks checkout', async () => {
  const { page, updateProduct } = await openGuestCart();
  await updateProduct({ active: false });
  await page.reload();
  await waitForText(page, 'This product is no longer sold');
  expect(await getButton(page, 'Checkout').isDisabled()).toBe(true);
});

test('checkout is disabled offline, with the reason', async () => {
  const { page } = await openGuestCart();
  await page.setOffline(true);
  await waitForText(page, 'Ordering needs a connection');
  expect(await getButton(page, 'Checkout').isDisabled()).toBe(true);
});

test('a guest who signs in at checkout keeps the cart', async () => {
  const { page } = await openGuestCart();
  await getButton(page, 'Checkout').click();
  await submitSignInForm(page, server, (await server.createUser()).phone);
  await getButton(page, 'Place order').waitFor();
  await waitForTotal(page, '760,000');
  expect(page.consoleErrors).toEqual([]);
});
