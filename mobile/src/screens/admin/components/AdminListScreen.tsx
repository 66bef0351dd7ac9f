import type { ReactElement, ReactNode } from 'react';
import {
  AsyncContent,
  PagedList,
  PagedListFooter,
  Stack,
  usePagedItems,
  type PagedQuery,
} from '../../../components';
import { DataTable, SplitView, type Column } from '../../../components/data';
import { useIsWide } from '../../../theme';
import { AdminSectionScreen } from './AdminSectionScreen';

export interface AdminListScreenProps<Item> {
  title: string;
  query: PagedQuery<Item>;
  columns: readonly Column<Item>[];
  renderCard: (item: Item) => ReactElement;
  empty: ReactNode;
  filters?: ReactNode;
  selectedId?: string;
  onSelect?: (item: Item) => void;
  /** The selected item's `DetailPane`. It replaces the list on a phone. */
  detail?: ReactNode;
}

function PagedTable<Item extends { id: string }>(props: AdminListScreenProps<Item>) {
  const { title, query, columns, empty, filters, selectedId, onSelect } = props;
  const { items, loadMore } = usePagedItems(query);
  return (
    <Stack flex padding="lg">
      {filters}
      <AsyncContent query={query}>
        {() => (
          <DataTable
            label={title}
            columns={columns}
            rows={items}
            getRowKey={({ id }) => id}
            selectedKey={selectedId}
            onRowPress={onSelect}
            onEndReached={loadMore}
            empty={empty}
          />
        )}
      </AsyncContent>
      <PagedListFooter query={query} />
    </Stack>
  );
}

/** A section that lists items: cards on a phone, and a table beside the detail on a wide screen. */
export function AdminListScreen<Item extends { id: string }>(props: AdminListScreenProps<Item>) {
  const { title, query, renderCard, empty, filters, detail } = props;
  const isWide = useIsWide();
  if (!isWide && detail) return detail;
  return (
    <AdminSectionScreen title={title} scroll={false} width={isWide ? 'full' : 'narrow'}>
      {isWide ? (
        <SplitView list={<PagedTable {...props} />} detail={detail} />
      ) : (
        <PagedList query={query} renderItem={renderCard} header={filters} empty={empty} />
      )}
    </AdminSectionScreen>
  );
}
