import type { Order, OrderItem } from '@nahar/shared/orders/types';
import { useState } from 'react';
import { useListOrderReviewsQuery } from '../../../api/reviewsApi';
import { Button, Dialog, ListRow, Stars } from '../../../components';
import { useReviewsText } from '../../../i18n/reviews';
import { ReviewCard } from './ReviewCard';
import { ReviewFormDialog } from './ReviewFormDialog';

/** For an item of a delivered order: opens the review form or, once reviewed, the buyer's review. */
export function ReviewButton({ order, item }: { order: Order; item: OrderItem }) {
  const t = useReviewsText();
  const [openDialog, setOpenDialog] = useState<'form' | 'review' | null>(null);
  const isDelivered = order.status === 'delivered';
  const { currentData, isLoading } = useListOrderReviewsQuery(order.id, { skip: !isDelivered });
  const review = currentData?.items.find(({ productId }) => productId === item.productId);
  const closeDialog = () => setOpenDialog(null);

  if (!isDelivered) return null;
  if (review) {
    return (
      <>
        <ListRow
          title={t('form.own')}
          value={<Stars value={review.stars} />}
          onPress={() => setOpenDialog('review')}
        />
        <Dialog visible={openDialog === 'review'} title={t('form.own')} onClose={closeDialog}>
          <ReviewCard review={review} caption={item.title} />
        </Dialog>
      </>
    );
  }
  return (
    <>
      <Button
        compact
        requiresNetwork
        variant="outline"
        icon="star-outline"
        label={t('form.open')}
        accessibilityLabel={t('form.openFor', { product: item.title })}
        loading={isLoading}
        onPress={() => setOpenDialog('form')}
      />
      <ReviewFormDialog
        visible={openDialog === 'form'}
        orderId={order.id}
        item={item}
        onClose={closeDialog}
      />
    </>
  );
}
