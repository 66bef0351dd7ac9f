import { CATEGORIES, type Category } from '@nahar/shared/catalogue/types';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isModelFragment, toFragmentLexeme } from './model-fragments';
import { isNumberWord, splitSegments } from './split-words';
import { findTerm, tokenizeText, type Token } from './tokenize-text';

/** Reads a word made only of numbers and trade terms as those parts: `jinko585w` is `jinko & 585 & watt`. */
function buildCompoundQuery(segments: string[]): string | undefined {
  const lexemes = segments.map((segment) => (isNumberWord(segment) ? segment : findTerm(segment)));
  return lexemes.every(Boolean) ? lexemes.join(' & ') : undefined;
}

/** Reads `tiger-neo` as the separate words `tiger & neo`. */
function buildHyphenatedQuery(word: string): string | undefined {
  const parts = word.split('-').map((part) => splitSegments(part).join(''));
  return parts.length > 1 ? parts.filter(Boolean).join(' & ') : undefined;
}

function buildFragmentQuery(word: string): string | undefined {
  return isModelFragment(word) ? `${toFragmentLexeme(word)}:*` : undefined;
}

/** A trade term or a number must match whole, so that `100` does not find `1000`. Other words match as prefixes. */
function buildTokenQuery({ text, term }: Token): string {
  if (term) return term;
  if (isNumberWord(text)) return text;
  const segments = splitSegments(text);
  const word = segments.join('');
  const alternatives = [
    `${word}:*`,
    // A capacity is never read as a fragment, so that `650w` does not find `1650w`.
    buildCompoundQuery(segments) ?? buildFragmentQuery(word),
    buildHyphenatedQuery(text),
  ];
  return `(${alternatives.filter(Boolean).join(' | ')})`;
}

/** Returns the `tsquery` text that requires every word of `searchText`; empty when it has no words. */
export function buildSearchQuery(searchText: string): string {
  return [...new Set(tokenizeText(searchText).map(buildTokenQuery))].join(' & ');
}

export function buildSearchCondition(vectorColumn: string, searchText: string): RawBuilder<SqlBool> {
  const query = buildSearchQuery(searchText);
  return query ? sql`${sql.ref(vectorColumn)} @@ ${query}::tsquery` : sql`false`;
}

/** Returns the first category that `searchText` names. */
export function findNamedCategory(searchText: string): Category | undefined {
  return tokenizeText(searchText).flatMap(({ term }) =>
    CATEGORIES.filter((category) => category === term),
  )[0];
}
