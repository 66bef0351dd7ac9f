// Separate from chatApi, because the tab badge makes this module part of the entry bundle.
import type { StoreChatCounts, SupportCounts } from '@nahar/shared/chat/types';
import { baseApi } from './baseApi';

export const chatCountsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Conversation'] }).injectEndpoints({
  endpoints: (build) => ({
    getBuyerChatCounts: build.query<{ unreadCount: number }, void>({
      query: () => ({ url: '/conversations/counts' }),
      providesTags: ['Conversation'],
    }),
    getStoreChatCounts: build.query<StoreChatCounts, string>({
      query: (storeId) => ({ url: `/stores/${storeId}/conversations/counts` }),
      providesTags: ['Conversation'],
    }),
    getSupportCounts: build.query<SupportCounts, void>({
      query: () => ({ url: '/admin/conversations/counts' }),
      providesTags: ['Conversation'],
    }),
  }),
});

export const { useGetBuyerChatCountsQuery, useGetSupportCountsQuery } = chatCountsApi;

export function useStoreChatCounts(storeId: string, enabled = true): StoreChatCounts {
  const { currentData } = chatCountsApi.useGetStoreChatCountsQuery(storeId, { skip: !enabled });
  return currentData ?? { unansweredCount: 0, supportUnreadCount: 0 };
}
