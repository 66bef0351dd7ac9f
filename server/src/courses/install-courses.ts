import { readFile } from 'node:fs/promises';
import type { LessonInput } from '@nahar/shared/courses/schemas';
import { sql } from 'kysely';
import type { ShippedCourse } from '../../content/courses/manifest';
import type { ServerContext } from '../platform/context';
import { resolveServerPath } from '../platform/server-path';
import { toLessonRow } from './lesson-row';

async function readShippedLesson(key: string): Promise<LessonInput> {
  const markdown = await readFile(resolveServerPath('content', 'courses', `${key}.md`), 'utf8');
  const [heading = '', ...bodyLines] = markdown.split(/\r?\n/);
  return {
    title: heading.replace(/^# /, ''),
    bodyMarkdown: bodyLines.join('\n').trim(),
    status: 'published',
  };
}

async function installCourse(
  { database }: ServerContext,
  { key, topic, title, description }: ShippedCourse,
): Promise<string> {
  const { id } = await database
    .insertInto('courses')
    .values({ topic, title, description, status: 'published' })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database.insertInto('installedCourseContent').values({ key, rowId: id }).execute();
  return id;
}

async function installLessons({ database }: ServerContext, courseId: string, keys: string[]): Promise<void> {
  const lessons = await Promise.all(keys.map(readShippedLesson));
  const insertedRows = await database
    .insertInto('lessons')
    .values(lessons.map((lesson) => ({ courseId, ...toLessonRow(lesson) })))
    .returning('id')
    .execute();
  await sql`
    insert into installed_course_content (key, row_id)
    select * from unnest(${keys}::text[], ${insertedRows.map(({ id }) => id)}::uuid[])
  `.execute(database);
}

/** Inserts each course and lesson whose key was never installed, so an admin's edits and deletions stand. */
export async function installCourses(context: ServerContext, courses: ShippedCourse[]): Promise<void> {
  const installedRows = await context.database
    .selectFrom('installedCourseContent')
    .leftJoin('courses', 'courses.id', 'rowId')
    .select(['key', 'courses.id as courseId'])
    .execute();
  const installedByKey = new Map(installedRows.map((row) => [row.key, row]));

  for (const course of courses) {
    const installed = installedByKey.get(course.key);
    const courseId = installed ? installed.courseId : await installCourse(context, course);
    // An installed key without a course row means that an admin deleted the course.
    if (courseId === null) continue;
    const newKeys = course.lessonKeys
      .map((lessonKey) => `${course.key}/${lessonKey}`)
      .filter((key) => !installedByKey.has(key));
    if (newKeys.length > 0) await installLessons(context, courseId, newKeys);
  }
}
