import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../server/test/support/factories';
import { getButton } from './support/ordering-page';
import { waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const admin = await server.createAdmin();

async function submitApplication(page, storeName) {
  const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'ivory' } })
    .jpeg()
    .toBuffer();
  await page.getByRole('textbox', { name: 'اسم المتجر' }).fill(storeName);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, /أضف صورة/).click(),
  ]);
  await chooser.setFiles({ name: 'licence.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('img', { name: 'صورة الإجازة التجارية' }).waitFor();
  await page.getByRole('textbox', { name: 'أجرة التوصيل' }).fill('١٠٬٠٠٠');
  await getButton(page, 'إرسال الطلب').click();
}

async function approveWithBadge(page, storeName) {
  await page.getByRole('row', { name: storeName }).click();
  await page.locator('img[alt="Trade licence"]').waitFor();
  await getButton(page, 'Approve').click();
  await page.getByRole('checkbox', { name: 'verified badge' }).click();
  await getButton(page.getByRole('dialog'), 'Approve').click();
}

async function addFirstProduct(page, title) {
  await getButton(page, /أضف منتجاتك/).click();
  await getButton(page, 'إضافة منتج').click();
  const fields = { 'اسم المنتج': title, القدرة: '585', السعر: '150000', المخزون: '40' };
  for (const [name, text] of Object.entries(fields))
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  await getButton(page, 'حفظ').click();
}

test('a new store goes from application through approval to its first listed product', async () => {
  const adminPage = await openPage({
    user: admin,
    path: '/admin/applications',
    language: 'en',
    viewport: 'wide',
  });
  const ownerPage = await openPage({ user: await server.createUser(), path: '/profile' });
  await waitForText(adminPage, 'No application is waiting');

  await getButton(ownerPage, /افتح متجراً/).click();
  await submitApplication(ownerPage, 'نور دجلة');
  await waitForText(ownerPage, 'طلبك قيد المراجعة');
  await approveWithBadge(adminPage, 'نور دجلة');
  await waitForText(ownerPage, 'متجرك مفتوح');
  await addFirstProduct(ownerPage, 'لوح جينكو');
  await waitForText(ownerPage, 'جهّز متجرك: 1 من 5');

  expect((await server.guest.get('/products?governorate=basra')).items).toMatchObject([
    { title: 'لوح جينكو', store: { name: 'نور دجلة', verified: true }, delivery: { feeIqd: 10_000 } },
  ]);
  expect([...ownerPage.consoleErrors, ...adminPage.consoleErrors]).toEqual([]);
});

test('a rejected applicant reads the reason, corrects the application and resubmits it', async () => {
  const owner = await server.createUser();
  const licencePhotoUrl = await uploadPhoto(owner, 'licence');
  const store = await server.createStore({
    owner,
    licencePhotoUrl,
    status: 'rejected',
    statusReason: 'The name differs',
  });
  const page = await openPage({ user: owner, path: '/open-store', language: 'en' });

  await waitForText(page, 'The name differs');
  await page.getByRole('textbox', { name: 'Store name' }).fill('Basra Solar');
  await getButton(page, 'Send it again').click();
  await waitForText(page, 'Your application is under review');

  expect(await owner.get(`/stores/${store.id}`)).toMatchObject({
    name: 'Basra Solar',
    status: 'pending',
    licencePhotoUrl,
  });
});
