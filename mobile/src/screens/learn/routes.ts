import { defineRoutes } from '../../navigation/defineRoutes';

export type LearnParams = {
  Learn: undefined;
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
};

export const learnRoutes = defineRoutes<LearnParams>(() => import('./screens'), {
  Learn: { path: 'learn', tab: 'Learn' },
  Course: { path: 'learn/:courseId', tab: 'Learn' },
  Lesson: { path: 'learn/:courseId/:lessonId', tab: 'Learn' },
});
