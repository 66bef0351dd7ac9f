import type { StoreStatus } from '@nahar/shared/stores/types';
import { useState } from 'react';
import { useGetAdminOverviewQuery, useListAdminStoresInfiniteQuery } from '../../../api/adminApi';
import { Chip, ChipRow, EmptyState, SearchField } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCommonText } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import type { AdminScreenProps } from '../navigation';
import { StoreListScreen } from './StoreListScreen';
import { STORE_STATUS_COLORS } from './StoreStatusBadge';

const STATUS_FILTERS: StoreStatus[] = ['approved', 'suspended', 'pending', 'rejected', 'closed'];

export function AdminStoresScreen({ route }: AdminScreenProps<'AdminStores'>) {
  const t = useAdminText();
  const common = useCommonText();
  const [searchText, setSearchText] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<StoreStatus>();
  const query = useListAdminStoresInfiniteQuery({
    q: useDebouncedValue(searchText.trim()),
    status: selectedStatus,
  });
  const { data: overview } = useGetAdminOverviewQuery();
  const emptyKey = searchText || selectedStatus ? 'noMatch' : 'noneYet';

  const filters = (
    <>
      <SearchField label={t('stores.search')} value={searchText} onChangeText={setSearchText} />
      <ChipRow>
        <Chip label={common('all')} selected={!selectedStatus} onPress={() => setSelectedStatus(undefined)} />
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            label={t(`stores.statuses.${status}`)}
            dotColor={STORE_STATUS_COLORS[status]}
            count={searchText ? undefined : overview?.storeCounts[status]}
            selected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <StoreListScreen
      title={t('sections.AdminStores')}
      query={query}
      filters={filters}
      selectedId={route.params?.storeId}
      empty={
        <EmptyState
          icon="store-outline"
          title={t(`stores.${emptyKey}.title`)}
          message={t(`stores.${emptyKey}.message`)}
        />
      }
    />
  );
}
