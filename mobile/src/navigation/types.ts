import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AdminParams } from '../screens/admin/routes';
import type { AuthParams } from '../screens/auth/routes';
import type { CartParams } from '../screens/cart/routes';
import type { CatalogueParams } from '../screens/catalogue/routes';
import type { ChatParams } from '../screens/chat/routes';
import type { CheckoutParams } from '../screens/checkout/routes';
import type { DashboardParams } from '../screens/dashboard/routes';
import type { LearnParams } from '../screens/learn/routes';
import type { NotificationsParams } from '../screens/notifications/routes';
import type { OrdersParams } from '../screens/orders/routes';
import type { PlannerParams } from '../screens/planner/routes';
import type { ProfileParams } from '../screens/profile/routes';
import type { ReviewsParams } from '../screens/reviews/routes';
import type { StoreApplicationParams } from '../screens/storeApplication/routes';
import type { TabName } from './tabs';

type ScreenParams = AdminParams &
  AuthParams &
  CartParams &
  CatalogueParams &
  ChatParams &
  CheckoutParams &
  DashboardParams &
  LearnParams &
  NotificationsParams &
  OrdersParams &
  PlannerParams &
  ProfileParams &
  ReviewsParams &
  StoreApplicationParams;

export type TabParams = Pick<ScreenParams, TabName>;

export type RootStackParams = Omit<ScreenParams, TabName> & {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NotFound: undefined;
};

export type AppNavigation = NativeStackNavigationProp<RootStackParams>;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
  navigation: Name extends keyof RootStackParams
    ? NativeStackNavigationProp<RootStackParams, Name>
    : AppNavigation;
}
