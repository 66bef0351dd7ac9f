import type { Page } from '@nahar/shared/api/pagination';
import type { AttachmentIds, CannedReplyInput, OpenConversationInput } from '@nahar/shared/chat/schemas';
import type {
  Attachments,
  CannedReply,
  Conversation,
  OrderAttachment,
  SupportParty,
} from '@nahar/shared/chat/types';
import { baseApi } from './baseApi';
import { cursorPagination, type Cursor } from './pagination';

/** A store's chat or, without `storeId`, official support. */
export interface AgentScope {
  storeId?: string;
}

export interface AgentInboxFilter extends AgentScope {
  party?: SupportParty;
}

function getScopePath({ storeId }: AgentScope): string {
  return storeId ? `/stores/${storeId}` : '/admin';
}

const chatApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Conversation', 'CannedReply', 'OrderList', 'Admin'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listConversations: build.infiniteQuery<Page<Conversation>, void, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ pageParam }) => ({ url: '/conversations', params: { cursor: pageParam } }),
        providesTags: ['Conversation'],
      }),
      listAgentConversations: build.infiniteQuery<Page<Conversation>, AgentInboxFilter, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: `${getScopePath(queryArg)}/conversations`,
          params: { party: queryArg.party, cursor: pageParam },
        }),
        providesTags: ['Conversation'],
      }),
      /** A query despite its method, because the route is idempotent. */
      openConversation: build.query<Conversation, OpenConversationInput>({
        query: (data) => ({ url: '/conversations', method: 'POST', data }),
      }),
      getConversation: build.query<Conversation, string>({
        query: (conversationId) => ({ url: `/conversations/${encodeURIComponent(conversationId)}` }),
        providesTags: ['Conversation'],
      }),
      markAnswered: build.mutation<unknown, string>({
        query: (conversationId) => ({
          url: `/conversations/${conversationId}/answered`,
          method: 'POST',
          data: {},
        }),
        invalidatesTags: ['Conversation'],
      }),
      getAttachments: build.query<Attachments, AttachmentIds & { conversationId: string }>({
        query: ({ conversationId, ...params }) => ({
          url: `/conversations/${conversationId}/attachments`,
          params,
        }),
      }),
      listConversationOrders: build.infiniteQuery<Page<OrderAttachment>, string, Cursor>({
        infiniteQueryOptions: cursorPagination,
        query: ({ queryArg, pageParam }) => ({
          url: `/conversations/${queryArg}/orders`,
          params: { cursor: pageParam },
        }),
        providesTags: ['OrderList'],
      }),
      listConversationReplies: build.query<Page<CannedReply>, string>({
        query: (conversationId) => ({ url: `/conversations/${conversationId}/canned-replies` }),
        providesTags: ['CannedReply'],
      }),
      listCannedReplies: build.query<Page<CannedReply>, AgentScope>({
        query: (scope) => ({ url: `${getScopePath(scope)}/canned-replies` }),
        providesTags: ['CannedReply'],
      }),
      /** Without `replyId`, adds a reply. */
      saveCannedReply: build.mutation<
        CannedReply,
        AgentScope & { replyId?: string; values: CannedReplyInput }
      >({
        query({ replyId, values, ...scope }) {
          const url = `${getScopePath(scope)}/canned-replies`;
          return replyId
            ? { url: `${url}/${replyId}`, method: 'PUT', data: values }
            : { url, method: 'POST', data: values };
        },
        invalidatesTags: ['CannedReply', 'Admin'],
      }),
      deleteCannedReply: build.mutation<unknown, AgentScope & { replyId: string }>({
        query: ({ replyId, ...scope }) => ({
          url: `${getScopePath(scope)}/canned-replies/${replyId}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['CannedReply', 'Admin'],
      }),
    }),
  });

export const {
  useListConversationsInfiniteQuery,
  useListAgentConversationsInfiniteQuery,
  useOpenConversationQuery,
  useGetConversationQuery,
  useMarkAnsweredMutation,
  useGetAttachmentsQuery,
  useListConversationOrdersInfiniteQuery,
  useListConversationRepliesQuery,
  useListCannedRepliesQuery,
  useSaveCannedReplyMutation,
  useDeleteCannedReplyMutation,
} = chatApi;
