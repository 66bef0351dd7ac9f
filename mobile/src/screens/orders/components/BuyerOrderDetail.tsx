import type { Order, OrderItem } from '@nahar/shared/orders/types';
import { Banner, Card, Divider, ListRow, Pressable, StoreAvatar } from '../../../components';
import { useOrdersText } from '../../../i18n/orders';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useTheme } from '../../../theme';
import { ReviewButton } from '../../reviews/components/ReviewButton';
import { AddressRow } from './AddressRow';
import { CashCard } from './CashCard';
import { ContactRow } from './ContactRow';
import { OrderItemRow } from './OrderItemRow';
import { OrderItemsCard } from './OrderItemsCard';
import { OrderTimeline } from './OrderTimeline';

/** `isBuyer` is false when the order's store or an admin follows a link to this screen. */
export function BuyerOrderDetail({ order, isBuyer }: { order: Order; isBuyer: boolean }) {
  const t = useOrdersText();
  const navigation = useAppNavigation();
  const { sizes } = useTheme();
  const { store } = order;

  function renderItem(item: OrderItem) {
    return (
      <>
        <Pressable role="link" onPress={() => navigation.navigate('Product', { productId: item.productId })}>
          <OrderItemRow item={item} />
        </Pressable>
        {isBuyer && <ReviewButton order={order} item={item} />}
      </>
    );
  }

  return (
    <>
      {isBuyer && order.status === 'pending' && (
        <Banner tone="success" title={t('placed.title')} message={t('placed.message')} />
      )}
      <OrderTimeline order={order} party={isBuyer ? 'buyer' : 'store'} />
      <CashCard order={order} dueLabel={t('cashToPrepare')} />
      <OrderItemsCard order={order} renderItem={renderItem} />
      <Card>
        <ContactRow
          leading={<StoreAvatar store={store} size={sizes.touchTarget} />}
          name={store.name}
          phone={store.contactPhone}
        />
        <Divider />
        <AddressRow address={order.address} phone={order.phone} note={order.note} />
      </Card>
      {isBuyer && (
        <Card>
          <ListRow
            icon="headset"
            title={t('support.title')}
            subtitle={t('support.message')}
            onPress={() => navigation.navigate('NewConversation', { orderId: order.id })}
          />
        </Card>
      )}
    </>
  );
}
