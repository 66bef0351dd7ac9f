import { SUPPORT_NAME } from '@nahar/shared/chat/counterpart';
import type { Conversation } from '@nahar/shared/chat/types';
import { useListConversationsInfiniteQuery } from '../../api/chatApi';
import { Card, EmptyState, IconDisc, ListRow, PagedList, Screen } from '../../components';
import { useLanguage } from '../../i18n';
import { useChatText } from '../../i18n/chat';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { ConversationRow, ROW_AVATAR_SIZE } from './components/ConversationRow';

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>) {
  const t = useChatText();
  const language = useLanguage();
  const query = useListConversationsInfiniteQuery();
  const firstPage = query.data?.pages[0]?.items;
  const hasStoreChats = firstPage?.some(({ type }) => type === 'store');

  // The server lists the support thread first once it has a message. Until then, this row stands in its place.
  const supportEntry = firstPage && firstPage[0]?.type !== 'official' && (
    <Card onPress={() => navigation.navigate('NewConversation')}>
      <ListRow
        leading={<IconDisc name="headset" size={ROW_AVATAR_SIZE} />}
        title={SUPPORT_NAME[language]}
        subtitle={t('supportHint')}
      />
    </Card>
  );
  const emptyState = (
    <EmptyState
      icon="chat-processing-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => navigation.navigate('Stores') }}
    />
  );

  function renderConversation(conversation: Conversation) {
    return (
      <>
        <ConversationRow
          conversation={conversation}
          onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        />
        {!hasStoreChats && emptyState}
      </>
    );
  }

  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle')}
      showBack={false}
      scroll={false}
      actions={
        <>
          <CartButton />
          <InboxButton />
        </>
      }
    >
      <PagedList query={query} header={supportEntry} renderItem={renderConversation} empty={emptyState} />
    </Screen>
  );
}
