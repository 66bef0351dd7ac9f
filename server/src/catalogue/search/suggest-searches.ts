import type { SearchSuggestion } from '@nahar/shared/catalogue/listing';
import type { SuggestionsQuery } from '@nahar/shared/catalogue/listing-schemas';
import { LIMITS } from '@nahar/shared/limits';
import { sql } from 'kysely';
import type { ServerContext } from '../../platform/context';
import { CUSTOM_PLAN } from '../../platform/database/create-database';
import { buildListingSource } from '../listing-source';
import { findNamedCategory } from './search-query';

const SUGGESTION_COUNT = 8;
/** Suggestions are drawn from this many matches, which bounds the cost of a short prefix. */
const SAMPLE_SIZE = 200;

/** A title can be longer than a search text may be. */
function truncateToSearchLength(title: string): string {
  return title.length > LIMITS.searchLength
    ? title.slice(0, LIMITS.searchLength).replace(/\s+\S*$/, '')
    : title;
}

/** Suggests the titles that complete `query.q`: those of the category it names first, then the most listed. */
export async function suggestSearches(
  { database }: ServerContext,
  query: SuggestionsQuery,
): Promise<SearchSuggestion[]> {
  const { rows } = await sql<SearchSuggestion>`
    ${CUSTOM_PLAN}
    select products.title as text, products.category
    from (select listings.id from ${buildListingSource(query)} limit ${sql.lit(SAMPLE_SIZE)}) as matches
    join products on products.id = matches.id
    group by products.title, products.category
    order by products.category = ${findNamedCategory(query.q) ?? ''} desc, count(*) desc, products.title
    limit ${sql.lit(SUGGESTION_COUNT)}
  `.execute(database);
  return rows.map(({ text, category }) => ({ text: truncateToSearchLength(text), category }));
}
