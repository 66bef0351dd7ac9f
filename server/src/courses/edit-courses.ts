import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import type { CourseInput } from '@nahar/shared/courses/schemas';
import { PUBLICATION_STATUSES, type Course } from '@nahar/shared/courses/types';
import { recordAuditEntry } from '../admin/record-audit-entry';
import { createSizeError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { getCourse } from './get-courses';
import { runCourseEdit } from './run-course-edit';

export function createCourse(context: ServerContext, actorId: string, input: CourseInput): Promise<Course> {
  return runCourseEdit(context, async (transaction) => {
    const { database } = transaction;
    const courses = await database.selectFrom('courses').select('id').execute();
    if (courses.length >= COURSE_LIMITS.courseCount) {
      throw createSizeError('courseCount', COURSE_LIMITS.courseCount);
    }
    const { id } = await database
      .insertInto('courses')
      .values(input)
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEntry(transaction, { actorId, action: 'course_created', label: input.title });
    return { id, ...input, lessons: [] };
  });
}

export function updateCourse(
  context: ServerContext,
  actorId: string,
  courseId: string,
  input: CourseInput,
): Promise<Course> {
  return runCourseEdit(context, async (transaction) => {
    const course = await getCourse(transaction, PUBLICATION_STATUSES, courseId);
    await transaction.database.updateTable('courses').set(input).where('id', '=', courseId).execute();
    await recordAuditEntry(transaction, { actorId, action: 'course_updated', label: input.title });
    return { ...course, ...input };
  });
}

/** Also deletes the course's lessons and every reader's progress in them. */
export function deleteCourse(context: ServerContext, actorId: string, courseId: string): Promise<void> {
  return runCourseEdit(context, async (transaction) => {
    const course = await getCourse(transaction, PUBLICATION_STATUSES, courseId);
    await transaction.database.deleteFrom('courses').where('id', '=', courseId).execute();
    await recordAuditEntry(transaction, { actorId, action: 'course_deleted', label: course.title });
  });
}
