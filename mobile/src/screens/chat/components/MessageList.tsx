import type { Conversation, Message } from '@nahar/shared/chat/types';
import { useEffect, useRef, useState } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { useLoadOlderMessagesMutation } from '../../../api/threadApi';
import { AsyncContent, IconButton, SkeletonList, Spinner, Stack } from '../../../components';
import { RetryBanner } from '../../../components/feedback/RetryBanner';
import { useChatText } from '../../../i18n/chat';
import type { OutgoingMessage } from '../../../store/chatDraftsSlice';
import { createStyles } from '../../../theme';
import { useMarkRead } from '../hooks/useMarkRead';
import { useOpenOrder } from '../hooks/useOpenOrder';
import { useThread } from '../hooks/useThread';
import { PendingMessage } from './PendingMessage';
import { StoredMessage } from './StoredMessage';
import { ThreadIntro } from './ThreadIntro';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 200;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

export function ThreadSkeleton() {
  return (
    <Stack flex justify="end" padding="lg">
      <SkeletonList count={3} height={56} />
    </Stack>
  );
}

/** The list is inverted: index 0 is at the bottom, its header is below and its footer is above. */
export function MessageList({ conversation }: { conversation: Conversation }) {
  const t = useChatText();
  const styles = useStyles();
  const listRef = useRef<FlatList<Message | OutgoingMessage>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const { query, messages, outgoingMessages } = useThread(conversation.id);
  const [loadOlderMessages, olderRequest] = useLoadOlderMessagesMutation();
  const openOrder = useOpenOrder(conversation);
  useMarkRead(conversation, messages);

  const oldestMessage = messages.at(-1);
  const hasOlderMessages = oldestMessage !== undefined && oldestMessage.sequence > 1;
  const latestOutgoingId = outgoingMessages[0]?.clientId;

  useEffect(() => {
    if (latestOutgoingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestOutgoingId]);

  function loadOlderPage() {
    if (hasOlderMessages && !olderRequest.isLoading) void loadOlderMessages(oldestMessage);
  }

  function renderMessage({ item, index }: ListRenderItemInfo<Message | OutgoingMessage>) {
    if (!('sequence' in item)) return <PendingMessage message={item} />;
    return (
      <StoredMessage
        message={item}
        previousMessage={messages[index - outgoingMessages.length + 1]}
        isOwn={item.side === conversation.side}
        onOpenOrder={openOrder}
      />
    );
  }

  function renderThreadStart() {
    if (!hasOlderMessages) return <ThreadIntro conversation={conversation} />;
    return olderRequest.error ? (
      <RetryBanner error={olderRequest.error} onRetry={loadOlderPage} />
    ) : (
      <Spinner />
    );
  }

  return (
    <AsyncContent query={query} skeleton={<ThreadSkeleton />}>
      {() => (
        <View role="log" aria-label={t('messages')} style={styles.fill}>
          <FlatList
            ref={listRef}
            inverted
            data={[...outgoingMessages, ...messages]}
            keyExtractor={(message) => ('sequence' in message ? message.id : message.clientId)}
            renderItem={renderMessage}
            ListHeaderComponent={
              query.isError ? <RetryBanner error={query.error} onRetry={query.refetch} /> : null
            }
            ListFooterComponent={renderThreadStart()}
            ListFooterComponentStyle={styles.threadStart}
            onEndReached={loadOlderPage}
            onEndReachedThreshold={0.5}
            onScroll={({ nativeEvent }) => setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
            maintainVisibleContentPosition={SCROLL_ANCHOR}
            // On Android, clipping disables text selection in the bubbles.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            contentContainerStyle={styles.content}
          />
          {isScrolledUp && (
            <IconButton
              icon="chevron-down"
              variant="secondary"
              label={t('scrollToLatest')}
              onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
              style={styles.latestButton}
            />
          )}
        </View>
      )}
    </AsyncContent>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  threadStart: { flexGrow: 1, justifyContent: 'center' },
  latestButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center' },
}));
