// Writes test/releases/<version>: this release's database, files and device storage, and what the API answers.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import manifest from '../../package.json' with { type: 'json' };
import { populateMarket } from '../../server/test/support/populate-market';
import { startBrowser } from '../support/start-browser';
import { readResponse } from './read-response';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, manifest.version);

/** Edits and deletes shipped content, which no later release may restore. This also keeps the dump small. */
async function editShippedContent({ admin, course }) {
  const [editedLesson, ...otherLessons] = course.lessons;
  const lessonsPath = `/admin/courses/${course.id}/lessons`;
  const bodyMarkdown = `نص كتبته الإدارة\n\n![رسم](${editedLesson.imageUrls[0]})`;
  await admin.put(`${lessonsPath}/${editedLesson.id}`, {
    title: 'درس معدّل',
    bodyMarkdown,
    status: 'published',
  });
  for (const { id } of otherLessons) await admin.delete(`${lessonsPath}/${id}`);
  for (const { id } of (await admin.get('/courses')).items.slice(1))
    await admin.delete(`/admin/courses/${id}`);
  for (const { id } of (await admin.get('/admin/canned-replies')).items.slice(1))
    await admin.delete(`/admin/canned-replies/${id}`);
}

async function waitForReport({ store, report }) {
  for (let attemptCount = 0; attemptCount < 100; attemptCount++) {
    const { fileUrl } = await store.owner.get(`/stores/${store.id}/reports/${report.id}`);
    if (fileUrl) return fileUrl;
    await sleep(200);
  }
  throw new Error(`Report ${report.id} did not become ready`);
}

async function captureDeviceStorage(openPage, { buyer, product, conversation, course }) {
  const page = await openPage({ user: buyer, path: `/products/${product.id}` });
  const waitForStoredText = (text) =>
    page.waitForFunction((expected) => JSON.stringify(localStorage).includes(expected), text);
  const texts = { draft: 'مسودة لم تُرسل', amperes: '17.5' };

  await page.getByRole('button', { name: 'أضف إلى السلة' }).click();
  await page.getByRole('button', { name: 'قارن' }).click();
  await page.goto(`/chats/${conversation.id}`);
  await page.getByRole('textbox', { name: 'رسالتك' }).fill(texts.draft);
  await waitForStoredText(texts.draft);
  await page.goto('/planner');
  await page.getByRole('textbox').first().fill(texts.amperes);
  await waitForStoredText(texts.amperes);
  await page.goto(`/learn/${course.id}/${course.lessons[0].id}`);
  await waitForStoredText('نص كتبته الإدارة');

  const { cookies, origins } = await page.context().storageState();
  return {
    cookies: cookies.map(({ expires, ...cookie }) => cookie),
    localStorage: origins[0].localStorage,
    expectedTexts: { '/profile': buyer.name, '/cart': product.title, '/compare': product.title },
    expectedInputValues: { [`/chats/${conversation.id}`]: texts.draft, '/planner': texts.amperes },
  };
}

async function captureSession(user, paths) {
  const responses = {};
  for (const responsePath of paths) responses[responsePath] = await readResponse(user, responsePath);
  return { refreshToken: user.refreshToken, responses };
}

async function captureSessions(market) {
  const { buyer, store, admin, product, conversation, course } = market;
  const storePaths = ['', '/products', '/orders', '/staff', '/canned-replies'].map(
    (suffix) => `/stores/${store.id}${suffix}`,
  );
  return {
    buyer: await captureSession(buyer, [
      ...['/me', '/me/addresses', '/me/lesson-progress', '/orders', '/notifications', '/products?q=جنكو'],
      `/reviews?productId=${product.id}`,
      `/conversations/${conversation.id}/messages`,
      `/courses/${course.id}`,
      market.photoUrl,
      market.chatPhotoUrl,
    ]),
    owner: await captureSession(store.owner, [...storePaths, await waitForReport(market)]),
    admin: await captureSession(admin, ['/admin/log?limit=2']),
  };
}

/** Plain statements only, so that the test restores it without `psql`. The job queue recreates its own schema. */
function dumpDatabase(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=graphile_worker'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return dump.replace(/^(--|\\|SET transaction_timeout).*\n/gm, '').replace(/\n{3,}/g, '\n\n');
}

function writeJson(fileName, value) {
  return writeFile(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value, null, 2)}\n`);
}

// Fails when the directory exists: a released fixture is never rewritten.
await mkdir(OUTPUT_DIRECTORY);
const { server, openPage, stop } = await startBrowser();
try {
  const market = await populateMarket(server);
  await editShippedContent(market);
  await writeJson('device.json', await captureDeviceStorage(openPage, market));
  await writeJson('sessions.json', await captureSessions(market));
  await writeFile(path.join(OUTPUT_DIRECTORY, 'database.sql'), dumpDatabase(server.settings.databaseUrl));
  await cp(server.settings.filesDirectory, path.join(OUTPUT_DIRECTORY, 'files'), { recursive: true });
} finally {
  await stop();
}
