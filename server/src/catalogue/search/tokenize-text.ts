import { foldModelKey } from '@nahar/shared/catalogue/fold-text';
import { splitWords } from './split-words';
import { TRADE_TERMS } from './trade-terms';

export interface Token {
  /** One folded word, or the words of a known phrase joined by spaces. */
  text: string;
  /** The lexeme shared by every spelling of a trade term. */
  term?: string;
}

const MAX_PHRASE_WORD_COUNT = 3;

const TERMS_BY_SPELLING = new Map(
  Object.entries(TRADE_TERMS).flatMap(([name, spellings]) =>
    [name, ...spellings].map((spelling) => [splitWords(spelling).join(' '), foldModelKey(name)] as const),
  ),
);

export function findTerm(foldedText: string): string | undefined {
  return TERMS_BY_SPELLING.get(foldedText);
}

/** Splits text into tokens, taking the longest known phrase at each position. */
export function tokenizeText(text: string): Token[] {
  const words = splitWords(text);
  const tokens: Token[] = [];
  while (words.length > 0) {
    let wordCount = Math.min(MAX_PHRASE_WORD_COUNT, words.length);
    while (wordCount > 1 && !findTerm(words.slice(0, wordCount).join(' '))) wordCount--;
    const tokenText = words.splice(0, wordCount).join(' ');
    tokens.push({ text: tokenText, term: findTerm(tokenText) });
  }
  return tokens;
}

/** Returns the same key for every spelling of a brand: `Jinko`, `JINKO` and `جينكو`. */
export function foldBrand(brand: string): string {
  return findTerm(splitWords(brand).join(' ')) ?? foldModelKey(brand);
}
