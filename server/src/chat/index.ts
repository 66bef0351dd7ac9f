import type { ServerModule } from '../platform/server-module';
import { cannedReplyRoutes } from './canned-reply-routes';
import { conversationRoutes } from './conversation-routes';
import { inboxRoutes } from './inbox-routes';
import { installAnswers } from './install-answers';
import { pushChatMessageJob } from './push-chat-message';
import { chatSocketEvents } from './socket-events';
import { eraseChatData, exportConversations } from './user-data';

export const chatModule: ServerModule = {
  name: 'chat',
  routes: [...inboxRoutes, ...conversationRoutes, ...cannedReplyRoutes],
  socketEvents: chatSocketEvents,
  jobs: [pushChatMessageJob],
  installContent: installAnswers,
  exportUserData: async (context, user) => ({ conversations: await exportConversations(context, user.id) }),
  eraseUserData: eraseChatData,
};
