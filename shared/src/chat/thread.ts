// A thread is a conversation's loaded messages, newest first. They can arrive twice and in any order.
import type { ConversationSide, Message } from './types';

type Sequenced = Pick<Message, 'sequence' | 'read'>;

/** Adds or replaces messages. A stale copy never clears a read mark. */
export function mergeMessages<Item extends Sequenced>(
  thread: readonly Item[],
  incoming: readonly Item[],
): Item[] {
  const messagesBySequence = new Map(thread.map((message) => [message.sequence, message]));
  for (const message of incoming) {
    const isStale = messagesBySequence.get(message.sequence)?.read && !message.read;
    if (!isStale) messagesBySequence.set(message.sequence, message);
  }
  return [...messagesBySequence.values()].sort((first, second) => second.sequence - first.sequence);
}

/** Drops the messages that follow a missing one, so that messages only ever appear in order. */
export function getContiguousMessages<Item extends Sequenced>(thread: readonly Item[]): Item[] {
  const oldestSequence = thread.at(-1)?.sequence ?? 0;
  return thread.filter(({ sequence }, index) => sequence - oldestSequence === thread.length - 1 - index);
}

/** The sequence that `side` should mark as read, or undefined when it has read everything. */
export function findUnreadSequence(thread: readonly Message[], side: ConversationSide): number | undefined {
  const newestIncoming = thread.find((message) => message.side !== side);
  return newestIncoming?.read ? undefined : newestIncoming?.sequence;
}
