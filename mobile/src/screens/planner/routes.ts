import { defineRoutes } from '../../navigation/defineRoutes';

export type PlannerParams = {
  Planner: undefined;
};

export const plannerRoutes = defineRoutes<PlannerParams>(() => import('./screens'), {
  Planner: { path: 'planner', tab: 'Learn' },
});
