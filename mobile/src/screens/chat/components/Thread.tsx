import type { Conversation } from '@nahar/shared/chat/types';
import { CannedReplyChips } from './CannedReplyChips';
import { MarkAnsweredButton } from './MarkAnsweredButton';
import { MessageList } from './MessageList';

/** Everything between a conversation's header and its composer, for buyers, stores and admins alike. */
export function Thread({ conversation }: { conversation: Conversation }) {
  const { side, unanswered, store } = conversation;
  return (
    <>
      <MessageList conversation={conversation} />
      {side === 'agent' && unanswered && <MarkAnsweredButton conversation={conversation} />}
      {store?.status !== 'closed' && <CannedReplyChips conversation={conversation} />}
    </>
  );
}
