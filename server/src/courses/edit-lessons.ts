import { isDiagramUrl } from '@nahar/shared/courses/lesson-markdown';
import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import type { LessonInput } from '@nahar/shared/courses/schemas';
import { PUBLICATION_STATUSES, type Lesson, type LessonRef } from '@nahar/shared/courses/types';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { assertPhotosUsable } from '../media/assert-photos-usable';
import { createFieldError, createNotFoundError, createSizeError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { hasDiagram } from './diagrams';
import { getCourse, LESSON_COLUMNS } from './get-courses';
import { toLessonRow } from './lesson-row';
import { runCourseEdit } from './run-course-edit';

/** Throws `invalid_input` unless every URL is a shipped diagram or an upload of kind `lesson`. */
async function assertImagesUsable(
  context: ServerContext,
  userId: string,
  imageUrls: string[],
): Promise<void> {
  const field = 'bodyMarkdown';
  if (!imageUrls.filter(isDiagramUrl).every(hasDiagram)) throw createFieldError(field, 'invalid');
  const urls = imageUrls.filter((url) => !isDiagramUrl(url));
  await assertPhotosUsable(context, { userId, kind: 'lesson', field, urls });
}

export function createLesson(
  context: ServerContext,
  actorId: string,
  courseId: string,
  input: LessonInput,
): Promise<Lesson> {
  const row = { courseId, ...toLessonRow(input) };
  return runCourseEdit(context, async (transaction) => {
    const { lessons } = await getCourse(transaction, PUBLICATION_STATUSES, courseId);
    if (lessons.length >= COURSE_LIMITS.lessonCount) {
      throw createSizeError('lessonCount', COURSE_LIMITS.lessonCount);
    }
    await assertImagesUsable(transaction, actorId, row.imageUrls);
    await recordAuditEntry(transaction, { actorId, action: 'lesson_created', label: row.title });
    return transaction.database
      .insertInto('lessons')
      .values(row)
      .returning(LESSON_COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

export function updateLesson(
  context: ServerContext,
  actorId: string,
  { courseId, lessonId }: LessonRef,
  input: LessonInput,
): Promise<Lesson> {
  const row = toLessonRow(input);
  return runCourseEdit(context, async (transaction) => {
    await assertImagesUsable(transaction, actorId, row.imageUrls);
    await recordAuditEntry(transaction, { actorId, action: 'lesson_updated', label: row.title });
    return transaction.database
      .updateTable('lessons')
      .set(row)
      .where('id', '=', lessonId)
      .where('courseId', '=', courseId)
      .returning(LESSON_COLUMNS)
      .executeTakeFirstOrThrow(() => createNotFoundError('Lesson'));
  });
}

export function deleteLesson(
  context: ServerContext,
  actorId: string,
  { courseId, lessonId }: LessonRef,
): Promise<void> {
  return runCourseEdit(context, async (transaction) => {
    const lesson = await transaction.database
      .deleteFrom('lessons')
      .where('id', '=', lessonId)
      .where('courseId', '=', courseId)
      .returning('title')
      .executeTakeFirstOrThrow(() => createNotFoundError('Lesson'));
    await recordAuditEntry(transaction, { actorId, action: 'lesson_deleted', label: lesson.title });
  });
}
