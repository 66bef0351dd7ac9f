import { RetryBanner } from '../feedback/RetryBanner';
import { Spinner } from '../feedback/Spinner';
import type { PagedQuery } from './usePagedItems';

/** The end of a paged list: a spinner while the next page loads, or its error with Retry. */
export function PagedListFooter({ query }: { query: PagedQuery<unknown> }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.error || !query.hasNextPage) return null;
  return <RetryBanner error={query.error} onRetry={query.fetchNextPage} />;
}
