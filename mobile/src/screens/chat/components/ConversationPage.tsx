import type { Conversation } from '@nahar/shared/chat/types';
import { useGetConversationQuery, useOpenConversationQuery } from '../../../api/chatApi';
import { AsyncContent, getVisibleData, Screen, type AsyncQuery } from '../../../components';
import { useChatText } from '../../../i18n/chat';
import type { DraftCard } from '../hooks/useDraftAttachments';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ThreadSkeleton } from './MessageList';
import { Thread } from './Thread';

/** The skeleton or the error of a conversation that has not loaded. */
export function ConversationFallback({ query }: { query: AsyncQuery<Conversation> }) {
  const t = useChatText();
  return (
    <Screen title={t('conversation')} scroll={false}>
      <AsyncContent query={query} skeleton={<ThreadSkeleton />}>
        {() => <ThreadSkeleton />}
      </AsyncContent>
    </Screen>
  );
}

/** A conversation as a whole screen, for whichever side the viewer is on. */
export function ConversationPage({ conversationId, card }: { conversationId: string; card?: DraftCard }) {
  const query = useGetConversationQuery(conversationId);
  const conversation = getVisibleData(query);
  if (!conversation) return <ConversationFallback query={query} />;
  return (
    <Screen
      key={conversationId}
      scroll={false}
      header={<ConversationHeader conversation={conversation} />}
      footer={<Composer conversation={conversation} card={card} />}
    >
      <Thread conversation={conversation} />
    </Screen>
  );
}

export function StoreSupportPage({ storeId }: { storeId: string }) {
  const query = useOpenConversationQuery({ type: 'official', storeId });
  const conversation = getVisibleData(query);
  return conversation ? (
    <ConversationPage conversationId={conversation.id} />
  ) : (
    <ConversationFallback query={query} />
  );
}
