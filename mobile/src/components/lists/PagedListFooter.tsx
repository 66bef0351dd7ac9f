import { useCommonText, useErrorMessage } from '../../i18n';
import { Banner } from '../feedback/Banner';
import { Spinner } from '../feedback/Spinner';
import type { PagedQuery } from './usePagedItems';

/** The end of a paged list: a spinner while the next page loads, or its error with Retry. */
export function PagedListFooter({ query }: { query: PagedQuery<unknown> }) {
  const t = useCommonText();
  const getErrorMessage = useErrorMessage();
  if (query.isFetchingNextPage) return <Spinner />;
  if (!query.error || !query.hasNextPage) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: t('retry'), onPress: query.fetchNextPage }}
    />
  );
}
