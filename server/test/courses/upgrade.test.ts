import { expect, test } from 'vitest';
import { installCourses } from '../../src/courses/install-courses';
import { SHIPPED_COURSES } from '../../content/courses/manifest';
import { startTestServer } from '../support/test-server';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const admin = await server.createAdmin();

async function listCoursesWithLessons() {
  const { items } = await admin.get('/admin/courses');
  return Promise.all(items.map(({ id }) => admin.get(`/admin/courses/${id}`)));
}

/** Replaces the content with an earlier release that had only the first course, without its last lesson. */
async function installEarlierRelease() {
  await server.database.deleteFrom('courses').execute();
  await server.database.deleteFrom('installedCourseContent').execute();
  const [course] = SHIPPED_COURSES;
  await installCourses(server.context, [{ ...course, lessonKeys: course.lessonKeys.slice(0, -1) }]);
  return (await listCoursesWithLessons())[0];
}

test("a restart keeps an admin's edits, deletions and order", async () => {
  await installEarlierRelease();
  await installCourses(server.context, SHIPPED_COURSES);
  const [basics, types, design, maintenance] = await listCoursesWithLessons();
  const [editedLesson, deletedLesson] = basics.lessons;
  await admin.put(`/admin/courses/${basics.id}/lessons/${editedLesson.id}`, {
    ...editedLesson,
    bodyMarkdown: 'نص جديد',
  });
  await admin.delete(`/admin/courses/${basics.id}/lessons/${deletedLesson.id}`);
  await admin.put(`/admin/courses/${design.id}`, { ...design, title: 'عنوان جديد', status: 'draft' });
  await admin.delete(`/admin/courses/${types.id}`);
  await admin.put('/admin/course-order', { ids: [maintenance.id, design.id, basics.id] });
  const expected = await listCoursesWithLessons();

  const restartedServer = await startTestServer({
    environment: { DATABASE_URL: server.settings.databaseUrl },
  });
  await restartedServer.stop();

  expect(await listCoursesWithLessons()).toEqual(expected);
});

test('an upgrade appends a new lesson to its installed course', async () => {
  const earlierCourse = await installEarlierRelease();

  await installCourses(server.context, SHIPPED_COURSES);

  const { lessons } = await admin.get(`/admin/courses/${earlierCourse.id}`);
  expect(lessons).toEqual([
    ...earlierCourse.lessons,
    expect.objectContaining({ title: 'الكلفة الكاملة ومتى تستردها' }),
  ]);
});

test('an upgrade does not restore a deleted course for its new lesson', async () => {
  const earlierCourse = await installEarlierRelease();
  await admin.delete(`/admin/courses/${earlierCourse.id}`);

  await installCourses(server.context, SHIPPED_COURSES);

  const courses = await listCoursesWithLessons();
  expect(courses.map((course) => course.topic)).toEqual(['types', 'design_install', 'maintenance']);
});
