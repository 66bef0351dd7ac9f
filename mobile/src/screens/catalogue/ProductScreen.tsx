import { CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import { LIMITS } from '@nahar/shared/limits';
import { useEffect, useState } from 'react';
import { useGetProductQuery } from '../../api/catalogueApi';
import { AsyncContent, getVisibleData, Screen, Skeleton, SkeletonList } from '../../components';
import { useFormat } from '../../i18n';
import { useCatalogueText } from '../../i18n/catalogue';
import { CartButton } from '../../navigation/HeaderButtons';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { productViewed } from '../../store/recentSlice';
import { useIsWide } from '../../theme';
import { ProductActions } from './components/product/ProductActions';
import { ProductDetails } from './components/product/ProductDetails';
import { PHONE_GALLERY_HEIGHT } from './components/product/ProductGallery';
import { QuantityRow } from './components/product/QuantityRow';
import { ShareButton } from './components/ShareButton';

export function ProductScreen({ route }: ScreenProps<'Product'>) {
  const t = useCatalogueText();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const governorate = useAppSelector(selectGovernorate);
  const query = useGetProductQuery({ productId: route.params.productId, governorate });
  const product = getVisibleData(query);
  const loadedProductId = product?.id;
  const [requestedQuantity, setRequestedQuantity] = useState(route.params.qty ?? 1);
  const maxQuantity = Math.min(product?.stock ?? 0, LIMITS.lineQuantity);
  const quantity = Math.max(1, Math.min(requestedQuantity, maxQuantity));

  useEffect(() => {
    if (loadedProductId) dispatch(productViewed(loadedProductId));
  }, [dispatch, loadedProductId]);

  const productActions = product && <ProductActions product={product} quantity={quantity} />;
  const skeleton = (
    <>
      <Skeleton height={PHONE_GALLERY_HEIGHT} />
      <SkeletonList height={64} />
    </>
  );

  return (
    <Screen
      width={isWide ? 'wide' : 'narrow'}
      title={t('product.title')}
      subtitle={product && format.localized(CATEGORY_LABELS[product.category])}
      actions={
        <>
          {product && <ShareButton title={product.title} path={`/products/${product.id}`} />}
          <CartButton />
        </>
      }
      footer={!isWide && productActions}
      onRefresh={query.refetch}
    >
      <AsyncContent query={query} skeleton={skeleton}>
        {(loadedProduct) => (
          <ProductDetails product={loadedProduct} quantity={quantity}>
            <QuantityRow
              product={loadedProduct}
              quantity={quantity}
              maxQuantity={maxQuantity}
              onChange={setRequestedQuantity}
            />
            {isWide && productActions}
          </ProductDetails>
        )}
      </AsyncContent>
    </Screen>
  );
}
