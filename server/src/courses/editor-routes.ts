import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { courseSchema, lessonSchema, reorderSchema } from '@nahar/shared/courses/schemas';
import { PUBLICATION_STATUSES } from '@nahar/shared/courses/types';
import { requireAdmin } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { createCourse, deleteCourse, updateCourse } from './edit-courses';
import { createLesson, deleteLesson, updateLesson } from './edit-lessons';
import { getCourse, listCourses } from './get-courses';
import { reorderCourses, reorderLessons } from './reorder';

export const editorRoutes = [
  defineRoute({
    method: 'GET',
    path: '/admin/courses',
    summary: 'List the courses, drafts included',
    access: requireAdmin,
    query: pageQuerySchema,
    handle: (context, { query }) => listCourses(context, PUBLICATION_STATUSES, query),
  }),
  defineRoute({
    method: 'POST',
    path: '/admin/courses',
    summary: 'Add a course after the existing ones',
    access: requireAdmin,
    body: courseSchema,
    handle: (context, { actor, body }) => createCourse(context, actor.id, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/admin/course-order',
    summary: 'Reorder the courses',
    access: requireAdmin,
    body: reorderSchema,
    handle: (context, { body }) => reorderCourses(context, body.ids),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/courses/:courseId',
    summary: 'Read a course with its lessons, drafts included',
    access: requireAdmin,
    handle: (context, { params }) => getCourse(context, PUBLICATION_STATUSES, params.courseId),
  }),
  defineRoute({
    method: 'PUT',
    path: '/admin/courses/:courseId',
    summary: 'Edit, publish or unpublish a course',
    access: requireAdmin,
    body: courseSchema,
    handle: (context, { actor, params, body }) => updateCourse(context, actor.id, params.courseId, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/admin/courses/:courseId',
    summary: 'Delete a course with its lessons',
    access: requireAdmin,
    handle: (context, { actor, params }) => deleteCourse(context, actor.id, params.courseId),
  }),
  defineRoute({
    method: 'POST',
    path: '/admin/courses/:courseId/lessons',
    summary: 'Add a lesson at the end of a course',
    access: requireAdmin,
    body: lessonSchema,
    handle: (context, { actor, params, body }) => createLesson(context, actor.id, params.courseId, body),
  }),
  defineRoute({
    method: 'PUT',
    path: '/admin/courses/:courseId/lesson-order',
    summary: "Reorder a course's lessons",
    access: requireAdmin,
    body: reorderSchema,
    handle: (context, { params, body }) => reorderLessons(context, params.courseId, body.ids),
  }),
  defineRoute({
    method: 'PUT',
    path: '/admin/courses/:courseId/lessons/:lessonId',
    summary: 'Edit, publish or unpublish a lesson',
    access: requireAdmin,
    body: lessonSchema,
    handle: (context, { actor, params, body }) => updateLesson(context, actor.id, params, body),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/admin/courses/:courseId/lessons/:lessonId',
    summary: 'Delete a lesson',
    access: requireAdmin,
    handle: (context, { actor, params }) => deleteLesson(context, actor.id, params),
  }),
];
