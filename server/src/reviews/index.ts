import type { ServerModule } from '../platform/server-module';

export const reviewsModule: ServerModule = { name: 'reviews', routes: [] };
