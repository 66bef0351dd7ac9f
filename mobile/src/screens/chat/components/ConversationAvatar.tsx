import { getCounterpartKind } from '@nahar/shared/chat/counterpart';
import type { Conversation } from '@nahar/shared/chat/types';
import { IconDisc, StoreAvatar } from '../../../components';

export function ConversationAvatar({ conversation, size }: { conversation: Conversation; size: number }) {
  const kind = getCounterpartKind(conversation);
  if (kind === 'store' && conversation.store) return <StoreAvatar store={conversation.store} size={size} />;
  if (kind === 'buyer') return <IconDisc name="account" tone="info" size={size} />;
  return <IconDisc name="headset" size={size} />;
}
