import { STORE_PRODUCT_FILTERS } from '@nahar/shared/catalogue/listing';
import { useState } from 'react';
import { useListStoreProductsInfiniteQuery } from '../../../api/storeProductsApi';
import { Button, EmptyState, PagedList, SkeletonList } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useStoreProductsText } from '../../../i18n/storeProducts';
import { useIsWide } from '../../../theme';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import type { DashboardScreenProps } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { ProductsToolbar } from './components/ProductsToolbar';
import { StoreProductCard } from './components/StoreProductCard';
import { StoreProductsTable } from './components/StoreProductsTable';

export function StoreProductsScreen({ route, navigation }: DashboardScreenProps<'StoreProducts'>) {
  const t = useStoreProductsText();
  const isWide = useIsWide();
  const { storeId } = useDashboardStore();
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const filter = STORE_PRODUCT_FILTERS.find((candidate) => candidate === route.params?.filter);
  const query = useListStoreProductsInfiniteQuery({ storeId, q, filter });
  const isCatalogueEmpty = !q && !searchText && query.currentData?.pages[0]?.counts?.all === 0;

  function clearFilters() {
    setSearchText('');
    navigation.setParams({ filter: undefined });
  }

  const toolbar = !isCatalogueEmpty && (
    <ProductsToolbar
      searchText={searchText}
      onSearchTextChange={setSearchText}
      filter={filter}
      counts={query.data?.pages[0]?.counts}
      onFilterChange={(nextFilter) => navigation.setParams({ filter: nextFilter })}
    />
  );
  const emptyState = isCatalogueEmpty ? (
    <EmptyState
      icon="package-variant"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ icon: 'plus', label: t('add'), onPress: () => navigation.navigate('ProductForm') }}
    >
      <Button
        variant="secondary"
        icon="file-excel-outline"
        label={t('empty.import')}
        onPress={() => navigation.navigate('ImportProducts')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="magnify-close"
      title={t('noMatch.title')}
      action={{ label: t('noMatch.clear'), onPress: clearFilters }}
    />
  );

  return (
    <DashboardTabScreen title={t('title')} scroll={false} padded={isWide} width="full">
      {isWide ? (
        <>
          {toolbar}
          <StoreProductsTable query={query} empty={emptyState} />
        </>
      ) : (
        <PagedList
          query={query}
          header={toolbar}
          empty={emptyState}
          skeleton={<SkeletonList height={148} />}
          renderItem={(product) => <StoreProductCard product={product} />}
        />
      )}
    </DashboardTabScreen>
  );
}
