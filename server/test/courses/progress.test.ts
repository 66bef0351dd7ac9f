import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const [course] = (await server.guest.get('/courses')).items;
const [firstLessonId, secondLessonId] = course.lessons.map(({ id }) => id);

async function setLessonsDone(user, lessonIds, done = true) {
  const changes = lessonIds.map((lessonId) => ({ lessonId, done }));
  return (await user.patch('/me/lesson-progress', { changes })).progress;
}

async function createReader() {
  const user = await server.createUser();
  return { user, progress: await setLessonsDone(user, [firstLessonId]) };
}

test("a device's progress merges into the account and keeps the first doneAt", async () => {
  const { user, progress } = await createReader();
  expect(await setLessonsDone(user, [secondLessonId, firstLessonId])).toEqual([
    ...progress,
    { userId: user.id, courseId: course.id, lessonId: secondLessonId, doneAt: expect.any(String) },
  ]);
});

test('an unknown lesson does not block the other changes', async () => {
  const progress = await setLessonsDone(await server.createUser(), [randomUUID(), firstLessonId]);
  expect(progress.map(({ lessonId }) => lessonId)).toEqual([firstLessonId]);
});

test('marking a lesson not done affects only that user', async () => {
  const reader = await createReader();
  const otherReader = await createReader();
  expect(await setLessonsDone(reader.user, [firstLessonId], false)).toEqual([]);
  expect(await otherReader.user.get('/me/lesson-progress')).toEqual({ progress: otherReader.progress });
});

test('the data export holds the progress', async () => {
  const { user, progress } = await createReader();
  expect((await user.get('/me/export')).lessonProgress).toEqual(progress);
});

test('account deletion erases the progress', async () => {
  const { user } = await createReader();
  await user.delete('/me');
  const rows = await server.database
    .selectFrom('lessonProgress')
    .selectAll()
    .where('userId', '=', user.id)
    .execute();
  expect(rows).toEqual([]);
});
