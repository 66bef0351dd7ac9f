import { kitQuerySchema } from '@nahar/shared/planner/kit-query-schema';
import { allowAnyone, defineRoute } from '../platform/http/route';
import type { ServerModule } from '../platform/server-module';
import { findKits } from './find-kits';

export const plannerModule: ServerModule = {
  name: 'planner',
  routes: [
    defineRoute({
      method: 'GET',
      path: '/planner/kits',
      summary: 'Find the cheapest deliverable kits of at least the given ratings',
      access: allowAnyone,
      query: kitQuerySchema,
      handle: (context, { query }) => findKits(context, query),
    }),
  ],
};
