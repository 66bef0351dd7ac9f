import { useEffect, useMemo, useRef } from 'react';
import type { AsyncQuery } from '../feedback/AsyncContent';

export interface PagedQuery<Item> extends AsyncQuery<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Flattens the loaded pages. `loadMore` does nothing after a failure, which would otherwise repeat in a loop. */
export function usePagedItems<Item>(query: PagedQuery<Item>) {
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  const isLoadQueuedRef = useRef(false);

  function loadMore() {
    // A list reports its end once, so a request that arrives during a refetch waits for it to finish.
    isLoadQueuedRef.current = query.isFetching && !query.isFetchingNextPage;
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  }

  useEffect(() => {
    if (isLoadQueuedRef.current) loadMore();
  });

  return { items, loadMore };
}
