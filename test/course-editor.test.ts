import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCourse, createLesson } from '../server/test/courses/course-factories';
import { useBrowser } from './support/use-browser';

const { server, openPage } = await useBrowser();
const admin = await server.createAdmin();

function openEditor(path) {
  return openPage({ user: admin, path: `/admin/courses${path}`, language: 'en', viewport: 'wide' });
}

async function listLessonTitles(course) {
  const { lessons } = await server.guest.get(`/courses/${course.id}`);
  return lessons.map(({ title }) => title);
}

async function publishForm(page) {
  await page.getByRole('radio', { name: 'Published' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

test('an admin writes a course with an uploaded picture and publishes it', async () => {
  const page = await openEditor('');
  await page.getByRole('button', { name: 'New course' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Farm pumps');
  await publishForm(page);

  await page.getByRole('button', { name: 'New lesson' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Pump size');
  await page.getByLabel('Lesson text').fill('## Well depth');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Picture' }).click();
  await (await fileChooser).setFiles('mobile/assets/icon-192.png');
  const preview = page.getByRole('region', { name: 'Preview' });
  await preview.getByRole('heading', { name: 'Well depth' }).waitFor();
  await preview.locator('img').waitFor();
  await publishForm(page);
  await page.getByRole('button', { name: 'New lesson' }).waitFor();

  const { items } = await server.guest.get('/courses');
  expect(await server.guest.get(`/courses/${items.at(-1).id}`)).toMatchObject({
    title: 'Farm pumps',
    lessons: [
      {
        title: 'Pump size',
        bodyMarkdown: expect.stringMatching(/^## Well depth\n\n!\[/),
        imageUrls: [expect.any(String)],
      },
    ],
  });
});

test('closing the course dialog keeps the typed text', async () => {
  const page = await openEditor('');
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await page.getByRole('button', { name: 'New course' }).click();
  await titleInput.fill('Farm pumps');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'New course' }).click();

  expect(await titleInput.inputValue()).toBe('Farm pumps');
});

test("a missing lesson's editor leads to its course", async () => {
  const course = await createCourse(admin);
  const page = await openEditor(`/${course.id}/${randomUUID()}`);

  await page.getByRole('button', { name: 'Course lessons' }).click();

  await page.waitForURL(`/admin/courses/${course.id}`);
});

test('an admin moves a lesson up', async () => {
  const course = await createCourse(admin);
  await createLesson(admin, course, { title: 'First' });
  await createLesson(admin, course, { title: 'Second' });
  const page = await openEditor(`/${course.id}`);

  await page.getByRole('button', { name: 'Move up: Second' }).click();

  await expect.poll(() => listLessonTitles(course)).toEqual(['Second', 'First']);
});

test('a rejected save keeps the typed text', async () => {
  const lesson = await createLesson(admin, await createCourse(admin));
  const page = await openEditor(`/${lesson.courseId}/${lesson.id}`);
  const markdown = '![Pump](/api/diagrams/missing.webp)';
  const input = page.getByLabel('Lesson text');
  await input.fill(markdown);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => input.getAttribute('aria-invalid')).toBe('true');
  expect(await input.inputValue()).toBe(markdown);
});

test('leaving an edited lesson through the sidebar asks first', async () => {
  const lesson = await createLesson(admin, await createCourse(admin));
  const page = await openEditor(`/${lesson.courseId}/${lesson.id}`);
  await page.getByLabel('Lesson text').fill('## Well depth');

  await page.getByText('Buyers', { exact: true }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.waitForURL('/admin/buyers');
});
