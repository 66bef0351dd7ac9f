import type { ServerModule } from '../platform/server-module';

export const reportsModule: ServerModule = { name: 'reports', routes: [] };
