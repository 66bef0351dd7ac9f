import type { NavigatorScreenParams } from '@react-navigation/native';
import { defineRoutes } from '../../navigation/defineRoutes';

export type DashboardTabParams = {
  StoreOrders: { orderId?: string } | undefined;
  StoreProducts: { filter?: string } | undefined;
  /** `buyerId` selects the conversation with that buyer. `orderId` is attached to the next message. */
  StoreChats: { conversationId?: string; buyerId?: string; orderId?: string } | undefined;
  StoreReports: { from?: string; to?: string } | undefined;
  StoreStaff: undefined;
};

export type DashboardStackParams = {
  DashboardTabs:
    NavigatorScreenParams<DashboardTabParams> | { nextTab: keyof DashboardTabParams } | undefined;
  ProductForm: { productId?: string } | undefined;
  ImportProducts: undefined;
  CannedReplies: undefined;
  StoreSupport: undefined;
  FirstSteps: undefined;
  StoreSettings: undefined;
  StoreProfile: undefined;
  StoreDelivery: undefined;
  StorePolicy: undefined;
  StoreTransfer: undefined;
};

export type DashboardParams = {
  Dashboard: { storeId: string };
};

export const DASHBOARD_TAB_PATHS: Record<keyof DashboardTabParams, string> = {
  StoreOrders: 'orders/:orderId?',
  StoreProducts: 'products',
  StoreChats: 'chats/:conversationId?',
  StoreReports: 'reports',
  StoreStaff: 'staff',
};

export const dashboardRoutes = defineRoutes<DashboardParams>(() => import('../backOffice'), {
  Dashboard: {
    path: 'dashboard/:storeId',
    tab: 'Profile',
    signedIn: true,
    fullWindow: true,
    initialRouteName: 'DashboardTabs',
    screens: {
      DashboardTabs: { screens: DASHBOARD_TAB_PATHS },
      ProductForm: 'products/form/:productId?',
      ImportProducts: 'products/import',
      CannedReplies: 'canned-replies',
      StoreSupport: 'support',
      FirstSteps: 'first-steps',
      StoreSettings: 'settings',
      StoreProfile: 'settings/profile',
      StoreDelivery: 'settings/delivery',
      StorePolicy: 'settings/policy',
      StoreTransfer: 'settings/transfer',
    },
  },
});
