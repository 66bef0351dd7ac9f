import type { CourseSummary, LessonSummary } from '@nahar/shared/courses/types';
import type { DoneByLessonId } from '../../store/lessonProgressSlice';

/** Returns the first unfinished lesson from the last opened one onwards, or else from the start. */
export function findNextLesson(
  { lessons }: CourseSummary,
  doneByLessonId: DoneByLessonId,
  lastOpenedLessonId: string | undefined,
): LessonSummary | undefined {
  const startIndex = Math.max(
    0,
    lessons.findIndex((lesson) => lesson.id === lastOpenedLessonId),
  );
  return [...lessons.slice(startIndex), ...lessons].find((lesson) => !doneByLessonId[lesson.id]);
}
