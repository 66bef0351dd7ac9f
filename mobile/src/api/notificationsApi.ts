import type { NotificationPage } from '@nahar/shared/notifications/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

export const notificationsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Notification'] }).injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notification'],
    }),
    getUnreadNotificationCount: build.query<number, void>({
      query: () => ({ url: '/notifications', params: { limit: 1 } }),
      transformResponse: (page: NotificationPage) => page.unreadCount,
      providesTags: ['Notification'],
    }),
    /** Without `ids`, marks every notification. */
    markNotificationsRead: build.mutation<unknown, { ids?: string[] }>({
      query: (data) => ({ url: '/notifications/read', method: 'POST', data }),
      invalidatesTags: ['Notification'],
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
