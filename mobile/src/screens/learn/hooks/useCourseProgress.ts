import type { CourseSummary } from '@nahar/shared/courses/types';
import { useAppSelector } from '../../../store/hooks';
import { selectDoneByLessonId, selectLastOpenedLesson } from '../../../store/lessonProgressSlice';
import { findNextLesson } from '../findNextLesson';

/** Returns a function that gives the reader's progress in a course. */
export function useCourseProgress() {
  const doneByLessonId = useAppSelector(selectDoneByLessonId);
  const lastOpened = useAppSelector(selectLastOpenedLesson);

  return function getCourseProgress(course: CourseSummary) {
    const doneCount = course.lessons.filter((lesson) => doneByLessonId[lesson.id]).length;
    return {
      doneCount,
      isComplete: doneCount > 0 && doneCount === course.lessons.length,
      isLastOpened: course.id === lastOpened?.courseId,
      nextLesson: findNextLesson(course, doneByLessonId, lastOpened?.lessonId),
    };
  };
}
