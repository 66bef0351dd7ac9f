import type { MarkReadInput, SendMessageInput } from '@nahar/shared/chat/schemas';
import type { Message, ReadEvent, TypingEvent } from '@nahar/shared/chat/types';
import type { AppNotification } from '@nahar/shared/notifications/types';
import type { OrderStatusEvent } from '@nahar/shared/orders/types';

/** The payload of each event that the server sends. */
export interface ServerEvents {
  'order:status': OrderStatusEvent;
  'notification:new': AppNotification;
  'notification:read': unknown;
  'account:changed': unknown;
  'message:new': Message;
  'conversation:read': ReadEvent;
  'conversation:typing': TypingEvent;
  'conversation:answered': unknown;
  /** The server lost its link to other server processes for a while, so events may be missing. */
  'sync:required': unknown;
}

/** The payload and the successful acknowledgement of each event that the app sends. */
export interface ClientEvents {
  'conversation:join': { payload: { conversationId: string }; ack: object };
  'conversation:typing': { payload: { conversationId: string }; ack: object };
  'conversation:read': { payload: MarkReadInput; ack: object };
  'message:send': { payload: SendMessageInput; ack: { message: Message } };
}
