import { defineRoutes } from '../../navigation/defineRoutes';

export type AdminStackParams = {
  AdminOverview: undefined;
  AdminApplications: { storeId?: string } | undefined;
  AdminStores: { storeId?: string } | undefined;
  AdminSupport: { conversationId?: string; party?: string } | undefined;
  AdminOrders: { orderId?: string } | undefined;
  AdminBuyers: undefined;
  AdminProducts: { storeId?: string; view?: 'hidden' } | undefined;
  AdminReviews: undefined;
  AdminAnswers: undefined;
  AdminCourses: undefined;
  AdminCourse: { courseId: string };
  AdminLesson: { courseId: string; lessonId: string };
  AdminLog: { storeId?: string } | undefined;
};

export type AdminParams = {
  Admin: undefined;
};

export const adminRoutes = defineRoutes<AdminParams>(() => import('../backOffice'), {
  Admin: {
    path: 'admin',
    tab: 'Profile',
    signedIn: true,
    fullWindow: true,
    initialRouteName: 'AdminOverview',
    screens: {
      AdminOverview: '',
      AdminApplications: 'applications/:storeId?',
      AdminStores: 'stores/:storeId?',
      AdminSupport: 'support/:conversationId?',
      AdminOrders: 'orders/:orderId?',
      AdminBuyers: 'buyers',
      AdminProducts: 'products',
      AdminReviews: 'reviews',
      AdminAnswers: 'answers',
      AdminCourses: 'courses',
      AdminCourse: 'courses/:courseId',
      AdminLesson: 'courses/:courseId/:lessonId',
      AdminLog: 'log',
    } satisfies Record<keyof AdminStackParams, string>,
  },
});
