// The counterpart is the side that the viewer of a conversation is talking to.
import type { Language, LocalizedText } from '../language';
import type { Conversation } from './types';

export const SUPPORT_NAME: LocalizedText = { ar: 'دعم نهار', en: 'Nahar support' };
const UNNAMED_BUYER: LocalizedText = { ar: 'مشترٍ', en: 'Buyer' };

export function getCounterpartKind({ type, side, buyerId }: Conversation): 'buyer' | 'store' | 'official' {
  if (side === 'customer') return type;
  return buyerId ? 'buyer' : 'store';
}

export function getCounterpartStore(conversation: Conversation): Conversation['store'] {
  return getCounterpartKind(conversation) === 'store' ? conversation.store : null;
}

export function getCounterpartName(conversation: Conversation, language: Language): string {
  if (getCounterpartKind(conversation) === 'buyer') return conversation.buyerName ?? UNNAMED_BUYER[language];
  return getCounterpartStore(conversation)?.name ?? SUPPORT_NAME[language];
}
