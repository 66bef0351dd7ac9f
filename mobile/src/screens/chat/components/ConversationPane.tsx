import { getCounterpartName } from '@nahar/shared/chat/counterpart';
import type { Conversation } from '@nahar/shared/chat/types';
import { useWindowDimensions } from 'react-native';
import { useGetConversationQuery } from '../../../api/chatApi';
import { AsyncContent, Divider, Footer, Row, Stack, Text } from '../../../components';
import { SplitView } from '../../../components/data';
import { useLanguage } from '../../../i18n';
import { useTheme } from '../../../theme';
import type { DraftCard } from '../hooks/useDraftAttachments';
import { Composer } from './Composer';
import { ConversationAvatar } from './ConversationAvatar';
import { CounterpartStatus } from './CounterpartStatus';
import { ThreadSkeleton } from './MessageList';
import { OrdersButton, OrdersPanel } from './OrdersPanel';
import { Thread } from './Thread';

const ORDERS_PANEL_WIDTH = 280;

/** An agent's conversation beside the inbox on a wide screen. */
export function ConversationPane({ conversationId, card }: { conversationId: string; card?: DraftCard }) {
  const language = useLanguage();
  const { sizes } = useTheme();
  const hasOrdersPanel = useWindowDimensions().width >= sizes.wideContent;
  const query = useGetConversationQuery(conversationId);

  function renderThread(conversation: Conversation) {
    return (
      <>
        <Row gap="md" padding="md">
          <ConversationAvatar conversation={conversation} size={40} />
          <Stack flex gap="none">
            <Text role="heading" aria-level={2} variant="subheading" numberOfLines={1} userText>
              {getCounterpartName(conversation, language)}
            </Text>
            <CounterpartStatus conversation={conversation} />
          </Stack>
          {!hasOrdersPanel && <OrdersButton conversation={conversation} />}
        </Row>
        <Divider />
        <Thread conversation={conversation} />
        <Footer>
          <Composer conversation={conversation} card={card} />
        </Footer>
      </>
    );
  }

  return (
    <AsyncContent query={query} skeleton={<ThreadSkeleton />}>
      {(conversation) => (
        <SplitView
          list={renderThread(conversation)}
          detail={hasOrdersPanel && <OrdersPanel conversation={conversation} />}
          detailWidth={ORDERS_PANEL_WIDTH}
        />
      )}
    </AsyncContent>
  );
}
