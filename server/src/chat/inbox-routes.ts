import { inboxQuerySchema, supportInboxQuerySchema } from '@nahar/shared/chat/schemas';
import { requireAdmin, requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { requireStore } from '../stores/access';
import {
  countBuyerUnreadMessages,
  countStoreChats,
  countUnansweredSupportThreads,
} from './count-conversations';
import {
  listBuyerConversations,
  listStoreConversations,
  listSupportConversations,
} from './list-conversations';

export const inboxRoutes = [
  defineRoute({
    method: 'GET',
    path: '/conversations',
    summary: "List the buyer's conversations, official support first",
    access: requireUser,
    query: inboxQuerySchema,
    handle: (context, { actor, query }) => listBuyerConversations(context, actor.id, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/counts',
    summary: "Count the buyer's unread messages",
    access: requireUser,
    handle: async (context, { actor }) => ({
      unreadCount: await countBuyerUnreadMessages(context, actor.id),
    }),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/conversations',
    summary: "List the store's conversations with buyers, unanswered first",
    access: requireStore('chat'),
    query: inboxQuerySchema,
    handle: (context, { params, query }) => listStoreConversations(context, params.storeId, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/stores/:storeId/conversations/counts',
    summary: "Count the store's unanswered conversations and unread support messages",
    access: requireStore('chat'),
    handle: (context, { params }) => countStoreChats(context, params.storeId),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/conversations',
    summary: "List buyers' or stores' support threads, unanswered first",
    access: requireAdmin,
    query: supportInboxQuerySchema,
    handle: (context, { query }) => listSupportConversations(context, query.party, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/admin/conversations/counts',
    summary: 'Count the unanswered support threads',
    access: requireAdmin,
    handle: countUnansweredSupportThreads,
  }),
];
