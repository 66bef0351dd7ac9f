import { getContiguousMessages } from '@nahar/shared/chat/thread';
import { useEffect, useMemo } from 'react';
import { emitWithAck } from '../../../api/socket';
import { refreshThread, useGetThreadQuery } from '../../../api/threadApi';
import { useIsLive } from '../../../hooks/useConnection';
import { messageDequeued, selectOutbox } from '../../../store/chatDraftsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** Returns a conversation's stored and unacknowledged messages, each newest first, and fetches missed ones. */
export function useThread(conversationId: string) {
  const dispatch = useAppDispatch();
  const isLive = useIsLive();
  const outbox = useAppSelector(selectOutbox);
  const query = useGetThreadQuery(conversationId);
  const thread = query.currentData;
  const messages = useMemo(() => getContiguousMessages(thread ?? []), [thread]);
  const storedClientIds = useMemo(() => new Set(messages.map(({ clientId }) => clientId)), [messages]);
  const withheldCount = (thread?.length ?? 0) - messages.length;

  // Once the join is answered, every later message arrives as an event, so one fetch covers the rest.
  useEffect(() => {
    if (!isLive) return;
    const fetchMissedMessages = () => dispatch(refreshThread(conversationId));
    emitWithAck('conversation:join', { conversationId }).then(fetchMissedMessages, fetchMissedMessages);
  }, [dispatch, conversationId, isLive]);

  useEffect(() => {
    if (withheldCount > 0) dispatch(refreshThread(conversationId));
  }, [dispatch, conversationId, withheldCount]);

  // A message whose acknowledgement was lost is in the thread and still in the outbox.
  useEffect(() => {
    for (const { clientId } of outbox) if (storedClientIds.has(clientId)) dispatch(messageDequeued(clientId));
  }, [dispatch, outbox, storedClientIds]);

  const outgoingMessages = outbox
    .filter((message) => message.conversationId === conversationId && !storedClientIds.has(message.clientId))
    .reverse();
  return { query, messages, outgoingMessages };
}
