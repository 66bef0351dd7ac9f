import type { Page } from '@nahar/shared/api/pagination';
import type { MessagesQuery } from '@nahar/shared/chat/schemas';
import { getContiguousMessages, mergeMessages } from '@nahar/shared/chat/thread';
import type { Message } from '@nahar/shared/chat/types';
import { LIMITS } from '@nahar/shared/limits';
import { messageDequeued, messageQueued, type OutgoingMessage } from '../store/chatDraftsSlice';
import { toApiError } from './apiError';
import { baseApi } from './baseApi';
import { httpClient } from './httpClient';
import { emitWithAck, subscribeToSocketEvent } from './socket';

async function toQueryResult<Data>(request: Promise<Data>) {
  try {
    return { data: await request };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

async function fetchMessagePage(conversationId: string, params: Partial<MessagesQuery> = {}) {
  const { data } = await httpClient.get<Page<Message>>(`/conversations/${conversationId}/messages`, {
    params,
  });
  return data;
}

/** Fetches the newest page, which also renews read marks, and every message missed between it and `thread`. */
async function fetchRecentMessages(conversationId: string, thread: Message[]): Promise<Message[]> {
  const { items: fetched } = await fetchMessagePage(conversationId);
  const merged = mergeMessages(thread, fetched);
  const contiguous = getContiguousMessages(merged);
  let after = contiguous.length < merged.length ? contiguous[0]?.id : null;
  while (after) {
    const page = await fetchMessagePage(conversationId, { after, limit: LIMITS.pageSize });
    fetched.push(...page.items);
    after = page.nextCursor;
  }
  return fetched;
}

function selectCachedThread(state: unknown, conversationId: string): Message[] {
  const selectThread = threadApi.endpoints.getThread.select(conversationId);
  return selectThread(state as Parameters<typeof selectThread>[0]).data ?? [];
}

function addToThread(conversationId: string, messages: Message[]) {
  return threadApi.util.updateQueryData('getThread', conversationId, (thread) =>
    mergeMessages(thread, messages),
  );
}

/** Unlike `refetch`, an invalidation is not dropped while a request is in flight. */
export function refreshThread(conversationId: string) {
  return taggedApi.util.invalidateTags([{ type: 'Thread', id: conversationId }]);
}

const taggedApi = baseApi.enhanceEndpoints({ addTagTypes: ['Thread'] });

const threadApi = taggedApi.injectEndpoints({
  endpoints: (build) => ({
    /** The loaded messages, newest first. A refetch adds to them, and socket events keep them current. */
    getThread: build.query<Message[], string>({
      queryFn: (conversationId, { getState }) =>
        toQueryResult(fetchRecentMessages(conversationId, selectCachedThread(getState(), conversationId))),
      merge: (thread, fetched) => mergeMessages(thread, fetched),
      providesTags: (_thread, _error, id) => [{ type: 'Thread', id }],
      async onCacheEntryAdded(conversationId, { cacheDataLoaded, cacheEntryRemoved, updateCachedData }) {
        // An event that precedes the first response waits for it. The promise rejects if none ever arrives.
        const updateThread = (recipe: (thread: Message[]) => Message[] | void) =>
          cacheDataLoaded.then(
            () => updateCachedData(recipe),
            () => undefined,
          );

        const unsubscribers = [
          subscribeToSocketEvent('message:new', (message) => {
            if (message.conversationId !== conversationId) return;
            void updateThread((thread) => mergeMessages(thread, [message]));
          }),
          subscribeToSocketEvent('conversation:read', (event) => {
            if (event.conversationId !== conversationId) return;
            void updateThread((thread) => {
              for (const message of thread) {
                if (message.side !== event.side && message.sequence <= event.sequence) message.read = true;
              }
            });
          }),
          subscribeToSocketEvent('order:status', ({ orderId, status }) => {
            void updateThread((thread) => {
              for (const { order } of thread) if (order?.id === orderId) order.status = status;
            });
          }),
        ];
        await cacheEntryRemoved;
        for (const unsubscribe of unsubscribers) unsubscribe();
      },
    }),
  }),
});

const messagesApi = threadApi.injectEndpoints({
  endpoints: (build) => ({
    loadOlderMessages: build.mutation<Page<Message>, Message>({
      async queryFn({ conversationId, id }, { dispatch }) {
        const result = await toQueryResult(fetchMessagePage(conversationId, { cursor: id }));
        if (result.data) dispatch(addToThread(conversationId, result.data.items));
        return result;
      },
    }),
    /** A message stays in the persisted outbox until it is acknowledged. */
    sendMessage: build.mutation<{ message: Message }, OutgoingMessage>({
      async queryFn(outgoing, { dispatch }) {
        const { product, order, photoUrl, ...fields } = outgoing;
        const payload = {
          ...fields,
          photoUrl: photoUrl ?? undefined,
          productId: product?.id,
          orderId: order?.id,
        };
        dispatch(messageQueued(outgoing));
        const result = await toQueryResult(emitWithAck('message:send', payload));
        if (result.data) {
          dispatch(addToThread(outgoing.conversationId, [result.data.message]));
          dispatch(messageDequeued(outgoing.clientId));
        }
        return result;
      },
    }),
  }),
});

/** The request is keyed by `clientId`, so that the message's bubble can read its status and repeat it. */
export function sendMessage(message: OutgoingMessage) {
  return messagesApi.endpoints.sendMessage.initiate(message, { fixedCacheKey: message.clientId });
}

export const { useGetThreadQuery, useLoadOlderMessagesMutation, useSendMessageMutation } = messagesApi;
