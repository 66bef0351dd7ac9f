import type { ConversationSide, ConversationType } from '@nahar/shared/chat/types';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

interface ConversationsTable {
  id: Generated<string>;
  type: ConversationType;
  buyerId: string | null;
  storeId: string | null;
  /** Also the sequence of the last message. */
  messageCount: Generated<number>;
  lastMessageId: string | null;
  lastMessageAt: string | null;
  unanswered: Generated<boolean>;
  customerReadSequence: Generated<number>;
  customerUnreadCount: Generated<number>;
  /** The staff of a store, like the admins, share one read position. */
  agentReadSequence: Generated<number>;
  agentUnreadCount: Generated<number>;
}

export type ConversationRow = Selectable<ConversationsTable>;

declare module '../platform/database/tables' {
  interface Tables {
    conversations: ConversationsTable;
    messages: {
      id: Generated<string>;
      conversationId: string;
      sequence: number;
      clientId: string;
      side: ConversationSide;
      senderId: string | null;
      text: string;
      photoUrl: string | null;
      productId: string | null;
      orderId: string | null;
      automatic: Generated<boolean>;
      createdAt: Generated<string>;
    };
    cannedReplies: {
      id: Generated<string>;
      storeId: string | null;
      scope: GeneratedAlways<ConversationType>;
      question: string;
      answer: string;
      keywords: Generated<string>;
    };
    installedAnswers: { key: string };
  }
}
