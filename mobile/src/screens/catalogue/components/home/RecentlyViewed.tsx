import { useIsFocused } from '@react-navigation/native';
import { memo } from 'react';
import { useListProductsByIdsQuery } from '../../../../api/catalogueApi';
import { Card } from '../../../../components';
import { useCommonText } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { selectHasComparison } from '../../../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';
import { selectViewedProductIds, viewedProductsCleared } from '../../../../store/recentSlice';
import { CompareTray } from '../CompareTray';
import { ProductRow } from './ProductRow';

export const RecentlyViewed = memo(function RecentlyViewed() {
  const common = useCommonText();
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const ids = useAppSelector(selectViewedProductIds);
  const governorate = useAppSelector(selectGovernorate);
  const hasComparison = useAppSelector(selectHasComparison);
  // Every product page changes `ids`, so the request waits until Home is in view.
  const isFocused = useIsFocused();
  const { data } = useListProductsByIdsQuery({ ids, governorate }, { skip: ids.length === 0 || !isFocused });
  const products = data?.items.filter((product) => ids.includes(product.id)) ?? [];
  if (products.length === 0) return null;

  return (
    <>
      <ProductRow
        showCompareToggle
        title={t('home.recentlyViewed')}
        action={{ label: common('clear'), icon: 'close', onPress: () => dispatch(viewedProductsCleared()) }}
        products={products}
      />
      {hasComparison && (
        <Card>
          <CompareTray />
        </Card>
      )}
    </>
  );
});
