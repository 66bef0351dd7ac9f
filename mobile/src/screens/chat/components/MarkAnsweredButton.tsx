import type { Conversation } from '@nahar/shared/chat/types';
import { useMarkAnsweredMutation } from '../../../api/chatApi';
import { Button, Row, useErrorToast } from '../../../components';
import { useChatText } from '../../../i18n/chat';

export function MarkAnsweredButton({ conversation }: { conversation: Conversation }) {
  const t = useChatText();
  const showErrorToast = useErrorToast();
  const [markAnswered, { isLoading }] = useMarkAnsweredMutation();
  return (
    <Row justify="center">
      <Button
        compact
        requiresNetwork
        variant="secondary"
        icon="check-circle-outline"
        label={t('agent.markAnswered')}
        loading={isLoading}
        onPress={() => markAnswered(conversation.id).unwrap().catch(showErrorToast)}
      />
    </Row>
  );
}
