import { getCounterpartName, getCounterpartStore } from '@nahar/shared/chat/counterpart';
import { describeMessage } from '@nahar/shared/chat/describe-message';
import type { Conversation } from '@nahar/shared/chat/types';
import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { Badge, Card, CountBadge, Row, Stack, Text, VerifiedBadge } from '../../../components';
import { useFormat, useLanguage } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { useDraft } from '../hooks/useDraft';
import { ConversationAvatar } from './ConversationAvatar';

export const ROW_AVATAR_SIZE = 48;

interface ConversationRowProps {
  conversation: Conversation;
  selected?: boolean;
  onPress: () => void;
}

export function ConversationRow({ conversation, selected, onPress }: ConversationRowProps) {
  const { side, lastMessage, lastMessageAt, unreadCount, unanswered } = conversation;
  const t = useChatText();
  const format = useFormat();
  const language = useLanguage();
  const { draft } = useDraft(conversation.id);
  const isUnread = unreadCount > 0;

  function getPreview(): { prefix?: string; text: string } {
    if (draft.trim() && !isUnread && !selected) return { prefix: t('draftPrefix'), text: draft };
    const text = lastMessage ? describeMessage(lastMessage, language) : '';
    return lastMessage?.side === side ? { prefix: t('ownPrefix'), text } : { text };
  }

  function formatTimestamp(instant: string): string {
    return getBaghdadDay(instant) === getBaghdadDay() ? format.time(instant) : format.relativeDay(instant);
  }

  const preview = getPreview();
  return (
    <Card highlighted={selected} onPress={onPress}>
      <Row gap="md">
        <ConversationAvatar conversation={conversation} size={ROW_AVATAR_SIZE} />
        <Stack flex gap="xs">
          <Row>
            <Row flex gap="xs">
              <Text variant="subheading" numberOfLines={1} userText>
                {getCounterpartName(conversation, language)}
              </Text>
              {getCounterpartStore(conversation)?.verified && <VerifiedBadge />}
            </Row>
            {lastMessageAt ? (
              <Text variant="caption" tone={isUnread ? 'accent' : 'muted'}>
                {formatTimestamp(lastMessageAt)}
              </Text>
            ) : null}
          </Row>
          <Row>
            <Row flex gap="xs">
              {preview.prefix ? (
                <Text variant="small" tone="muted">
                  {preview.prefix}
                </Text>
              ) : null}
              <Text
                flex
                variant={isUnread ? 'label' : 'small'}
                tone={isUnread ? 'text' : 'muted'}
                numberOfLines={1}
                userText
              >
                {preview.text}
              </Text>
            </Row>
            <CountBadge count={unreadCount} />
          </Row>
          {side === 'agent' && unanswered && <Badge label={t('agent.unanswered')} tone="warning" dot />}
        </Stack>
      </Row>
    </Card>
  );
}
