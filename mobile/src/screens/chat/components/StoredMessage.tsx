import type { Message, OrderAttachment } from '@nahar/shared/chat/types';
import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { Bubble } from './Bubble';

interface StoredMessageProps {
  message: Message;
  previousMessage: Message | undefined;
  isOwn: boolean;
  onOpenOrder?: (order: OrderAttachment) => void;
}

/** A message that the server holds, under a divider when it is the first of its day. */
export const StoredMessage = memo(function StoredMessage({
  message,
  previousMessage,
  isOwn,
  onOpenOrder,
}: StoredMessageProps) {
  const { automatic, read, createdAt } = message;
  const t = useChatText();
  const format = useFormat();
  const startsDay = !previousMessage || getBaghdadDay(previousMessage.createdAt) !== getBaghdadDay(createdAt);

  const footer = (
    <>
      {automatic && (
        <Badge
          label={t('automatic')}
          icon="lightning-bolt"
          tone={isOwn ? 'text' : 'info'}
          style={styles.automaticBadge}
        />
      )}
      <Text variant="caption" tone={isOwn ? 'secondary' : 'muted'}>
        {format.time(createdAt)}
      </Text>
      {isOwn && read && <Icon name="check-all" size={16} tone="info" label={t('status.read')} />}
      {isOwn && !read && <Icon name="check" size={16} tone="secondary" label={t('status.sent')} />}
    </>
  );

  return (
    <Stack>
      {startsDay && <Badge label={format.relativeDay(createdAt)} tone="muted" style={styles.dayDivider} />}
      <Bubble content={message} isOwn={isOwn} footer={footer} onOpenOrder={onOpenOrder} />
    </Stack>
  );
});

const styles = StyleSheet.create({
  dayDivider: { alignSelf: 'center' },
  automaticBadge: { flexGrow: 1 },
});
