import type { ModeratedProduct } from '@nahar/shared/admin/types';
import { getEffectivePrice } from '@nahar/shared/catalogue/price';
import { useState } from 'react';
import {
  useGetAdminOverviewQuery,
  useListHiddenProductsInfiniteQuery,
  useListVisibleProductsInfiniteQuery,
} from '../../../api/adminApi';
import { Chip, ChipRow, EmptyState, SearchField } from '../../../components';
import type { Column } from '../../../components/data';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useCommonText, useFormat } from '../../../i18n';
import { useAdminText } from '../../../i18n/admin';
import { AdminListScreen } from '../components/AdminListScreen';
import { StoreFilterChip } from '../components/StoreFilterChip';
import type { AdminScreenProps } from '../navigation';
import { ModeratedProductCard, ProductTitle, VisibilityButton } from './productParts';

export function ProductModerationScreen({ route, navigation }: AdminScreenProps<'AdminProducts'>) {
  const t = useAdminText();
  const common = useCommonText();
  const format = useFormat();
  const storeId = route.params?.storeId;
  const [searchText, setSearchText] = useState('');
  const showsHidden = route.params?.view === 'hidden';
  const q = useDebouncedValue(searchText.trim());
  const visibleQuery = useListVisibleProductsInfiniteQuery({ q, storeId }, { skip: showsHidden });
  const hiddenQuery = useListHiddenProductsInfiniteQuery(undefined, { skip: !showsHidden });
  const { data: overview } = useGetAdminOverviewQuery();
  const listedEmptyKey = q ? 'noMatch' : 'noneListed';
  const emptyKey = showsHidden ? 'noneHidden' : listedEmptyKey;

  const columns: Column<ModeratedProduct>[] = [
    {
      key: 'title',
      title: t('products.product'),
      flex: 2,
      render: (product) => <ProductTitle product={product} />,
    },
    { key: 'store', title: t('labels.store'), render: ({ store }) => store.name },
    showsHidden
      ? { key: 'reason', title: common('reason'), render: ({ hiddenReason }) => hiddenReason }
      : {
          key: 'price',
          title: t('products.price'),
          render: (product) => format.iqd(getEffectivePrice(product)),
        },
    {
      key: 'action',
      title: t('labels.action'),
      width: 150,
      render: (product) => <VisibilityButton product={product} />,
    },
  ];
  const filters = (
    <>
      <ChipRow>
        <Chip
          label={t('products.listed')}
          selected={!showsHidden}
          onPress={() => navigation.setParams({ view: undefined })}
        />
        <Chip
          label={t('products.hidden')}
          count={overview?.hiddenProductCount}
          selected={showsHidden}
          onPress={() => navigation.setParams({ view: 'hidden' })}
        />
        {storeId && !showsHidden ? (
          <StoreFilterChip storeId={storeId} onRemove={() => navigation.setParams({ storeId: undefined })} />
        ) : null}
      </ChipRow>
      {!showsHidden && (
        <SearchField label={t('products.search')} value={searchText} onChangeText={setSearchText} />
      )}
    </>
  );

  return (
    <AdminListScreen
      title={t('sections.AdminProducts')}
      query={showsHidden ? hiddenQuery : visibleQuery}
      columns={columns}
      renderCard={(product) => <ModeratedProductCard product={product} />}
      filters={filters}
      empty={
        <EmptyState
          icon="package-variant"
          title={t(`products.${emptyKey}.title`)}
          message={t(`products.${emptyKey}.message`)}
        />
      }
    />
  );
}
