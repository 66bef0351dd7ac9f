import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform } from 'react-native';
import { createStyles } from '../../theme';
import { AsyncContent, getVisibleData } from '../feedback/AsyncContent';
import { PullToRefresh } from '../layout/PullToRefresh';
import { Stack } from '../layout/Stack';
import { PagedListFooter } from './PagedListFooter';
import { usePagedItems, type PagedQuery } from './usePagedItems';

/** The viewport heights of rows that stay mounted. The default of 21 is too much for a phone's memory. */
const WINDOW_SIZE = Platform.select({ native: 9 });

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
}

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>) {
  const { query, renderItem, empty, header, skeleton } = props;
  const styles = useStyles();
  const { items, loadMore } = usePagedItems(query);

  return (
    <FlatList
      data={getVisibleData(query) ? items : []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <Stack>{header}</Stack> : null}
      ListEmptyComponent={
        <AsyncContent query={query} skeleton={skeleton}>
          {() => empty}
        </AsyncContent>
      }
      ListFooterComponent={<PagedListFooter query={query} />}
      onEndReached={loadMore}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      // Android closes a row's dialog when the keyboard shrinks the list and the row is clipped.
      removeClippedSubviews={false}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
}));
