import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { splitWords } from './split-words';

export interface SearchWord {
  word: string;
  /** The word as it was written, before folding. */
  spelling: string;
}

/** Three letters or more that are not part of a model number. */
export const CORRECTABLE_WORD = /(?<![\p{L}\p{M}\p{N}])[\p{L}\p{M}]{3,30}(?![\p{L}\p{M}\p{N}])/gu;

export function listSearchWords(texts: string[]): SearchWord[] {
  const spellings = new Set(texts.flatMap((text) => text.match(CORRECTABLE_WORD) ?? []));
  return [...spellings].flatMap((spelling) => {
    const [word, ...otherWords] = splitWords(spelling);
    return word && otherWords.length === 0 ? [{ word, spelling }] : [];
  });
}

export async function saveSearchWords({ database }: ServerContext, texts: string[]): Promise<void> {
  const words = listSearchWords(texts);
  if (words.length === 0) return;
  // Concurrent transactions insert in the same order, so they cannot deadlock.
  await sql`
    insert into search_words
    select * from json_populate_recordset(null::search_words, ${JSON.stringify(words)})
    order by word
    on conflict do nothing
  `.execute(database);
}
