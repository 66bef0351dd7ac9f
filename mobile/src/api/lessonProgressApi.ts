import type { LessonProgress, ProgressChange } from '@nahar/shared/courses/types';
import { baseApi } from './baseApi';

const PROGRESS_URL = '/me/lesson-progress';

const lessonProgressApi = baseApi.enhanceEndpoints({ addTagTypes: ['LessonProgress'] }).injectEndpoints({
  endpoints: (build) => ({
    getLessonProgress: build.query<{ progress: LessonProgress[] }, void>({
      query: () => ({ url: PROGRESS_URL }),
      providesTags: ['LessonProgress'],
    }),
    saveLessonProgress: build.mutation<unknown, ProgressChange[]>({
      query: (changes) => ({ url: PROGRESS_URL, method: 'PATCH', data: { changes } }),
      invalidatesTags: (_result, error) => (error ? [] : ['LessonProgress']),
    }),
  }),
});

export const { useGetLessonProgressQuery, useSaveLessonProgressMutation } = lessonProgressApi;
