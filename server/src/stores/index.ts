import type { ServerModule } from '../platform/server-module';

export const storesModule: ServerModule = { name: 'stores', routes: [] };
