import { skipToken } from '@reduxjs/toolkit/query/react';
import { useGetStoreProductQuery } from '../../../api/storeProductsApi';
import { AsyncContent, Screen, SkeletonList } from '../../../components';
import { useStoreProductsText } from '../../../i18n/storeProducts';
import type { DashboardScreenProps } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { ProductForm } from './form/ProductForm';

export function ProductFormScreen({ route }: DashboardScreenProps<'ProductForm'>) {
  const t = useStoreProductsText();
  const { storeId, store } = useDashboardStore();
  const productId = route.params?.productId;
  const query = useGetStoreProductQuery(productId ? { storeId, productId } : skipToken);
  if (!productId || query.currentData) return <ProductForm key={productId} product={query.currentData} />;

  return (
    <Screen title={t('form.editTitle')} subtitle={store.name}>
      <AsyncContent query={query} skeleton={<SkeletonList count={3} height={220} />}>
        {() => null}
      </AsyncContent>
    </Screen>
  );
}
