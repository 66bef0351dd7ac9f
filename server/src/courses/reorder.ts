import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../platform/context';
import { runCourseEdit } from './run-course-edit';

/** Rows missing from `ids`, such as one that another admin has just added, keep their order at the end. */
async function reorderRows(
  context: ServerContext,
  table: 'courses' | 'lessons',
  condition: RawBuilder<boolean>,
  ids: string[],
): Promise<void> {
  const statement = sql`
    update ${sql.table(table)} as target set position = ranked.position
    from (
      select id, row_number() over (order by array_position(${ids}::uuid[], id) nulls last, position) as position
      from ${sql.table(table)} where ${condition}
    ) as ranked
    where ranked.id = target.id
  `;
  await runCourseEdit(context, ({ database }) => statement.execute(database));
}

export function reorderCourses(context: ServerContext, ids: string[]): Promise<void> {
  return reorderRows(context, 'courses', sql`true`, ids);
}

export function reorderLessons(context: ServerContext, courseId: string, ids: string[]): Promise<void> {
  return reorderRows(context, 'lessons', sql`course_id = ${courseId}`, ids);
}
