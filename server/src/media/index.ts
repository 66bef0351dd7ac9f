import type { ServerModule } from '../platform/server-module';
import { mediaRoutes } from './routes';

export const mediaModule: ServerModule = { name: 'media', routes: mediaRoutes };
