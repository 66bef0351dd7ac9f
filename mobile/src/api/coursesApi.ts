import type { Page } from '@nahar/shared/api/pagination';
import { COURSE_LIMITS } from '@nahar/shared/courses/limits';
import type { Course, CourseSummary } from '@nahar/shared/courses/types';
import { baseApi } from './baseApi';

export const coursesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Course'] }).injectEndpoints({
  endpoints: (build) => ({
    listCourses: build.query<Page<CourseSummary>, void>({
      query: () => ({ url: '/courses', params: { limit: COURSE_LIMITS.courseCount } }),
      extraOptions: { offlineCache: 'courses' },
      providesTags: ['Course'],
    }),
    getCourse: build.query<Course, string>({
      query: (courseId) => ({ url: `/courses/${encodeURIComponent(courseId)}` }),
      extraOptions: { offlineCache: 'courses' },
      providesTags: ['Course'],
    }),
  }),
});

export const { useListCoursesQuery, useGetCourseQuery } = coursesApi;
