import type { Message } from '@nahar/shared/chat/types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type MessageContent = Pick<Message, 'text' | 'photoUrl' | 'product' | 'order'>;

export interface OutgoingMessage extends MessageContent, Pick<Message, 'conversationId' | 'clientId'> {
  cannedReplyId?: string;
}

interface ChatDraftsState {
  /** The composer's text, by conversation id. */
  texts: Record<string, string>;
  /** Messages that the server has not acknowledged, oldest first. */
  outbox: OutgoingMessage[];
}

const initialState: ChatDraftsState = { texts: {}, outbox: [] };

export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState,
  reducers: {
    draftChanged(state, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      if (payload.text === '') delete state.texts[payload.conversationId];
      else state.texts[payload.conversationId] = payload.text;
    },
    messageQueued(state, { payload }: PayloadAction<OutgoingMessage>) {
      if (!state.outbox.some(({ clientId }) => clientId === payload.clientId)) state.outbox.push(payload);
    },
    messageDequeued(state, { payload: clientId }: PayloadAction<string>) {
      state.outbox = state.outbox.filter((message) => message.clientId !== clientId);
    },
  },
  selectors: {
    selectDraft: (state, conversationId: string) => state.texts[conversationId] ?? '',
    selectOutbox: (state) => state.outbox,
  },
});

export const { draftChanged, messageQueued, messageDequeued } = chatDraftsSlice.actions;
export const { selectDraft, selectOutbox } = chatDraftsSlice.selectors;
