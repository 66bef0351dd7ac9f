import type { LessonProgress, ProgressChange } from '@nahar/shared/courses/types';
import { sql } from 'kysely';
import type { ServerContext } from '../platform/context';
import { equalsAny } from '../platform/database/expressions';

export function listProgress({ database }: ServerContext, userId: string): Promise<LessonProgress[]> {
  return database
    .selectFrom('lessonProgress')
    .innerJoin('lessons', 'lessons.id', 'lessonId')
    .select(['userId', 'courseId', 'lessonId', 'doneAt'])
    .where('userId', '=', userId)
    .orderBy('doneAt')
    .execute();
}

/** Idempotent. Unknown lessons are ignored, because a device may report one that was deleted since. */
export async function applyProgressChanges(
  { database }: ServerContext,
  userId: string,
  changes: ProgressChange[],
): Promise<void> {
  const doneIds = changes.filter(({ done }) => done).map(({ lessonId }) => lessonId);
  const undoneIds = changes.filter(({ done }) => !done).map(({ lessonId }) => lessonId);

  // The row locks make a concurrent deletion of the account or of a lesson skip the insert.
  await sql`
    insert into lesson_progress (user_id, lesson_id)
    select users.id, lessons.id from users, lessons
    where users.id = ${userId} and not users.deleted and lessons.id = any(${doneIds})
    for share
    on conflict do nothing
  `.execute(database);
  await database
    .deleteFrom('lessonProgress')
    .where('userId', '=', userId)
    .where(equalsAny('lessonId', undoneIds))
    .execute();
}
