import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  useListAgentConversationsInfiniteQuery,
  useOpenConversationQuery,
  type AgentInboxFilter,
} from '../../../api/chatApi';
import { AsyncContent, EmptyState, PagedList } from '../../../components';
import { SplitView } from '../../../components/data';
import { useChatText } from '../../../i18n/chat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsWide } from '../../../theme';
import type { DraftCard } from '../hooks/useDraftAttachments';
import { ConversationPane } from './ConversationPane';
import { ConversationRow } from './ConversationRow';
import { ThreadSkeleton } from './MessageList';

const LIST_WIDTH = 320;

interface AgentInboxProps {
  filter: AgentInboxFilter;
  header: ReactNode;
  /** The conversation beside the list. A narrow screen opens it as a screen of its own. */
  selectedId: string | undefined;
  /** In place of `selectedId`: selects the store's conversation with this buyer, creating it if needed. */
  buyerId?: string;
  /** Goes with the next message to `buyerId`. */
  card?: DraftCard;
  onSelect: (conversationId: string | undefined) => void;
}

/** The inbox of a store or of official support. */
export function AgentInbox({ filter, header, selectedId, buyerId, card, onSelect }: AgentInboxProps) {
  const t = useChatText();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const navigation = useAppNavigation();
  const query = useListAgentConversationsInfiniteQuery(filter);
  const buyerQuery = useOpenConversationQuery(
    buyerId ? { type: 'store', storeId: filter.storeId, buyerId } : skipToken,
  );
  const activeId = buyerQuery.currentData?.id ?? selectedId;

  function openScreen(conversationId: string, orderId?: string) {
    navigation.navigate('Conversation', { conversationId, orderId });
  }

  const moveSelectionToScreen = useEffectEvent((conversationId: string) => {
    onSelect(undefined);
    openScreen(conversationId, card?.orderId);
  });
  useEffect(() => {
    if (activeId && isFocused && !isWide) moveSelectionToScreen(activeId);
  }, [activeId, isFocused, isWide]);

  function renderDetail() {
    if (!buyerId)
      return selectedId ? <ConversationPane key={selectedId} conversationId={selectedId} /> : null;
    return (
      <AsyncContent query={buyerQuery} skeleton={<ThreadSkeleton />}>
        {({ id }) => <ConversationPane key={id} conversationId={id} card={card} />}
      </AsyncContent>
    );
  }

  const list = (
    <PagedList
      query={query}
      header={header}
      empty={
        <EmptyState icon="forum-outline" title={t('agent.emptyTitle')} message={t('agent.emptyMessage')} />
      }
      renderItem={(conversation) => (
        <ConversationRow
          conversation={conversation}
          selected={conversation.id === activeId}
          onPress={() => (isWide ? onSelect(conversation.id) : openScreen(conversation.id))}
        />
      )}
    />
  );

  if (!isWide) return list;
  return (
    <SplitView
      list={list}
      listWidth={LIST_WIDTH}
      detail={renderDetail()}
      placeholder={
        <EmptyState
          icon="chat-processing-outline"
          title={t('agent.selectTitle')}
          message={t('agent.selectMessage')}
        />
      }
    />
  );
}
