import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findUnreadSequence, getContiguousMessages, mergeMessages } from '../../src/chat/thread';

function createThread(sequences) {
  return sequences.map((sequence) => ({ sequence, read: false }));
}

test('any order and repetition of deliveries gives each message once, newest first', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer({ min: 1, max: 30 }))), (batches) => {
      const thread = batches.reduce((merged, batch) => mergeMessages(merged, createThread(batch)), []);
      const expectedSequences = [...new Set(batches.flat())].sort((first, second) => second - first);
      expect(thread).toEqual(createThread(expectedSequences));
    }),
    { seed: 1 },
  );
});

test('a stale copy does not clear a read mark', () => {
  const readMessage = { sequence: 1, read: true };
  expect(mergeMessages([readMessage], createThread([1]))).toEqual([readMessage]);
});

test.each([
  [[], []],
  [
    [7, 6, 5],
    [7, 6, 5],
  ],
  [
    [9, 8, 6, 5],
    [6, 5],
  ],
  [[9, 7, 5], [5]],
])('the contiguous messages of %j are %j', (sequences, expectedSequences) => {
  expect(getContiguousMessages(createThread(sequences))).toEqual(createThread(expectedSequences));
});

test("the unread sequence ignores the reader's own messages", () => {
  const thread = [
    { sequence: 3, side: 'customer', read: false },
    { sequence: 2, side: 'agent', read: false },
  ];
  expect(findUnreadSequence(thread, 'customer')).toBe(2);
});

test('a thread that was read has no unread sequence', () => {
  expect(findUnreadSequence([{ sequence: 1, side: 'agent', read: true }], 'customer')).toBeUndefined();
});
