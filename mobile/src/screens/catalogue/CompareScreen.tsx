import { LIMITS } from '@nahar/shared/limits';
import { useEffect } from 'react';
import { useListProductsByIdsQuery } from '../../api/catalogueApi';
import { AsyncContent, Banner, Button, EmptyState, Row, Screen, showToast } from '../../components';
import { useCatalogueText } from '../../i18n/catalogue';
import { CartButton } from '../../navigation/HeaderButtons';
import { comparedProductRemoved, comparisonCleared, selectComparedProducts } from '../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { ComparisonTable } from './components/compare/ComparisonTable';
import { DeliverToButton } from './components/DeliverToButton';
import { useOpenProducts } from './hooks/useOpenProducts';

function Comparison({ ids }: { ids: string[] }) {
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const openProducts = useOpenProducts();
  const governorate = useAppSelector(selectGovernorate);
  const query = useListProductsByIdsQuery({ ids, governorate });
  // After a removal the previous response still holds the remaining products, also offline.
  const products = query.data?.items.filter((product) => ids.includes(product.id)) ?? [];
  const isSettled = query.currentData !== undefined && !query.isFetching;
  const unlistedId = isSettled ? ids.find((id) => !products.some((product) => product.id === id)) : undefined;

  useEffect(() => {
    if (!unlistedId) return;
    dispatch(comparedProductRemoved(unlistedId));
    showToast({ message: t('compare.unavailable') });
  }, [dispatch, t, unlistedId]);

  if (products.length === 0) return <AsyncContent query={query}>{() => null}</AsyncContent>;
  return (
    <>
      {products.length === 1 && <Banner message={t('compare.needsAnother')} />}
      <ComparisonTable products={products} />
      <Row wrap justify="center">
        {ids.length < LIMITS.compareProductCount && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('compare.addProduct')}
            onPress={() => openProducts({ category: products[0]?.category })}
          />
        )}
        <Button variant="text" label={t('compare.clear')} onPress={() => dispatch(comparisonCleared())} />
      </Row>
    </>
  );
}

export function CompareScreen() {
  const t = useCatalogueText();
  const openProducts = useOpenProducts();
  const governorate = useAppSelector(selectGovernorate);
  const ids = useAppSelector(selectComparedProducts).map((product) => product.id);
  return (
    <Screen width="wide" title={t('compare.title')} subtitle={<DeliverToButton />} actions={<CartButton />}>
      {ids.length > 0 ? (
        <Comparison key={governorate} ids={ids} />
      ) : (
        <EmptyState
          icon="compare-horizontal"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          action={{ label: t('results.browseAll'), onPress: openProducts }}
        />
      )}
    </Screen>
  );
}
