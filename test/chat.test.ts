import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createStoreChat,
  emitMessage,
  listMessages,
  runOnSocket,
  sendMessage,
} from '../server/test/support/chat';
import { findAxeViolations, waitForText } from './support/page-checks';
import { useBrowser } from './support/use-browser';
import { waitForSocketCount } from './support/wait-for-socket-count';

const { server, openPage } = await useBrowser();

function getButton(page, name) {
  return page.getByRole('button', { name });
}

function getComposer(page) {
  return page.getByRole('textbox', { name: 'رسالتك' });
}

function getBubble(page, text) {
  return page.getByRole('log').getByRole('article').filter({ hasText: text });
}

/** Returns the first line of each bubble, from the top of the screen down. */
function listBubbleTexts(page) {
  return page
    .getByRole('log')
    .getByRole('article')
    .evaluateAll((bubbles) =>
      bubbles
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((bubble) => bubble.innerText.split('\n')[0]),
    );
}

function openThread(user, conversation) {
  return openPage({ user, path: `/chats/${conversation.id}` });
}

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'إرسال').click();
}

function sendTexts(user, conversation, texts) {
  return runOnSocket(user, (socket) =>
    Promise.all(texts.map((text) => emitMessage(socket, conversation, { text }))),
  );
}

function createNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `رسالة ${index + 1}.`);
}

async function scrollUpTo(page, text) {
  await page.getByRole('log').hover();
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, -1500);
      return getBubble(page, text).count();
    })
    .toBe(1);
}

test('a live chat between a buyer and a store survives a dropped connection', async () => {
  const store = await server.createStore();
  const buyer = await server.createUser();
  const storePage = await openPage({
    user: store.owner,
    path: `/dashboard/${store.id}/chats`,
    viewport: 'wide',
  });
  const buyerPage = await openPage({ user: buyer, path: `/chats/new?storeId=${store.id}` });

  await sendText(buyerPage, 'هل اللوح متوفر؟');
  await getButton(storePage, buyer.name).click();
  await getBubble(buyerPage, 'هل اللوح متوفر؟').getByRole('img', { name: 'قُرئت' }).waitFor();
  await getComposer(storePage).fill('نعم');
  await waitForText(buyerPage, 'يكتب الآن');

  await getComposer(buyerPage).fill('أريد ثمانية');
  await buyerPage.cutSocket();
  await expect.poll(() => getButton(buyerPage, 'إرسال').isDisabled()).toBe(true);
  const missedTexts = ['نعم متوفر', 'السعر 150 ألف', 'والتوصيل غداً'];
  for (const text of missedTexts) await sendText(storePage, text);
  await getBubble(storePage, 'والتوصيل غداً').getByRole('img', { name: 'أُرسلت' }).waitFor();
  expect(await listBubbleTexts(buyerPage)).toEqual(['هل اللوح متوفر؟']);

  buyerPage.restoreSocket();
  await getButton(buyerPage, 'إرسال').click();
  for (const page of [buyerPage, storePage]) {
    await expect
      .poll(() => listBubbleTexts(page))
      .toEqual(['هل اللوح متوفر؟', ...missedTexts, 'أريد ثمانية']);
  }
});

test('a question suggested while typing gets an answer that is marked as automatic', async () => {
  const page = await openPage({ user: await server.createUser(), path: '/chats' });
  await getButton(page, 'دعم نهار').click();
  await getComposer(page).fill('اكو تقسيط');
  await waitForText(page, 'قد تجد جوابك هنا');
  await getButton(page, 'كيف أدفع؟').click();
  expect(await getBubble(page, 'الدفع نقداً').innerText()).toContain('رد تلقائي');
  expect(await findAxeViolations(page)).toEqual([]);
});

test('the tab badge counts unread messages live and clears once they are read', async () => {
  const { conversation, store, owner, buyer } = await createStoreChat(server);
  const page = await openPage({ user: buyer, path: '/chats' });
  const getTabLabel = () => page.getByRole('tab', { name: 'المحادثات' }).getAttribute('aria-label');
  await waitForSocketCount(server, buyer, 1);

  await sendTexts(owner, conversation, createNumberedTexts(2));
  await expect.poll(getTabLabel).toBe('المحادثات (2)');

  await getButton(page, store.name).click();
  await getBubble(page, 'رسالة 2.').waitFor();
  await getButton(page, 'رجوع').click();
  await expect.poll(getTabLabel).toBe('المحادثات');
});

test('a chat opened from a product sends its card and a photo with the first message only', async () => {
  const { conversation, store, buyer } = await createStoreChat(server);
  const product = await server.createProduct(store);
  const photo = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const page = await openPage({ user: buyer, path: `/products/${product.id}` });

  await getButton(page, 'محادثة').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'إرفاق صورة').click();
  await (await fileChooser).setFiles({ name: 'roof.png', mimeType: 'image/png', buffer: photo });
  await page.getByRole('img', { name: 'صورة في المحادثة' }).waitFor();
  await sendText(page, 'هل يناسب هذا السطح؟');
  await sendText(page, 'شكراً');

  await expect
    .poll(() => listMessages(buyer, conversation))
    .toMatchObject([
      { text: 'شكراً', product: null, photoUrl: null },
      { product: { id: product.id }, photoUrl: expect.stringContaining('/api/media/') },
    ]);
});

test('the card of a hidden product reads as no longer available', async () => {
  const store = await server.createStore();
  const product = await server.createProduct(store);
  const { conversation, buyer } = await createStoreChat(server, { store });
  await sendMessage(buyer, conversation, { text: '', productId: product.id });
  const admin = await server.createAdmin();
  await admin.patch(`/admin/products/${product.id}`, { hidden: true, reason: 'منتج مقلّد' });

  await getBubble(await openThread(buyer, conversation), 'هذا المنتج لم يعد متاحاً').waitFor();
});

test('a failed message survives a reload and is sent by Retry', async () => {
  const { conversation, buyer } = await createStoreChat(server);
  const page = await openThread(buyer, conversation);
  await server.database.schema
    .alterTable('messages')
    .addCheckConstraint('reject_text', sql`text <> 'مرحباً'`)
    .execute();
  await sendText(page, 'مرحباً');
  await waitForText(page, 'لم تُرسل الرسالة');
  await server.database.schema.alterTable('messages').dropConstraint('reject_text').execute();

  await page.waitForFunction(() => JSON.stringify(localStorage).includes('clientId'));
  await page.reload();
  await getButton(page, 'المحاولة').click();

  await getBubble(page, 'مرحباً').getByRole('img', { name: 'أُرسلت' }).waitFor();
  expect(await listBubbleTexts(page)).toEqual(['مرحباً']);
});

test('scrolling up loads older messages', async () => {
  const { conversation, owner, buyer } = await createStoreChat(server);
  const texts = createNumberedTexts(55);
  await sendTexts(owner, conversation, texts);
  const page = await openThread(buyer, conversation);
  await scrollUpTo(page, texts[0]);
  expect(await listBubbleTexts(page)).toEqual(texts);
});

test('more than a page of missed messages is fetched after a reconnection', async () => {
  const { conversation, owner, buyer } = await createStoreChat(server);
  const [firstText, ...missedTexts] = createNumberedTexts(35);
  await sendMessage(owner, conversation, { text: firstText });
  const page = await openThread(buyer, conversation);
  await expect.poll(() => listMessages(owner, conversation)).toMatchObject([{ read: true }]);

  await page.cutSocket();
  await sendTexts(owner, conversation, missedTexts);
  page.restoreSocket();

  await expect.poll(() => listBubbleTexts(page)).toEqual([firstText, ...missedTexts]);
});

test('a store adds a canned reply and inserts it into a draft', async () => {
  const { conversation, store, owner, buyer } = await createStoreChat(server);
  await sendMessage(buyer, conversation);
  const page = await openPage({ user: owner, path: `/dashboard/${store.id}/chats` });

  await getButton(page, 'الردود الجاهزة').click();
  await getButton(page, 'متى الدوام؟').click();
  await page.getByRole('textbox', { name: 'الجواب' }).fill('من التاسعة إلى الخامسة');
  await getButton(page, 'حفظ').click();
  await page.getByRole('article').waitFor();
  await getButton(page, 'رجوع').click();
  await getButton(page, buyer.name).click();
  await getButton(page, 'متى الدوام؟').click();

  expect(await getComposer(page).inputValue()).toBe('من التاسعة إلى الخامسة');
});

test("a store opens the buyer's order from beside the thread", async () => {
  const { order, store, buyer } = await server.createOrder();
  const { conversation, owner } = await createStoreChat(server, { store, buyer });
  const page = await openPage({
    user: owner,
    path: `/dashboard/${store.id}/chats/${conversation.id}`,
    viewport: 'wide',
  });
  await getButton(page.getByRole('complementary'), `الطلب ${order.number}`).click();
  await expect.poll(() => new URL(page.url()).pathname).toBe(`/dashboard/${store.id}/orders/${order.id}`);
});

test("an admin answers a store's support thread", async () => {
  const store = await server.createStore({ name: 'نور البصرة' });
  const storePage = await openPage({ user: store.owner, path: `/dashboard/${store.id}/support` });
  const adminPage = await openPage({
    user: await server.createAdmin(),
    path: '/admin/support',
    viewport: 'wide',
  });

  await sendText(storePage, 'كيف أغيّر أجرة التوصيل؟');
  await getButton(adminPage, 'من المتاجر').click();
  await getButton(adminPage, store.name).click();
  await sendText(adminPage, 'من إعدادات المتجر');

  await expect
    .poll(() => listBubbleTexts(storePage))
    .toEqual(['كيف أغيّر أجرة التوصيل؟', 'من إعدادات المتجر']);
});
