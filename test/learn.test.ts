import { expect, test } from 'vitest';
import { createCourse, createLesson } from '../server/test/courses/course-factories';
import { getVisibleText, waitForText } from './support/page-checks';
import { submitSignInForm } from './support/sign-in';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const admin = await server.createAdmin();
const [course] = (await server.guest.get('/courses')).items;
const [firstLesson, secondLesson] = course.lessons;

function openLesson(lesson, options = {}) {
  return openPage({ path: `/learn/${lesson.courseId}/${lesson.id}`, language: 'en', ...options });
}

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function getDiagramWidth(page) {
  return page
    .getByRole('article')
    .locator('img')
    .evaluate((image) => image.naturalWidth);
}

async function listDoneLessonIds(user) {
  const { progress } = await user.get('/me/lesson-progress');
  return progress.map(({ lessonId }) => lessonId);
}

test('acceptance 11: offline course', async () => {
  const page = await openPage({ path: '/learn', language: 'en' });
  await page.getByRole('button', { name: course.title }).click();
  await waitForText(page, 'Saved for offline reading');
  await clickButton(page, 'Back');

  await page.setOffline(true);
  await page.getByRole('button', { name: course.title }).click();
  await clickButton(page, 'Start the course');

  for (const lesson of course.lessons) {
    if (lesson !== firstLesson) await clickButton(page, 'Done, continue');
    await page.getByRole('heading', { name: lesson.title }).waitFor();
    await expect.poll(() => getDiagramWidth(page)).toBe(1200);
  }
  expect(await getVisibleText(page, 'You are offline').count()).toBe(1);
});

test('a saved course keeps its pictures across a restart without the server', async () => {
  const page = await openPage({ path: `/learn/${course.id}`, language: 'en' });
  await waitForText(page, 'Saved for offline reading');
  await page.route(`${server.url}/api/**`, (route) => route.abort());

  await page.goto(`/learn/${course.id}/${secondLesson.id}`);

  await expect.poll(() => getDiagramWidth(page)).toBe(1200);
});

test("a guest's progress merges into the account at sign-in", async () => {
  const user = await server.createUser();
  await user.patch('/me/lesson-progress', { changes: [{ lessonId: secondLesson.id, done: true }] });
  const page = await openLesson(firstLesson, { viewport: 'wide' });
  await clickButton(page, 'Done, continue');

  await getVisibleText(page, 'Profile', { exact: true }).click();
  await clickButton(page, 'Sign in');
  await submitSignInForm(page, server, user.phone);

  await expect.poll(() => listDoneLessonIds(user)).toEqual([secondLesson.id, firstLesson.id]);
  await getVisibleText(page, 'Learn', { exact: true }).click();
  await waitForText(page, '2 of 5 done');
});

test('a lesson marked done offline is saved on reconnect', async () => {
  const user = await server.createUser();
  const page = await openLesson(firstLesson, { user });
  await page.getByRole('article').waitFor();
  await page.setOffline(true);
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'PATCH'),
    clickButton(page, 'Done, continue'),
  ]);

  await page.setOffline(false);

  await expect.poll(() => listDoneLessonIds(user)).toEqual([firstLesson.id]);
});

test('an Arabic table runs right to left in the English interface', async () => {
  const page = await openLesson(firstLesson);
  const firstColumn = await page.getByRole('columnheader').first().boundingBox();
  const lastColumn = await page.getByRole('columnheader').last().boundingBox();
  expect(firstColumn.x).toBeGreaterThan(lastColumn.x);
});

test("a lesson's link opens the filtered catalogue", async () => {
  const page = await openLesson(firstLesson);
  await clickButton(page, 'تصفّح الألواح الشمسية');
  await expect.poll(() => page.url()).toBe(`${server.url}/products?category=panel`);
});

test('an inline link opens by keyboard', async () => {
  const bodyMarkdown = 'Try [the planner](/planner) next.';
  const page = await openLesson(await createLesson(admin, await createCourse(admin), { bodyMarkdown }));
  await page.getByRole('link', { name: 'the planner' }).press('Enter');
  await expect.poll(() => page.url()).toBe(`${server.url}/planner`);
});

test('markup in a lesson stays text, and only web and in-app links are links', async () => {
  const markup = '<script>window.hasRun = true</script> <img src="x" onerror="window.hasRun = true">';
  const links = `[script](javascript:window.hasRun=true) [phone](tel:911) [web](${server.url}/stores) [app](/planner)`;
  const bodyMarkdown = `${markup}\n\n${links}\n\n![external](${server.url}/favicon.ico)`;
  const page = await openLesson(await createLesson(admin, await createCourse(admin), { bodyMarkdown }));
  const article = page.getByRole('article');

  expect(await article.innerText()).toContain(markup);
  expect(await article.getByRole('link').allInnerTexts()).toEqual(['web', 'app']);
  expect(await article.locator('script, img').count()).toBe(0);
  expect(await page.evaluate(() => window.hasRun)).toBeUndefined();
});
