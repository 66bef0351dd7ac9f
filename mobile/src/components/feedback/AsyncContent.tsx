import type { ReactNode } from 'react';
import { isRequestError } from '../../i18n/errors';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

export interface AsyncQuery<Data> {
  /** The latest result, which may belong to earlier arguments. */
  data?: Data;
  /** The result for the current arguments. */
  currentData?: Data;
  error?: unknown;
  isFetching?: boolean;
  refetch: () => unknown;
}

/** Cached data outlives a failed refresh, unless the server answered that it is gone or forbidden. */
export function getVisibleData<Data>(query: AsyncQuery<Data>): Data | undefined {
  const { error } = query;
  if (isRequestError(error) && (error.code === 'not_found' || error.code === 'forbidden')) return undefined;
  return 'currentData' in query ? query.currentData : query.data;
}

interface AsyncContentProps<Data> {
  query: AsyncQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its error with Retry, or else a skeleton. */
export function AsyncContent<Data>({ query, skeleton, children }: AsyncContentProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  if (query.error && !query.isFetching) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton ?? <SkeletonList />;
}
