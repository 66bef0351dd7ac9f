import type { ProductCard } from '@nahar/shared/catalogue/types';
import { memo } from 'react';
import { useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';
import { DeliverToButton } from '../DeliverToButton';
import { DeliveryLine } from '../DeliveryLine';
import { StoreLinkCard } from '../StoreLinkCard';

export const SellerCard = memo(function SellerCard({ product }: { product: ProductCard }) {
  const governorate = useAppSelector(selectGovernorate);
  return (
    <>
      <StoreLinkCard store={product.store}>
        <DeliveryLine terms={product.delivery} governorate={governorate} />
      </StoreLinkCard>
      {(!governorate || !product.delivery) && <DeliverToButton />}
    </>
  );
});
