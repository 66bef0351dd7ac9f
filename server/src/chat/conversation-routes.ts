import { pageQuerySchema } from '@nahar/shared/api/pagination';
import { attachmentIdsSchema, messagesQuerySchema, openConversationSchema } from '@nahar/shared/chat/schemas';
import { requireUser } from '../accounts/access';
import { defineRoute } from '../platform/http/route';
import { listConversationOrders, readAttachments } from './attachments';
import { getReplyStoreId, listCannedReplies } from './canned-replies';
import { listMessages } from './list-messages';
import { markConversationAnswered } from './mark-conversation';
import { requireConversationMember } from './members';
import { openConversation } from './open-conversation';
import { readConversation } from './select-conversations';

export const conversationRoutes = [
  defineRoute({
    method: 'POST',
    path: '/conversations',
    summary: 'Return the existing or a new conversation',
    access: requireUser,
    body: openConversationSchema,
    handle: (context, { actor, body }) => openConversation(context, actor, body),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/:id',
    summary: 'Read a conversation as one of its members',
    access: requireConversationMember,
    handle: (context, { actor: conversation }) => readConversation(context, conversation),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'List messages newest first or, with `after`, the later ones oldest first',
    access: requireConversationMember,
    query: messagesQuerySchema,
    handle: (context, { actor: conversation, query }) => listMessages(context, conversation.id, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/:id/orders',
    summary: "List the orders between the conversation's parties, without phones and addresses",
    access: requireConversationMember,
    query: pageQuerySchema,
    handle: (context, { actor: conversation, query }) => listConversationOrders(context, conversation, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/:id/attachments',
    summary: 'Preview the product or order card of a message before it is sent',
    access: requireConversationMember,
    query: attachmentIdsSchema,
    handle: (context, { actor: conversation, query }) => readAttachments(context, conversation, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/conversations/:id/canned-replies',
    summary: 'List the canned replies that the conversation offers',
    access: requireConversationMember,
    handle: (context, { actor: conversation }) => listCannedReplies(context, getReplyStoreId(conversation)),
  }),
  defineRoute({
    method: 'POST',
    path: '/conversations/:id/answered',
    summary: 'Mark a conversation as needing no reply',
    access: requireConversationMember,
    handle: (context, { actor: conversation }) => markConversationAnswered(context, conversation),
  }),
];
