import type { CannedReply } from '@nahar/shared/chat/types';
import { useState } from 'react';
import { useDeleteCannedReplyMutation } from '../../../api/chatApi';
import { Card, ConfirmDialog, IconButton, Row, showToast, Text } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useCannedRepliesText } from '../../../i18n/cannedReplies';

export function CannedReplyCard({ reply, onEdit }: { reply: CannedReply; onEdit: () => void }) {
  const { id: replyId, storeId, question, answer } = reply;
  const common = useCommonText();
  const t = useCannedRepliesText();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [deleteCannedReply, deleteRequest] = useDeleteCannedReplyMutation();

  async function deleteReply() {
    const { error } = await deleteCannedReply({ storeId: storeId ?? undefined, replyId });
    if (error) return;
    setIsConfirmingDelete(false);
    showToast({ tone: 'success', message: t('deleted') });
  }

  return (
    <Card role="article" gap="none">
      <Row gap="none">
        <Text flex variant="subheading" userText>
          {question}
        </Text>
        <IconButton
          requiresNetwork
          variant="plain"
          icon="pencil-outline"
          label={t('editLabel', { question })}
          onPress={onEdit}
        />
        <IconButton
          requiresNetwork
          variant="plain"
          tone="error"
          icon="trash-can-outline"
          label={t('deleteLabel', { question })}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Row>
      <Text variant="small" tone="secondary" userText>
        {answer}
      </Text>
      <ConfirmDialog
        destructive
        visible={isConfirmingDelete}
        title={t('deleteTitle')}
        message={question}
        confirmLabel={common('delete')}
        loading={deleteRequest.isLoading}
        error={deleteRequest.error}
        onConfirm={deleteReply}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Card>
  );
}
