import { adminRoutes } from '../screens/admin/routes';
import { authRoutes } from '../screens/auth/routes';
import { cartRoutes } from '../screens/cart/routes';
import { catalogueRoutes } from '../screens/catalogue/routes';
import { chatRoutes } from '../screens/chat/routes';
import { checkoutRoutes } from '../screens/checkout/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { learnRoutes } from '../screens/learn/routes';
import { notificationsRoutes } from '../screens/notifications/routes';
import { ordersRoutes } from '../screens/orders/routes';
import { plannerRoutes } from '../screens/planner/routes';
import { profileRoutes } from '../screens/profile/routes';
import { reviewsRoutes } from '../screens/reviews/routes';
import { storeApplicationRoutes } from '../screens/storeApplication/routes';
import type { RouteDefinition } from './defineRoutes';
import { isTabName } from './tabs';

const ROUTES: RouteDefinition[] = [
  ...adminRoutes,
  ...authRoutes,
  ...cartRoutes,
  ...catalogueRoutes,
  ...chatRoutes,
  ...checkoutRoutes,
  ...dashboardRoutes,
  ...learnRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...plannerRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...storeApplicationRoutes,
];

export const TAB_ROUTES = ROUTES.filter(({ name }) => isTabName(name));
export const STACK_ROUTES = ROUTES.filter(({ name }) => !isTabName(name));

export function findRoute(name: string | undefined): RouteDefinition | undefined {
  return ROUTES.find((route) => route.name === name);
}

/** Loads the area of the route `name` before it opens. The screen retries and reports a failed download. */
export function preloadRoute(name: string): void {
  findRoute(name)
    ?.loadArea()
    .catch(() => undefined);
}
