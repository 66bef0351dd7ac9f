import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import { describe, expect, test } from 'vitest';
import { uploadPhoto } from '../support/factories';
import { useTestServer } from '../support/use-test-server';
import { createCourse, createLesson, LESSON_INPUT } from './course-factories';

const server = await useTestServer();
const { guest } = server;
const admin = await server.createAdmin();

function getIds(items) {
  return items.map(({ id }) => id);
}

describe('drafts', () => {
  test('a draft course is listed for admins only', async () => {
    const course = await createCourse(admin, { status: 'draft' });
    expect(getIds((await admin.get('/admin/courses?limit=100')).items)).toContain(course.id);
    expect(getIds((await guest.get('/courses?limit=100')).items)).not.toContain(course.id);
  });

  test('an unpublished course is not found by its id', async () => {
    const course = await createCourse(admin);
    await admin.put(`/admin/courses/${course.id}`, { ...course, status: 'draft' });
    expect((await guest.request('GET', `/courses/${course.id}`)).code).toBe('not_found');
  });

  test('a published course leaves out its draft lessons', async () => {
    const course = await createCourse(admin);
    await createLesson(admin, course, { status: 'draft' });
    const publishedLesson = await createLesson(admin, course);
    expect((await guest.get(`/courses/${course.id}`)).lessons).toEqual([publishedLesson]);
  });
});

describe('order', () => {
  test('pages of courses follow the order that an admin set', async () => {
    const expectedIds = getIds((await guest.get('/courses?limit=100')).items).reverse();
    await admin.put('/admin/course-order', { ids: expectedIds });

    const firstPage = await guest.get('/courses?limit=3');
    const lastPage = await guest.get(`/courses?limit=100&cursor=${firstPage.nextCursor}`);
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(expectedIds);
  });

  test('lessons that a reorder did not name stay at the end', async () => {
    const course = await createCourse(admin);
    const first = await createLesson(admin, course);
    const second = await createLesson(admin, course);
    const third = await createLesson(admin, course);
    await admin.put(`/admin/courses/${course.id}/lesson-order`, { ids: [third.id, first.id] });
    const fourth = await createLesson(admin, course);
    expect((await guest.get(`/courses/${course.id}`)).lessons).toEqual([third, first, second, fourth]);
  });
});

describe('lessons', () => {
  test("a lesson can use another admin's upload", async () => {
    const url = await uploadPhoto(await server.createAdmin(), 'lesson');
    const lesson = await createLesson(admin, await createCourse(admin), { bodyMarkdown: `![مضخة](${url})` });
    expect(lesson.imageUrls).toEqual([url]);
  });

  test.each([
    ['a private upload', () => uploadPhoto(admin, 'licence')],
    ['an unknown diagram', () => '/api/diagrams/missing.webp'],
  ])('a lesson cannot use %s', async (_name, getUrl) => {
    const course = await createCourse(admin);
    const body = { ...LESSON_INPUT, bodyMarkdown: `![صورة](${await getUrl()})` };
    const response = await admin.request('POST', `/admin/courses/${course.id}/lessons`, body);
    expect(response.body.error.details.fields).toEqual({ bodyMarkdown: 'invalid' });
  });

  test('a lesson is not found under another course', async () => {
    const lesson = await createLesson(admin, await createCourse(admin));
    const otherCourse = await createCourse(admin);
    const response = await admin.request('DELETE', `/admin/courses/${otherCourse.id}/lessons/${lesson.id}`);
    expect(response.code).toBe('not_found');
  });

  test('concurrent additions stop at the lesson limit', async () => {
    const course = await createCourse(admin);
    const responses = await Promise.all(
      Array.from({ length: COURSE_LIMITS.lessonCount + 1 }, () =>
        admin.request('POST', `/admin/courses/${course.id}/lessons`, LESSON_INPUT),
      ),
    );
    expect(responses.map(({ code }) => code).filter(Boolean)).toEqual(['too_large']);
  });

  test("a buyer's edit is forbidden and changes nothing", async () => {
    const course = await createCourse(admin);
    const lesson = await createLesson(admin, course);
    const buyer = await server.createUser();
    const body = { ...LESSON_INPUT, title: 'عنوان آخر' };
    const response = await buyer.request('PUT', `/admin/courses/${course.id}/lessons/${lesson.id}`, body);
    expect(response.code).toBe('forbidden');
    expect((await guest.get(`/courses/${course.id}`)).lessons).toEqual([lesson]);
  });
});
