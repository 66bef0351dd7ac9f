import { expect, test } from 'vitest';
import { buildBattery, buildInverter, buildPanel, replaceMarket } from '../server/test/planner/kit-fixtures';
import { getVisibleText, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
await replaceMarket(server, [{ products: [buildPanel(), buildBattery(), buildInverter()] }]);

function openPlanner(options = {}) {
  return openPage({ path: '/planner', language: 'en', governorate: 'baghdad', ...options });
}

test('a guest turns amperes into a kit in the cart', async () => {
  const page = await openPlanner({ governorate: null });
  await page.getByText('Baghdad').click();
  await page.getByRole('textbox', { name: 'Day load' }).fill('٥');
  await page.getByRole('textbox', { name: 'Night load' }).fill('٣');

  await page.getByRole('button', { name: 'Add the kit to the cart' }).click();

  await page.waitForURL('/cart');
  const quantities = page.getByRole('textbox', { name: 'Quantity' });
  await expect
    .poll(() => quantities.evaluateAll((inputs) => inputs.map(({ value }) => value)))
    .toEqual(['6', '2', '1']);
  // 6 × 150,000 + 2 × 1,000,000 + 800,000 + 10,000 delivery.
  await waitForText(page, '3,710,000');
});

test('the planner says so when no kit fits', async () => {
  const page = await openPlanner();
  await page.getByRole('textbox', { name: 'Day load' }).fill('40');
  await waitForText(page, 'No kit fits yet');
  expect(await page.getByRole('button', { name: 'Add the kit to the cart' }).count()).toBe(0);
});

test('sizing for winter removes the December shortfall', async () => {
  const page = await openPlanner();
  await waitForText(page, /In December the panels cover about .50%/);
  await page.getByRole('button', { name: 'Size for winter' }).click();
  await expect.poll(() => getVisibleText(page, 'Enough in every month').count()).toBe(1);
});

test("an appliance list's inverter size links to inverters of at least that power", async () => {
  const page = await openPlanner();
  await page.getByRole('radio', { name: 'Appliances' }).click();
  await page.getByText('Water heater').click();

  await page.getByRole('button', { name: '2.5 kW Inverter' }).click();

  await page.waitForURL('/products?*');
  const filters = Object.fromEntries(new URL(page.url()).searchParams);
  expect(filters).toMatchObject({ category: 'inverter', minWatts: '2500', governorate: 'baghdad' });
});
