import { EmptyState } from '../../../components';
import { useCartText } from '../../../i18n/cart';
import { useOrdersText } from '../../../i18n/orders';
import { openTab } from '../../../navigation/navigationRef';

export function EmptyCart() {
  const t = useCartText();
  const ordersText = useOrdersText();
  return (
    <EmptyState
      icon="cart-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: ordersText('browse'), onPress: () => openTab('Home') }}
    />
  );
}
