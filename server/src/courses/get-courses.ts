import type { Page, PageQuery } from '@nahar/shared/api/pagination';
import type { Course, CourseSummary, PublicationStatus } from '@nahar/shared/courses/types';
import { createNotFoundError } from '../platform/api-error';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';
import { toPage } from '../platform/database/pagination';

/** The statuses of the courses and lessons that the caller may see. */
type VisibleStatuses = readonly PublicationStatus[];

const LESSON_SUMMARY_COLUMNS = ['id', 'courseId', 'title', 'status', 'readingMinutes'] as const;
export const LESSON_COLUMNS = [...LESSON_SUMMARY_COLUMNS, 'bodyMarkdown', 'imageUrls'] as const;

function selectCourses({ database }: ServerContext, statuses: VisibleStatuses) {
  return database
    .selectFrom('courses')
    .select(['id', 'topic', 'title', 'description', 'status'])
    .where(equalsAny('status', statuses));
}

function selectLessons({ database }: ServerContext, statuses: VisibleStatuses, courseIds: string[]) {
  return database
    .selectFrom('lessons')
    .where(equalsAny('courseId', courseIds))
    .where(equalsAny('status', statuses))
    .orderBy('position');
}

export async function listCourses(
  context: ServerContext,
  statuses: VisibleStatuses,
  { cursor, limit }: PageQuery,
): Promise<Page<CourseSummary>> {
  let query = selectCourses(context, statuses)
    .orderBy('position')
    .limit(limit + 1);
  if (cursor) {
    const cursorPosition = context.database.selectFrom('courses').select('position').where('id', '=', cursor);
    query = query.where('position', '>', cursorPosition);
  }
  const { items: courses, nextCursor } = toPage(await query.execute(), limit, (course) => course.id);
  const courseIds = courses.map((course) => course.id);
  const lessons = await selectLessons(context, statuses, courseIds).select(LESSON_SUMMARY_COLUMNS).execute();
  const items = courses.map((course) => ({
    ...course,
    lessons: lessons.filter((lesson) => lesson.courseId === course.id),
  }));
  return { items, nextCursor };
}

export async function getCourse(
  context: ServerContext,
  statuses: VisibleStatuses,
  courseId: string,
): Promise<Course> {
  const course = await selectCourses(context, statuses)
    .where('id', '=', courseId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Course'));
  const lessons = await selectLessons(context, statuses, [courseId]).select(LESSON_COLUMNS).execute();
  return { ...course, lessons };
}
