import type { ServerModule } from '../platform/server-module';

export const priceListsModule: ServerModule = { name: 'price-lists', routes: [] };
