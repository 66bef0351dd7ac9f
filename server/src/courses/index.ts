import type { ServerModule } from '../platform/server-module';

export const coursesModule: ServerModule = { name: 'courses', routes: [] };
