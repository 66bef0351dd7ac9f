import type { ServerModule } from '../platform/server-module';

export const plannerModule: ServerModule = { name: 'planner', routes: [] };
