import type { ServerModule } from '../platform/server-module';

export const adminModule: ServerModule = { name: 'admin', routes: [] };
