import { cannedReplySchema, type CannedReplyInput } from '@nahar/shared/chat/schemas';
import type { CannedReply } from '@nahar/shared/chat/types';
import { FormikProvider, useFormik } from 'formik';
import { useSaveCannedReplyMutation, type AgentScope } from '../../../api/chatApi';
import { showToast } from '../../../components';
import {
  FormDialog,
  FormSubmitButton,
  FormTextField,
  useSubmitErrorHandler,
} from '../../../components/forms';
import { useCommonText } from '../../../i18n';
import { useCannedRepliesText } from '../../../i18n/cannedReplies';

interface CannedReplyDialogProps extends AgentScope {
  /** The reply to edit or, without an `id`, the initial values of a new one. */
  reply: Partial<CannedReply>;
  onClose: () => void;
}

export function CannedReplyDialog({ storeId, reply, onClose }: CannedReplyDialogProps) {
  const { id: replyId, question = '', answer = '', keywords = '' } = reply;
  const common = useCommonText();
  const t = useCannedRepliesText();
  const [saveCannedReply] = useSaveCannedReplyMutation();
  const handleSubmitError = useSubmitErrorHandler();

  const form = useFormik<CannedReplyInput>({
    initialValues: { question, answer, keywords },
    validationSchema: cannedReplySchema,
    async onSubmit(values, helpers) {
      const { error } = await saveCannedReply({ storeId, replyId, values });
      if (error) return handleSubmitError(error, helpers);
      onClose();
      showToast({ tone: 'success', message: common('saved') });
    },
  });

  return (
    <FormikProvider value={form}>
      <FormDialog
        title={t(replyId ? 'editTitle' : 'add')}
        footer={<FormSubmitButton label={common('save')} />}

        onClose={onClose}
      >
        <FormTextField name="question" label={t('question')} />
        <FormTextField name="answer" label={t('answer')} multiline numberOfLines={6} />
        <FormTextField name="keywords" label={t('keywords')} hint={t('keywordsHint')} optional />
      </FormDialog>
    </FormikProvider>
  );
}
