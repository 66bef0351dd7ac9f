import type { Store } from '@nahar/shared/stores/types';
import { useGetPublicStoreQuery, useListProductsInfiniteQuery } from '../../api/catalogueApi';
import { AsyncContent, EmptyState, getVisibleData, Screen, SegmentedControl, Stack } from '../../components';
import { useCatalogueText } from '../../i18n/catalogue';
import { CartButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { selectHasComparison } from '../../store/compareSlice';
import { useAppSelector } from '../../store/hooks';
import { ReviewsSection } from '../reviews/components/ReviewsSection';
import { CompareTray } from './components/CompareTray';
import { FilterBar } from './components/filters/FilterBar';
import { hasRefinements } from './components/filters/refinements';
import { SearchFilter } from './components/filters/SearchFilter';
import { NoProducts } from './components/NoProducts';
import { ProductGrid } from './components/ProductGrid';
import { ShareButton } from './components/ShareButton';
import { StoreProfile } from './components/store/StoreProfile';
import { StoreTerms } from './components/store/StoreTerms';
import { useFilterParams } from './hooks/useFilterParams';
import { useOpenProducts } from './hooks/useOpenProducts';

const SECTIONS = ['products', 'terms', 'reviews'] as const;

export function StoreScreen({ route, navigation }: ScreenProps<'Store'>) {
  const t = useCatalogueText();
  const openProducts = useOpenProducts();
  const hasComparison = useAppSelector(selectHasComparison);
  const filterProps = useFilterParams();
  const { filters } = filterProps;
  const storeQuery = useGetPublicStoreQuery(route.params.storeId);
  const productsQuery = useListProductsInfiniteQuery(filters, { skip: !filters.storeId });
  const loadedStore = getVisibleData(storeQuery);
  const firstPage = productsQuery.data?.pages[0];
  const section = SECTIONS.find((candidate) => candidate === route.params.section) ?? 'products';

  const empty =
    filters.q || filters.category || hasRefinements(filters) ? (
      <NoProducts didYouMean={firstPage?.didYouMean} {...filterProps} />
    ) : (
      <EmptyState
        icon="package-variant"
        title={t('store.noProducts')}
        action={{ label: t('results.browseAll'), onPress: openProducts }}
      />
    );

  function renderStore(store: Store) {
    const sectionContent = {
      products: null,
      terms: <StoreTerms store={store} />,
      reviews: <ReviewsSection storeId={store.id} />,
    };
    const header = (
      <>
        <Stack>
          <StoreProfile store={store} />
          <SegmentedControl
            hideLabel
            label={t('store.sections')}
            options={SECTIONS.map((value) => ({ value, label: t(`store.${value}`) }))}
            value={section}
            onChange={(value) => navigation.setParams({ section: value })}
          />
          {section === 'products' && <SearchFilter label={t('store.search')} {...filterProps} />}
        </Stack>
        {section === 'products' && <FilterBar firstPage={firstPage} {...filterProps} />}
      </>
    );
    return (
      <ProductGrid
        query={productsQuery}
        header={header}
        empty={empty}
        replacement={sectionContent[section]}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      padded={!loadedStore}
      width="wide"
      title={loadedStore?.name ?? t('store.title')}
      subtitle={loadedStore?.verified ? t('store.verified') : undefined}
      actions={
        <>
          {loadedStore && <ShareButton title={loadedStore.name} path={`/stores/${loadedStore.id}`} />}
          <CartButton />
        </>
      }
      footer={hasComparison && section === 'products' && <CompareTray />}
    >
      <AsyncContent query={storeQuery}>{renderStore}</AsyncContent>
    </Screen>
  );
}
