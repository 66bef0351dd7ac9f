import type { Quote } from '@nahar/shared/orders/types';
import { memo } from 'react';
import { Banner } from '../../../components';
import { useFormat } from '../../../i18n';
import { useCheckoutText } from '../../../i18n/checkout';
import type { CartGroup } from '../../cart/cartGroups';
import { StoreGroupCard } from '../../cart/components/StoreGroupCard';
import { OrderItemRow } from '../../orders/components/OrderItemRow';

interface CheckoutGroupCardProps {
  group: CartGroup;
  /** The quote that the server rejected with `price_changed`. */
  outdatedQuote: Quote | undefined;
}

export const CheckoutGroupCard = memo(function CheckoutGroupCard({
  group,
  outdatedQuote,
}: CheckoutGroupCardProps) {
  const t = useCheckoutText();
  const format = useFormat();
  const previous = outdatedQuote?.groups.find(({ store }) => store.id === group.store.id)?.delivery;
  const current = group.delivery;
  return (
    <StoreGroupCard group={group} renderLine={(line) => <OrderItemRow item={line.item} />}>
      {previous && current && previous.feeIqd !== current.feeIqd && (
        <Banner
          tone="warning"
          message={t('feeChanged', {
            previous: format.iqd(previous.feeIqd),
            current: format.iqd(current.feeIqd),
          })}
        />
      )}
    </StoreGroupCard>
  );
});
