import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useListAgentConversationsInfiniteQuery, type AgentInboxFilter } from '../../../api/chatApi';
import { EmptyState, PagedList } from '../../../components';
import { SplitView } from '../../../components/data';
import { useChatText } from '../../../i18n/chat';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useIsWide } from '../../../theme';
import { ConversationPane } from './ConversationPane';
import { ConversationRow } from './ConversationRow';

const LIST_WIDTH = 320;

interface AgentInboxProps {
  filter: AgentInboxFilter;
  header: ReactNode;
  /** The conversation beside the list. A narrow screen opens it as a screen of its own. */
  selectedId: string | undefined;
  onSelect: (conversationId: string | undefined) => void;
}

/** The inbox of a store or of official support. */
export function AgentInbox({ filter, header, selectedId, onSelect }: AgentInboxProps) {
  const t = useChatText();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const navigation = useAppNavigation();
  const query = useListAgentConversationsInfiniteQuery(filter);

  function openScreen(conversationId: string) {
    navigation.navigate('Conversation', { conversationId });
  }

  const moveSelectionToScreen = useEffectEvent((conversationId: string) => {
    onSelect(undefined);
    openScreen(conversationId);
  });
  useEffect(() => {
    if (selectedId && isFocused && !isWide) moveSelectionToScreen(selectedId);
  }, [selectedId, isFocused, isWide]);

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
          selected={conversation.id === selectedId}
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
      detail={selectedId ? <ConversationPane key={selectedId} conversationId={selectedId} /> : null}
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
