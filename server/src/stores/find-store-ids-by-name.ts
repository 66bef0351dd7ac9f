import { foldText } from '@nahar/shared/catalogue/fold-text';
import type { ServerContext } from '../platform/context';

/**
 * Returns the stores whose name contains every word of `searchText`, with or without its article.
 * A market has few enough stores to fold their names per request, so no derived column is kept.
 */
export async function findStoreIdsByName({ database }: ServerContext, searchText: string): Promise<string[]> {
  const words = foldText(searchText)
    .split(/\s+/)
    .map((word) => word.replace(/^ال(?=..)/, ''));
  const stores = await database.selectFrom('stores').select(['id', 'name']).execute();
  return stores
    .filter(({ name }) => {
      const foldedName = foldText(name);
      return words.every((word) => foldedName.includes(word));
    })
    .map(({ id }) => id);
}
