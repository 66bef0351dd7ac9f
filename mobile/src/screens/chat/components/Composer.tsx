import type { Conversation } from '@nahar/shared/chat/types';
import { LIMITS } from '@nahar/shared/limits';
import { encodeIssue } from '@nahar/shared/validation/issues';
import { StyleSheet } from 'react-native';
import { Banner, IconButton, Row, Text, TextField } from '../../../components';
import { useIsLive } from '../../../hooks/useConnection';
import { useCommonText, useIssueMessage } from '../../../i18n';
import { useChatText } from '../../../i18n/chat';
import { usePhotoPicker } from '../../photos/usePhotoPicker';
import { useDraft } from '../hooks/useDraft';
import { useDraftAttachments, type DraftCard } from '../hooks/useDraftAttachments';
import { useTypingSignal } from '../hooks/useTyping';
import { DraftAttachments } from './DraftAttachments';
import { getComposerInputProps } from './getComposerInputProps';

const MAX_INPUT_HEIGHT = 136;

export function Composer({ conversation, card }: { conversation: Conversation; card?: DraftCard }) {
  const common = useCommonText();
  const t = useChatText();
  const getIssueMessage = useIssueMessage();
  const isLive = useIsLive();
  const signalTyping = useTypingSignal(conversation.id);
  const { draft, setDraft, sendContent } = useDraft(conversation.id);
  const attachments = useDraftAttachments(conversation.id, card);
  const { openPicker, pickerDialog } = usePhotoPicker({
    maxCount: 1,
    onPicked: attachments.photoUpload.addPhotos,
  });

  const content = { ...attachments.content, text: draft.trim() };
  const isTooLong = content.text.length > LIMITS.messageLength;
  const canSend = isLive && !isTooLong && !attachments.isPending && Object.values(content).some(Boolean);

  function changeDraft(text: string) {
    setDraft(text);
    if (text !== '') signalTyping();
  }

  function sendDraft() {
    if (!canSend) return;
    sendContent(content);
    setDraft('');
    attachments.removePhoto();
    attachments.removeCard();
  }

  if (conversation.store?.status === 'closed')
    return <Banner icon="store-off-outline" message={t('composer.storeClosed')} />;
  return (
    <>
      {!isLive && (
        <Text role="status" variant="caption" tone="warning" align="center">
          {t('composer.disconnected')}
        </Text>
      )}
      <DraftAttachments attachments={attachments} />
      <Row align="end">
        <IconButton
          icon="image-outline"
          label={t('composer.addPhoto')}
          requiresNetwork
          disabled={attachments.hasPhoto}
          onPress={openPicker}
        />
        <TextField
          pill
          multiline
          hideLabel
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={draft}
          onChangeText={changeDraft}
          error={isTooLong ? getIssueMessage(encodeIssue('max_length', LIMITS.messageLength)) : undefined}
          style={styles.field}
          {...getComposerInputProps({ maxHeight: MAX_INPUT_HEIGHT, onSubmit: sendDraft })}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={common('send')}
          disabled={!canSend}
          onPress={sendDraft}
        />
      </Row>
      {pickerDialog}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
