import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { progressChangesSchema } from '@nahar/shared/courses/schemas';
import { requireUser } from '../accounts/access';
import { allowAnyone, defineRoute } from '../platform/http/route';
import { readDiagram } from './diagrams';
import { getCourse, listCourses } from './get-courses';
import { applyProgressChanges, listProgress } from './progress';

export const readerRoutes = [
  defineRoute({
    method: 'GET',
    path: '/courses',
    summary: 'List the published courses with their lesson titles',
    access: allowAnyone,
    query: pageQuerySchema,
    handle: (context, { query }) => listCourses(context, ['published'], query),
  }),
  defineRoute({
    method: 'GET',
    path: '/courses/:id',
    summary: 'Read a published course with its published lessons',
    access: allowAnyone,
    handle: (context, { params }) => getCourse(context, ['published'], params.id),
  }),
  defineRoute({
    method: 'GET',
    path: '/diagrams/:fileName',
    summary: 'Download a diagram of the shipped courses',
    access: allowAnyone,
    async handle(_context, { params, reply }) {
      const diagram = await readDiagram(params.fileName);
      reply.type('image/webp').header('cache-control', 'public, max-age=604800');
      return diagram;
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/me/lesson-progress',
    summary: 'Read the lessons that the user has marked done',
    access: requireUser,
    handle: async (context, { actor }) => ({ progress: await listProgress(context, actor.id) }),
  }),
  defineRoute({
    method: 'PATCH',
    path: '/me/lesson-progress',
    summary: 'Mark lessons done or not done, and return the merged progress',
    access: requireUser,
    body: progressChangesSchema,
    async handle(context, { actor, body }) {
      await applyProgressChanges(context, actor.id, body.changes);
      return { progress: await listProgress(context, actor.id) };
    },
  }),
];
