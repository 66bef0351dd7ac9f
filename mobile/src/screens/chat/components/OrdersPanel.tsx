import type { Conversation, OrderAttachment } from '@nahar/shared/chat/types';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useListConversationOrdersInfiniteQuery } from '../../../api/chatApi';
import {
  AsyncContent,
  Button,
  Dialog,
  IconButton,
  SectionTitle,
  SkeletonList,
  Text,
  usePagedItems,
} from '../../../components';
import { useCommonText } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { createStyles } from '../../../theme';
import { useOpenOrder } from '../hooks/useOpenOrder';
import { OrderAttachmentCard } from './AttachmentCards';

interface OrdersProps {
  conversation: Conversation;
}

function useOrdersTitle({ buyerId }: Conversation): string {
  return useChatText()(buyerId ? 'agent.buyerOrders' : 'agent.orders');
}

function OrderList({ conversation, onNavigate }: OrdersProps & { onNavigate?: () => void }) {
  const common = useCommonText();
  const t = useChatText();
  const query = useListConversationOrdersInfiniteQuery(conversation.id);
  const { items: orders } = usePagedItems(query);
  const openOrder = useOpenOrder(conversation);

  function handleOpen(order: OrderAttachment) {
    onNavigate?.();
    openOrder?.(order);
  }

  return (
    <AsyncContent query={query} skeleton={<SkeletonList count={2} />}>
      {() => (
        <>
          {orders.length === 0 && <Text tone="muted">{t('agent.noOrders')}</Text>}
          {orders.map((order) => (
            <OrderAttachmentCard key={order.id} order={order} onOpen={openOrder && handleOpen} />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={common('showMore')}
              loading={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </>
      )}
    </AsyncContent>
  );
}

/** The orders between the conversation's parties, as a column beside the thread. */
export function OrdersPanel({ conversation }: OrdersProps) {
  const styles = useStyles();
  const title = useOrdersTitle(conversation);
  return (
    <ScrollView role="complementary" aria-label={title} tabIndex={0} contentContainerStyle={styles.panel}>
      <SectionTitle title={title} />
      <OrderList conversation={conversation} />
    </ScrollView>
  );
}

/** The same orders in a dialog, where there is no room for the column. */
export function OrdersButton({ conversation }: OrdersProps) {
  const title = useOrdersTitle(conversation);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <IconButton icon="package-variant-closed" label={title} onPress={() => setIsOpen(true)} />
      <Dialog visible={isOpen} title={title} onClose={closeDialog}>
        <OrderList conversation={conversation} onNavigate={closeDialog} />
      </Dialog>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  panel: { flexGrow: 1, gap: spacing.md, padding: spacing.md, backgroundColor: colors.panel },
}));
