import { SUPPORT_NAME } from '@nahar/shared/chat/counterpart';
import type { Conversation } from '@nahar/shared/chat/types';
import { useListConversationsInfiniteQuery } from '../../api/chatApi';
import { Card, EmptyState, Icon, IconDisc, PagedList, Row, Screen, Stack, Text } from '../../components';
import { useLanguage } from '../../i18n';
import { useChatText } from '../../i18n/chat';
import { CartButton, InboxButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { ConversationRow, ROW_AVATAR_SIZE } from './components/ConversationRow';

const HEADER_ACTIONS = (
  <>
    <CartButton />
    <InboxButton />
  </>
);

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>) {
  const t = useChatText();
  const language = useLanguage();
  const query = useListConversationsInfiniteQuery();
  const firstPage = query.data?.pages[0]?.items;
  const hasStoreChats = firstPage?.some(({ type }) => type === 'store');

  // The server lists the support thread first once it has a message. Until then, this row opens it.
  const supportEntry = firstPage && firstPage[0]?.type !== 'official' && (
    <Card onPress={() => navigation.navigate('NewConversation')}>
      <Row gap="md">
        <IconDisc name="headset" size={ROW_AVATAR_SIZE} />
        <Stack flex gap="xs">
          <Text variant="subheading">{SUPPORT_NAME[language]}</Text>
          <Text variant="small" tone="muted">
            {t('supportHint')}
          </Text>
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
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
      actions={HEADER_ACTIONS}
    >
      <PagedList query={query} header={supportEntry} renderItem={renderConversation} empty={emptyState} />
    </Screen>
  );
}
