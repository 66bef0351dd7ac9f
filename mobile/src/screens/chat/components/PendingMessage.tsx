import { useSendMessageMutation } from '../../../api/threadApi';
import { Button, Icon, Row, Stack, Text } from '../../../components';
import { useIsLive } from '../../../hooks/useConnection';
import { useCommonText, useErrorMessage } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { messageDequeued, type OutgoingMessage } from '../../../store/chatDraftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { Bubble } from './Bubble';

/** A message in the outbox. It has failed unless its request is in flight, as after a restart. */
export function PendingMessage({ message }: { message: OutgoingMessage }) {
  const common = useCommonText();
  const t = useChatText();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const isLive = useIsLive();
  const [resendMessage, { isLoading, error }] = useSendMessageMutation({ fixedCacheKey: message.clientId });

  const statusIcon = isLoading ? (
    <Icon name="clock-outline" size={16} tone="secondary" label={t('status.sending')} />
  ) : (
    <Icon name="alert-circle" size={16} tone="error" />
  );

  return (
    <Stack gap="xs">
      <Bubble content={message} isOwn footer={statusIcon} />
      {!isLoading && (
        <>
          <Text role="alert" variant="caption" tone="error" align="end">
            {error ? `${t('status.failed')} ${getErrorMessage(error)}` : t('status.failed')}
          </Text>
          <Row wrap justify="end">
            <Button
              compact
              variant="text"
              label={common('delete')}
              onPress={() => dispatch(messageDequeued(message.clientId))}
            />
            <Button
              compact
              variant="outline"
              icon="refresh"
              label={common('retry')}
              disabled={!isLive}
              onPress={() => resendMessage(message)}
            />
          </Row>
        </>
      )}
    </Stack>
  );
}
