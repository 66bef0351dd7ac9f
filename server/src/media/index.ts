import type { ServerModule } from '../platform/server-module';

export const mediaModule: ServerModule = { name: 'media', routes: [] };
