import { expect, test } from 'vitest';
import { suggestCannedReplies } from '../../src/chat/suggest-canned-replies';

const WARRANTY = { question: 'ما مدة الضمان؟', keywords: 'كفالة Warranty' };
const TRACKING = { question: 'أين طلبي؟', keywords: '' };
const CANCELLATION = { question: 'كيف أطلب إلغاء الطلب؟', keywords: '' };
const REPLIES = [WARRANTY, TRACKING, CANCELLATION];

test.each(['ضمان', 'بالضمان', 'الضَّمان', 'ضما', 'کفاله', 'WARRANTY'])(
  '"%s" suggests the warranty answer',
  (draft) => {
    expect(suggestCannedReplies(REPLIES, draft)).toEqual([WARRANTY]);
  },
);

test('the reply that matches more words comes first', () => {
  expect(suggestCannedReplies(REPLIES, 'الغاء طلبي')).toEqual([CANCELLATION, TRACKING]);
});

test.each(['', 'السلام عليكم', 'كيف', '(*['])('"%s" suggests nothing', (draft) => {
  expect(suggestCannedReplies(REPLIES, draft)).toEqual([]);
});

test('at most three replies are suggested', () => {
  expect(suggestCannedReplies(Array(5).fill(WARRANTY), 'ضمان')).toHaveLength(3);
});
