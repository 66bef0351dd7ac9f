import type { Course } from '@nahar/shared/courses/types';
import { useEffect, useState } from 'react';
import { useGetCourseQuery, useListCoursesQuery } from '../../../api/coursesApi';
import { getVisibleData } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { loadLessonImage } from '../markdown/loadLessonImage';
import { useMarkdownRenderer } from '../markdown/useMarkdownRenderer';

/** Loads a course with all that reading it offline needs: its pictures, the renderer and the course list. */
export function useOfflineCourse(courseId: string) {
  const query = useGetCourseQuery(courseId);
  const course = getVisibleData(query);
  const renderer = useMarkdownRenderer();
  const isOnline = useIsOnline();
  const [storedCourse, setStoredCourse] = useState<Course | null>(null);
  useListCoursesQuery();

  useEffect(() => {
    if (!course) return;
    const imageUrls = course.lessons.flatMap((lesson) => lesson.imageUrls);
    Promise.all(imageUrls.map(loadLessonImage)).then(
      () => setStoredCourse(course),
      () => setStoredCourse(null),
    );
  }, [course, isOnline]);

  return { query, course, isAvailableOffline: storedCourse === course && renderer.data !== undefined };
}
