import { sendMessage } from '../../../api/threadApi';
import { draftChanged, selectDraft, type OutgoingMessage } from '../../../store/chatDraftsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { createUuid } from '../../../utils/createUuid';

const EMPTY_CONTENT = { text: '', photoUrl: null, product: null, order: null };

export function useDraft(conversationId: string) {
  const dispatch = useAppDispatch();
  return {
    draft: useAppSelector((state) => selectDraft(state, conversationId)),
    setDraft(text: string) {
      dispatch(draftChanged({ conversationId, text }));
    },
    sendContent(content: Partial<OutgoingMessage>) {
      void dispatch(sendMessage({ ...EMPTY_CONTENT, ...content, conversationId, clientId: createUuid() }));
    },
  };
}
