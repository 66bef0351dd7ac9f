import type { ServerModule } from '../platform/server-module';

export const chatModule: ServerModule = { name: 'chat', routes: [] };
