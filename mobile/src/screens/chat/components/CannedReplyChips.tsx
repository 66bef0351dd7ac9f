import { suggestCannedReplies } from '@nahar/shared/chat/suggest-canned-replies';
import type { CannedReply, Conversation } from '@nahar/shared/chat/types';
import { useState } from 'react';
import { useListConversationRepliesQuery } from '../../../api/chatApi';
import { Chip, Dialog, HorizontalScroll, ListRow, Stack, Text } from '../../../components';
import { useIsLive } from '../../../hooks/useConnection';
import { useCommonText } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { createStyles } from '../../../theme';
import { useDraft } from '../hooks/useDraft';

const MAX_CHIP_COUNT = 8;
/** About this many chips fit without scrolling; a longer list also gets a dialog. */
const VISIBLE_CHIP_COUNT = 3;

/** A customer's chip sends its question for an automatic answer. An agent's inserts the answer into the draft. */
export function CannedReplyChips({ conversation }: { conversation: Conversation }) {
  const { id: conversationId, side } = conversation;
  const common = useCommonText();
  const t = useChatText();
  const styles = useStyles();
  const isLive = useIsLive();
  const [isListOpen, setIsListOpen] = useState(false);
  const { draft, setDraft, sendContent } = useDraft(conversationId);
  const replies = useListConversationRepliesQuery(conversationId).currentData?.items ?? [];

  const isSuggesting = side === 'customer' && draft.trim() !== '';
  const isDisabled = side === 'customer' && !isLive;
  const chipReplies = isSuggesting ? suggestCannedReplies(replies, draft) : replies.slice(0, MAX_CHIP_COUNT);

  function selectReply({ id, question, answer }: CannedReply) {
    setIsListOpen(false);
    if (side === 'customer') sendContent({ text: question, cannedReplyId: id });
    else setDraft(`${draft}\n${answer}`.trim());
  }

  if (chipReplies.length === 0) return null;
  return (
    <Stack gap="none" style={styles.container}>
      <Text variant="caption" tone="muted">
        {t(`canned.${isSuggesting ? 'suggested' : side}`)}
      </Text>
      <HorizontalScroll>
        {!isSuggesting && replies.length > VISIBLE_CHIP_COUNT && (
          <Chip label={common('all')} count={replies.length} onPress={() => setIsListOpen(true)} />
        )}
        {chipReplies.map((reply) => (
          <Chip
            key={reply.id}
            variant="outline"
            label={reply.question}
            disabled={isDisabled}
            onPress={() => selectReply(reply)}
          />
        ))}
      </HorizontalScroll>
      <Dialog visible={isListOpen} title={t(`canned.${side}`)} onClose={() => setIsListOpen(false)}>
        {replies.map((reply) => (
          <ListRow
            key={reply.id}
            title={reply.question}
            disabled={isDisabled}
            onPress={() => selectReply(reply)}
          />
        ))}
      </Dialog>
    </Stack>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
