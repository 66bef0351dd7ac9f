import type { ReactNode } from 'react';
import { AsyncContent } from '../feedback/AsyncContent';
import { PagedListFooter } from '../lists/PagedListFooter';
import { usePagedItems, type PagedQuery } from '../lists/usePagedItems';
import { DataTable, type Column } from './DataTable';

interface PagedTableProps<Item> {
  label: string;
  query: PagedQuery<Item>;
  columns: readonly Column<Item>[];
  empty: ReactNode;
  selectedId?: string;
  onSelect?: (item: Item) => void;
}

/** `PagedList` for a wide screen: a table with its skeleton, error and endless scroll. */
export function PagedTable<Item extends { id: string }>(props: PagedTableProps<Item>) {
  const { query, selectedId, onSelect, ...tableProps } = props;
  const { items, loadMore } = usePagedItems(query);
  return (
    <AsyncContent query={query}>
      {() => (
        <>
          <DataTable
            {...tableProps}
            rows={items}
            getRowKey={({ id }) => id}
            selectedKey={selectedId}
            onRowPress={onSelect}
            onEndReached={loadMore}
          />
          <PagedListFooter query={query} />
        </>
      )}
    </AsyncContent>
  );
}
