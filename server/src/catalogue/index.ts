import type { ServerModule } from '../platform/server-module';

export const catalogueModule: ServerModule = { name: 'catalogue', routes: [] };
