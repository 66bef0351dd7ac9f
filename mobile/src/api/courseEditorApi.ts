import type { Page } from '@nahar/shared/api/pagination';
import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import type { CourseInput, LessonInput } from '@nahar/shared/courses/schemas';
import type { Course, CourseSummary, Lesson, LessonRef } from '@nahar/shared/courses/types';
import { coursesApi } from './coursesApi';

const COURSES_URL = '/admin/courses';

function getCourseUrl(courseId: string): string {
  return `${COURSES_URL}/${encodeURIComponent(courseId)}`;
}

const courseEditorApi = coursesApi.injectEndpoints({
  endpoints: (build) => ({
    listEditableCourses: build.query<Page<CourseSummary>, void>({
      query: () => ({ url: COURSES_URL, params: { limit: COURSE_LIMITS.courseCount } }),
      providesTags: ['Course'],
    }),
    getEditableCourse: build.query<Course, string>({
      query: (courseId) => ({ url: getCourseUrl(courseId) }),
      providesTags: ['Course'],
    }),
    saveCourse: build.mutation<Course, { courseId?: string; data: CourseInput }>({
      query: ({ courseId, data }) =>
        courseId
          ? { url: getCourseUrl(courseId), method: 'PUT', data }
          : { url: COURSES_URL, method: 'POST', data },
      invalidatesTags: ['Course'],
    }),
    deleteCourse: build.mutation<unknown, string>({
      query: (courseId) => ({ url: getCourseUrl(courseId), method: 'DELETE' }),
      invalidatesTags: ['Course'],
    }),
    reorderCourses: build.mutation<unknown, string[]>({
      query: (ids) => ({ url: '/admin/course-order', method: 'PUT', data: { ids } }),
      invalidatesTags: ['Course'],
    }),
    saveLesson: build.mutation<Lesson, { courseId: string; lessonId?: string; data: LessonInput }>({
      query({ courseId, lessonId, data }) {
        const url = `${getCourseUrl(courseId)}/lessons`;
        return lessonId ? { url: `${url}/${lessonId}`, method: 'PUT', data } : { url, method: 'POST', data };
      },
      invalidatesTags: ['Course'],
    }),
    deleteLesson: build.mutation<unknown, LessonRef>({
      query: ({ courseId, lessonId }) => ({
        url: `${getCourseUrl(courseId)}/lessons/${lessonId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['Course'],
    }),
    reorderLessons: build.mutation<unknown, { courseId: string; ids: string[] }>({
      query: ({ courseId, ids }) => ({
        url: `${getCourseUrl(courseId)}/lesson-order`,
        method: 'PUT',
        data: { ids },
      }),
      invalidatesTags: ['Course'],
    }),
  }),
});

export const {
  useListEditableCoursesQuery,
  useGetEditableCourseQuery,
  useSaveCourseMutation,
  useDeleteCourseMutation,
  useReorderCoursesMutation,
  useSaveLessonMutation,
  useDeleteLessonMutation,
  useReorderLessonsMutation,
} = courseEditorApi;
