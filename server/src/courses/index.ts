import { SHIPPED_COURSES } from '../../content/courses/manifest';
import type { ServerModule } from '../platform/server-module';
import { editorRoutes } from './editor-routes';
import { installCourses } from './install-courses';
import { listProgress } from './progress';
import { readerRoutes } from './reader-routes';

export const coursesModule: ServerModule = {
  name: 'courses',
  routes: [...readerRoutes, ...editorRoutes],
  installContent: (context) => installCourses(context, SHIPPED_COURSES),
  exportUserData: async (context, user) => ({ lessonProgress: await listProgress(context, user.id) }),
  async eraseUserData({ database }, user) {
    await database.deleteFrom('lessonProgress').where('userId', '=', user.id).execute();
  },
};
