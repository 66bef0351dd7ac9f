import { defineRoutes } from '../../navigation/defineRoutes';

export type ChatParams = {
  Chats: undefined;
  Conversation: { conversationId: string; productId?: string; orderId?: string };
  /** Without `storeId`, opens official support. With `buyerId`, the store writes to that buyer. */
  NewConversation: { storeId?: string; buyerId?: string; productId?: string; orderId?: string } | undefined;
};

export const chatRoutes = defineRoutes<ChatParams>(() => import('./screens'), {
  Chats: { path: 'chats', tab: 'Chats', signedIn: true },
  Conversation: { path: 'chats/:conversationId', tab: 'Chats', signedIn: true },
  NewConversation: { path: 'chats/new', tab: 'Chats', signedIn: true },
});
