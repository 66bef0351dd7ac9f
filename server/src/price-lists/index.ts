import type { ServerModule } from '../platform/server-module';
import { priceListRoutes } from './routes';

export const priceListsModule: ServerModule = { name: 'price-lists', routes: priceListRoutes };
