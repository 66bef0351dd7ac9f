import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { useListProductsInfiniteQuery } from '../../api/catalogueApi';
import { IconButton, Screen } from '../../components';
import { useCommonText, useFormat } from '../../i18n';
import { useCatalogueText } from '../../i18n/catalogue';
import { CartButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { selectHasComparison } from '../../store/compareSlice';
import { useAppSelector } from '../../store/hooks';
import { CompareTray } from './components/CompareTray';
import { FilterBar } from './components/filters/FilterBar';
import { NoProducts } from './components/NoProducts';
import { ProductGrid } from './components/ProductGrid';
import { useFilterParams } from './hooks/useFilterParams';

export function ProductsScreen({ navigation }: ScreenProps<'Products'>) {
  const common = useCommonText();
  const t = useCatalogueText();
  const format = useFormat();
  const hasComparison = useAppSelector(selectHasComparison);
  const filterProps = useFilterParams();
  const { q, category, governorate, sort } = filterProps.filters;
  const query = useListProductsInfiniteQuery(filterProps.filters);
  // `data` keeps the previous counts on screen while the next filter loads.
  const firstPage = query.data?.pages[0];
  const total = query.currentData?.pages[0]?.total;

  function getSubtitle(): string | undefined {
    if (total === undefined) return query.isFetching ? common('loading') : undefined;
    const products = common('products', { count: total });
    return governorate
      ? t('results.deliveredTo', { products, governorate: format.governorate(governorate) })
      : products;
  }

  return (
    <Screen
      scroll={false}
      width="wide"
      title={q ?? (category ? format.localized(CATEGORY_LABELS[category]) : t('results.allProducts'))}
      subtitle={getSubtitle()}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('search.label')}
            onPress={() => navigation.navigate('Search', { q }, { pop: true })}
          />
          <CartButton />
        </>
      }
      footer={hasComparison && <CompareTray />}
    >
      <ProductGrid
        query={query}
        header={<FilterBar firstPage={firstPage} {...filterProps} />}
        empty={<NoProducts didYouMean={firstPage?.didYouMean} {...filterProps} />}
        showDeliveredPrice={sort === 'delivered_price'}
      />
    </Screen>
  );
}
