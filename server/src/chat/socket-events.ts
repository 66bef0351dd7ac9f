import { conversationEventSchema, markReadSchema, sendMessageSchema } from '@nahar/shared/chat/schemas';
import { getOppositeSide, type TypingEvent } from '@nahar/shared/chat/types';
import { requireUser } from '../accounts/access';
import { emitToUsers } from '../platform/realtime/emit';
import { defineSocketEvent } from '../platform/realtime/socket-event';
import { markConversationRead } from './mark-conversation';
import { authorizeConversation, listSideUserIds } from './members';
import { sendMessage } from './send-message';

export const chatSocketEvents = [
  // Events go to the members' user rooms, so joining only verifies membership.
  defineSocketEvent({
    name: 'conversation:join',
    access: requireUser,
    payload: conversationEventSchema,
    async handle(context, { actor, payload }) {
      await authorizeConversation(context, actor, payload.conversationId);
    },
  }),
  defineSocketEvent({
    name: 'message:send',
    access: requireUser,
    payload: sendMessageSchema,
    handle: async (context, { actor, payload }) => ({ message: await sendMessage(context, actor, payload) }),
  }),
  defineSocketEvent({
    name: 'conversation:read',
    access: requireUser,
    payload: markReadSchema,
    handle: (context, { actor, payload }) => markConversationRead(context, actor, payload),
  }),
  defineSocketEvent({
    name: 'conversation:typing',
    access: requireUser,
    payload: conversationEventSchema,
    async handle(context, { actor, payload: { conversationId } }) {
      const conversation = await authorizeConversation(context, actor, conversationId);
      const recipientIds = await listSideUserIds(context, conversation, getOppositeSide(conversation.side));
      const event: TypingEvent = { conversationId, side: conversation.side };
      emitToUsers(context, recipientIds, 'conversation:typing', event);
    },
  }),
];
