import type { Product } from '../catalogue/types';
import type { Order } from '../orders/types';
import type { StoreStatus, StoreSummary } from '../stores/types';

export const CONVERSATION_TYPES = ['store', 'official'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

/** The customer is the buyer, or the store in its support thread. The agent is the store, or the admins. */
export type ConversationSide = 'customer' | 'agent';

export function getOppositeSide(side: ConversationSide): ConversationSide {
  return side === 'customer' ? 'agent' : 'customer';
}

/** The two inboxes of official support. */
export const SUPPORT_PARTIES = ['buyers', 'stores'] as const;
export type SupportParty = (typeof SUPPORT_PARTIES)[number];

export const CANNED_REPLY_LIMITS = { count: 100, questionLength: 120, keywordsLength: 300 } as const;

export interface ProductAttachment extends Pick<
  Product,
  'id' | 'title' | 'category' | 'priceIqd' | 'offerPriceIqd'
> {
  photo: string | null;
}

/** An order as chat shows it: without the buyer's phone and address. */
export type OrderAttachment = Pick<Order, 'id' | 'storeId' | 'number' | 'status' | 'totalIqd' | 'items'>;

export interface Attachments {
  product: ProductAttachment | null;
  order: OrderAttachment | null;
}

/** Also the payload of the `message:new` socket event. */
export interface Message extends Attachments {
  id: string;
  conversationId: string;
  clientId: string;
  /** The position in the conversation, from 1 and without gaps, so a client can detect a missed message. */
  sequence: number;
  side: ConversationSide;
  /** Null for an automatic answer. */
  senderId: string | null;
  text: string;
  photoUrl: string | null;
  /** The message had a product card, and `product` is null because that product is no longer listed. */
  productUnavailable: boolean;
  automatic: boolean;
  /** Whether the opposite side has read it. */
  read: boolean;
  createdAt: string;
}

export interface MessagePreview extends Pick<Message, 'side' | 'text'> {
  attachmentKind: 'photo' | 'product' | 'order' | null;
}

/** A conversation as one of its members sees it. */
export interface Conversation {
  id: string;
  type: ConversationType;
  /** Null in a store's support thread. */
  buyerId: string | null;
  buyerName: string | null;
  /** Null in a buyer's support thread. */
  storeId: string | null;
  store: (StoreSummary & { status: StoreStatus; contactPhone: string | null }) | null;
  /** The viewer's side. */
  side: ConversationSide;
  unreadCount: number;
  /** The customer is waiting for a person to reply. */
  unanswered: boolean;
  lastMessage: MessagePreview | null;
  lastMessageAt: string | null;
}

export interface StoreChatCounts {
  unansweredCount: number;
  supportUnreadCount: number;
}

/** The number of unanswered threads in each support inbox. */
export type SupportCounts = Record<SupportParty, number>;

/** Payload of the `conversation:typing` socket event. */
export interface TypingEvent {
  conversationId: string;
  side: ConversationSide;
}

/** Payload of the `conversation:read` socket event: `side` has read every message up to `sequence`. */
export interface ReadEvent extends TypingEvent {
  sequence: number;
}

export interface CannedReply {
  id: string;
  scope: ConversationType;
  storeId: string | null;
  question: string;
  answer: string;
  /** Other words that buyers use for the question. They affect suggestions only. */
  keywords: string;
}
