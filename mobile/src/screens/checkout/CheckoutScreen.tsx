import { useListAddressesQuery } from '../../api/accountApi';
import { AsyncContent, Screen, SkeletonList } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCartText } from '../../i18n/cart';
import { selectCartCount } from '../../store/cartSlice';
import { selectCheckoutDraft, selectLastCheckout } from '../../store/checkoutSlice';
import { useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { EmptyCart } from '../cart/components/EmptyCart';
import { getInitialValues } from './checkoutForm';
import { CheckoutForm } from './components/CheckoutForm';
import { useOpenPlacedOrders } from './hooks/useOpenPlacedOrders';

export function CheckoutScreen() {
  const title = useCartText()('checkout');
  const user = useCurrentUser();
  const cartCount = useAppSelector(selectCartCount);
  const draft = useAppSelector(selectCheckoutDraft);
  const lastCheckout = useAppSelector(selectLastCheckout);
  const preferredGovernorate = useAppSelector(selectGovernorate);
  const addressesQuery = useListAddressesQuery();
  const addresses = addressesQuery.data?.items;
  const isPlaced = useOpenPlacedOrders();

  if (cartCount === 0 && !isPlaced)
    return (
      <Screen title={title}>
        <EmptyCart />
      </Screen>
    );
  if (isPlaced || !user || !addresses) {
    return (
      <Screen title={title}>
        <AsyncContent query={addressesQuery}>{() => <SkeletonList />}</AsyncContent>
      </Screen>
    );
  }
  const initialValues = getInitialValues({ user, addresses, preferredGovernorate, lastCheckout, draft });
  return <CheckoutForm initialValues={initialValues} addresses={addresses} />;
}
