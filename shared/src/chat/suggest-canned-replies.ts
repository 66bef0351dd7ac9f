import { foldText } from '../catalogue/fold-text';
import type { CannedReply } from './types';

const MAX_SUGGESTION_COUNT = 3;
const MIN_WORD_LENGTH = 3;
const WORD_PATTERN = /[a-z0-9\u0621-\u064a]+/g;
/** The definite article with an optional particle. It repeats, so `ألواح` and `الألواح` get the same stem. */
const ARTICLE_PATTERN = /^(?:[وبف]?ال|لل)+(?=...)/;

/** Greetings and question words in Standard Arabic, Iraqi Arabic and English. */
const STOP_WORDS = new Set(
  foldText(
    `السلام عليكم مرحبا هلا شكرا الله لو سمحت ممكن أريد عندي عندكم كيف شلون ماذا شنو شكد على إلى هذا هذه إذا
    نهار hello please thanks how what the can you does for and are there`,
  ).split(/\s+/),
);

function extractStems(text: string): string[] {
  const words = foldText(text).match(WORD_PATTERN) ?? [];
  const stems = words
    .filter((word) => !STOP_WORDS.has(word))
    .map((word) => word.replace(ARTICLE_PATTERN, ''));
  return [...new Set(stems)].filter((stem) => stem.length >= MIN_WORD_LENGTH);
}

/** A prefix match covers a half-typed word as well as Arabic suffixes: `طلب`, `طلبي`, `طلبات`. */
function areStemsRelated(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first);
}

/** Returns the replies that match a draft, best first. A word that few replies contain weighs more. */
export function suggestCannedReplies<Reply extends Pick<CannedReply, 'question' | 'keywords'>>(
  replies: readonly Reply[],
  draft: string,
): Reply[] {
  const candidates = replies.map((reply) => ({
    reply,
    stems: extractStems(`${reply.question} ${reply.keywords}`),
    score: 0,
  }));
  for (const draftStem of extractStems(draft)) {
    const matches = candidates.filter(({ stems }) => stems.some((stem) => areStemsRelated(stem, draftStem)));
    for (const match of matches) match.score += 1 / matches.length;
  }
  return candidates
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ reply }) => reply);
}
