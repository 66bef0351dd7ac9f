import type { ReactElement, ReactNode } from 'react';
import { PagedList, Stack, type PagedQuery } from '../../../components';
import { SplitView, type Column } from '../../../components/data';
import { PagedTable } from '../../../components/data/PagedTable';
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
  /** The selected item's `AdminDetail`. It replaces the list on a phone. */
  detail?: ReactNode;
}

/** A section that lists items: cards on a phone, and a table beside the detail on a wide screen. */
export function AdminListScreen<Item extends { id: string }>(props: AdminListScreenProps<Item>) {
  const { title, query, columns, renderCard, empty, filters, selectedId, onSelect, detail } = props;
  const isWide = useIsWide();
  if (!isWide && detail) return detail;

  const table = (
    <Stack flex padding="lg">
      {filters}
      <PagedTable
        label={title}
        query={query}
        columns={columns}
        empty={empty}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </Stack>
  );
  return (
    <AdminSectionScreen title={title} scroll={false} width={isWide ? 'full' : 'narrow'}>
      {isWide ? (
        <SplitView list={table} detail={detail} />
      ) : (
        <PagedList query={query} renderItem={renderCard} header={filters} empty={empty} />
      )}
    </AdminSectionScreen>
  );
}
