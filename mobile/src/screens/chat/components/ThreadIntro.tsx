import type { Conversation } from '@nahar/shared/chat/types';
import { Stack, Text } from '../../../components';
import { useChatText } from '../../../i18n/chat';
import { ConversationAvatar } from './ConversationAvatar';

/** Rendered before the first message; describes who answers and what they see. */
export function ThreadIntro({ conversation }: { conversation: Conversation }) {
  const t = useChatText();
  return (
    <Stack align="center" padding="lg">
      <ConversationAvatar conversation={conversation} size={64} />
      <Text variant="small" tone="muted" align="center">
        {t(`intro.${conversation.side === 'agent' ? 'agent' : conversation.type}`)}
      </Text>
    </Stack>
  );
}
