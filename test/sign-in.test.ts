import { expect, test } from 'vitest';
import { createPhone } from '../server/test/support/factories';
import { findAxeViolations, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();

function toArabicIndicDigits(text) {
  return text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
}

async function requestCodeInArabic(page, typedPhone) {
  await page.getByLabel('رقم الهاتف').fill(typedPhone);
  await page.getByRole('button', { name: 'أرسل الرمز' }).click();
  const codeInput = page.getByLabel('رمز التحقق');
  await codeInput.waitFor();
  return codeInput;
}

test('acceptance 1: new sign-in', async () => {
  const phone = createPhone();
  const page = await openPage({ firstVisit: true });

  const codeInput = await requestCodeInArabic(page, phone);
  await codeInput.fill(server.getSignInCode(phone));
  await page.getByLabel('الاسم').fill('أم حسين');
  await page.getByRole('combobox', { name: 'المحافظة' }).click();
  await page.getByRole('option', { name: 'البصرة' }).click();
  await page.getByRole('button', { name: 'ابدأ التسوّق' }).click();

  await page.waitForURL('/');
  await waitForText(page, 'التوصيل إلى البصرة');
  await page.getByRole('button', { name: 'السلة', exact: true }).click();
  await waitForText(page, 'فارغة');
  expect(page.consoleErrors).toEqual([]);
});

test('the phone and the code are accepted in Arabic-Indic digits', async () => {
  const user = await server.createUser();
  const page = await openPage({ path: '/profile/addresses' });

  const codeInput = await requestCodeInArabic(page, toArabicIndicDigits(user.phone.replace('+964', '0')));
  await codeInput.pressSequentially(toArabicIndicDigits(server.getSignInCode(user.phone)));

  await waitForText(page, 'لا توجد عناوين محفوظة');
});

test('code cells fill from the left in Arabic', async () => {
  const page = await openPage({ firstVisit: true });
  const codeInput = await requestCodeInArabic(page, createPhone());

  await codeInput.pressSequentially('12');

  const [first, second] = await Promise.all(
    ['1', '2'].map((digit) => page.getByText(digit, { exact: true }).boundingBox()),
  );
  expect(first.x).toBeLessThan(second.x);
  expect(second.x).toBeLessThan(page.viewportSize().width / 2);
});

test('a wrong code shows an inline error', async () => {
  const phone = createPhone();
  const page = await openPage({ firstVisit: true });
  const codeInput = await requestCodeInArabic(page, phone);

  await codeInput.fill(server.getSignInCode(phone) === '000000' ? '111111' : '000000');

  await waitForText(page, 'الرمز غير صحيح');
  expect(await findAxeViolations(page)).toEqual([]);
});

test('a code can be resent after 30 seconds', async () => {
  const phone = createPhone();
  const page = await openPage({ firstVisit: true });
  await requestCodeInArabic(page, phone);
  const resendButton = page.getByRole('button', { name: 'أعد إرسال الرمز' });
  expect(await resendButton.count()).toBe(0);

  await server.database.deleteFrom('signInCodes').execute();
  await page.clock.setSystemTime(Date.now() + 30_000);
  await resendButton.click();

  await expect.poll(() => server.sms.messages.filter(({ to }) => to === phone)).toHaveLength(2);
});

test('Retry after a lost reply leads to the code that was already sent', async () => {
  const phone = createPhone();
  const page = await openPage({ path: '/sign-in', language: 'en' });
  await page.route('**/api/auth/otp', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await page.getByLabel('Phone number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Verification code').fill(server.getSignInCode(phone));

  await waitForText(page, 'Welcome to Nahar');
});

test.each([
  { language: 'ar', deviceLocale: 'en-US', direction: 'rtl' },
  { language: 'en', deviceLocale: 'ar-IQ', direction: 'ltr' },
])('every frame in $language on a $deviceLocale device is $direction', async ({ direction, ...options }) => {
  const page = await openPage({ path: '/sign-in', ...options });
  await page.addInitScript(() => {
    window.renderedDirections = new Set();
    new MutationObserver(() => {
      if (document.getElementById('root')?.innerText) window.renderedDirections.add(document.dir);
    }).observe(document, { subtree: true, childList: true, attributeFilter: ['dir'] });
  });

  await page.reload();
  await page.getByRole('textbox').waitFor();

  expect(await page.evaluate(() => [...window.renderedDirections])).toEqual([direction]);
});

test('an English device is offered English, which applies without losing the typed number', async () => {
  const page = await openPage({ firstVisit: true, deviceLocale: 'en-US' });
  await page.getByLabel('رقم الهاتف').fill('07701234567');

  await page.getByRole('button', { name: 'Continue in English' }).click();

  expect(await page.getByLabel('Phone number').inputValue()).toBe('07701234567');
  expect(await page.evaluate(() => document.dir)).toBe('ltr');
});

test('a guest is not asked to sign in on the next visit', async () => {
  const page = await openPage({ firstVisit: true });
  await page.getByRole('button', { name: 'تصفّح كزائر' }).click();
  await waitForText(page, 'الأقسام');

  await page.reload();

  await waitForText(page, 'الأقسام');
});
