import { expect, test } from 'vitest';
import { getButton } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();

function openDashboard(user, store, subpath = '') {
  return openPage({ user, path: `/dashboard/${store.id}${subpath}`, language: 'en' });
}

async function expectTabs(page, expectedLabels) {
  const tabs = page.getByRole('tab');
  await tabs.first().waitFor();
  await expect
    .poll(() => tabs.allInnerTexts())
    .toEqual(expectedLabels.map((label) => expect.stringContaining(label)));
}

test('acceptance 9: staff permissions', async () => {
  const store = await server.createStore();
  const page = await openPage({ user: await server.createStaff(store, ['orders']), path: '/profile' });
  await page.getByRole('button', { name: store.name }).click();
  await getButton(page, 'قائمة المتجر').waitFor();

  await expectTabs(page, ['الطلبات']);
  expect(await getButton(page, 'إعدادات المتجر').count()).toBe(0);
});

test('a link to a forbidden screen opens the first permitted tab', async () => {
  const store = await server.createStore();
  const page = await openDashboard(
    await server.createStaff(store, ['products']),
    store,
    '/settings/transfer',
  );

  await page.getByRole('heading', { name: 'Products', exact: true }).waitFor();
  await expectTabs(page, ['Products']);
});

test('the owner invites a number and sees the acceptance live', async () => {
  const store = await server.createStore();
  const user = await server.createUser({ name: 'Sajjad', phone: '+9647801234567' });
  const page = await openDashboard(store.owner, store, '/staff');

  await getButton(page, 'Invite a staff member').click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('٠٧٨٠١٢٣٤٥٦٧');
  await page.getByRole('checkbox', { name: /^Chats/ }).click();
  await getButton(page, 'Send the invitation').click();
  await waitForText(page, 'Invited', { exact: true });
  const member = await user.post(`/stores/${store.id}/staff/accept`);

  await waitForText(page, 'Sajjad');
  expect(member.perms).toEqual({ orders: true, products: false, chat: true, reports: false });
});

test('a staff member confirms leaving the store in a single dialog', async () => {
  const store = await server.createStore();
  const staff = await server.createStaff(store, ['orders']);
  const page = await openDashboard(staff, store);

  await getButton(page, 'Store menu').click();
  await getButton(page, 'Leave this store').click();
  await waitForText(page, 'You will lose access');
  expect(await page.locator('[aria-modal]').count()).toBe(1);
  await getButton(page, 'Leave this store').click();
  await page.waitForURL('**/profile');

  expect((await staff.get('/me/stores')).items).toEqual([]);
});

test("an open dashboard follows the owner's change of permissions and removal", async () => {
  const store = await server.createStore();
  const staff = await server.createStaff(store, ['orders'], { name: 'Zainab' });
  const staffPage = await openDashboard(staff, store);
  const ownerPage = await openDashboard(store.owner, store, '/staff');
  await expectTabs(staffPage, ['Orders']);
  await waitForSocketCount(server, staff, 1);

  await getButton(ownerPage, 'Permissions of Zainab').click();
  for (const name of [/^Orders/, /^Products/]) await ownerPage.getByRole('checkbox', { name }).click();
  await getButton(ownerPage, 'Save').click();
  await expectTabs(staffPage, ['Products']);

  await getButton(ownerPage, 'Remove Zainab').click();
  await getButton(ownerPage, 'Remove').click();
  await waitForText(staffPage, 'You have no access to this store');
  expect(staffPage.consoleErrors).toEqual([]);
});
