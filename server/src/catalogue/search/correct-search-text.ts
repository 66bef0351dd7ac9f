import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { LIMITS } from '@nahar/shared/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { CUSTOM_PLAN } from '../../platform/database/create-database';
import { buildListingSource } from '../listing-source';
import { buildSearchQuery } from './search-query';
import { CORRECTABLE_WORD, listSearchWords, type SearchWord } from './search-words';
import { findTerm } from './tokenize-text';
import { TRADE_TERMS } from './trade-terms';

const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_SIMILAR_WORD_COUNT = 50;
const MAX_CANDIDATE_COUNT = 16;

const TRADE_WORDS = listSearchWords(Object.entries(TRADE_TERMS).flat(2));

/** Lists patterns for `word` with one letter inserted, deleted, replaced or swapped. `_` is any letter. */
function listEditPatterns(word: string): string[] {
  const letters = [...word];
  const patterns = letters.flatMap((letter, index) => {
    const before = letters.slice(0, index).join('');
    const nextLetter = letters[index + 1] ?? '';
    const after = letters.slice(index + 2).join('');
    const edits = [`_${letter}${nextLetter}`, nextLetter, `_${nextLetter}`, `${nextLetter}${letter}`];
    return edits.map((edit) => `${before}${edit}${after}`);
  });
  return [...patterns, `${word}_`];
}

function filterSimilarWords(knownWords: SearchWord[], typedWord: string): SearchWord[] {
  const pattern = new RegExp(`^(${listEditPatterns(typedWord).join('|').replaceAll('_', '.')})$`, 'u');
  return knownWords.filter(({ word }) => word !== typedWord && pattern.test(word));
}

function selectSimilarWords({ database }: ServerContext, typedWords: SearchWord[]): Promise<SearchWord[]> {
  const patterns = typedWords.flatMap(({ word }) => listEditPatterns(word));
  return database
    .selectFrom('searchWords')
    .selectAll()
    .where(sql<boolean>`word like any(${patterns})`)
    .limit(MAX_SIMILAR_WORD_COUNT)
    .execute();
}

/** Lists `searchText` with some of its words replaced by similar ones. */
function listCandidateTexts(
  searchText: string,
  typedWords: SearchWord[],
  knownWords: SearchWord[],
): string[] {
  let candidates = [searchText];
  for (const typed of typedWords) {
    const replacedTexts = filterSimilarWords(knownWords, typed.word).flatMap(({ spelling }) =>
      candidates.map((text) =>
        text.replace(CORRECTABLE_WORD, (match) => (match === typed.spelling ? spelling : match)),
      ),
    );
    candidates = [...new Set([...candidates, ...replacedTexts])].slice(0, MAX_CANDIDATE_COUNT);
  }
  return candidates.filter((text) => text !== searchText && text.length <= LIMITS.searchLength);
}

/**
 * Returns the correction of `q` that has the most results under the other filters. Requiring results also
 * keeps the words of archived, hidden and unapproved products from being revealed.
 */
export async function correctSearchText(
  context: ServerContext,
  { q = '', ...otherFilters }: ProductFilters,
): Promise<string | undefined> {
  const typedWords = listSearchWords([q])
    .filter(({ word }) => !findTerm(word))
    .slice(0, MAX_CORRECTED_WORD_COUNT);
  if (typedWords.length === 0) return undefined;

  const knownWords = [...TRADE_WORDS, ...(await selectSimilarWords(context, typedWords))];
  const candidates = listCandidateTexts(q, typedWords, knownWords);
  if (candidates.length === 0) return undefined;

  const { rows } = await sql<{ text: string }>`
    ${CUSTOM_PLAN}
    select candidates.text
    from unnest(${candidates}::text[], ${candidates.map(buildSearchQuery)}::tsquery[])
      with ordinality as candidates (text, query, position),
    lateral (
      select count(*) from ${buildListingSource(otherFilters)} and listings.search_vector @@ candidates.query
    ) as matches
    where matches.count > 0
    order by matches.count desc, candidates.position
    limit 1
  `.execute(context.database);
  return rows[0]?.text;
}
