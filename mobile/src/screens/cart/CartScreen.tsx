import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { Button, GovernorateSelect, Screen } from '../../components';
import { useCartText } from '../../i18n/cart';
import type { ScreenProps } from '../../navigation/types';
import { cartItemsUpserted } from '../../store/cartSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { governorateChosen, selectGovernorate } from '../../store/preferencesSlice';
import { hasLineIssues, listDeliverableGroups, type CartGroup } from './cartGroups';
import { CartLineEditor } from './components/CartLineEditor';
import { CartTotal } from './components/CartTotal';
import { EmptyCart } from './components/EmptyCart';
import { QuoteErrorBanner } from './components/QuoteErrorBanner';
import { StoreGroupCard } from './components/StoreGroupCard';
import { useCartSummary } from './hooks/useCartSummary';
import { useQuotedCart } from './hooks/useQuotedCart';

const CartGroupCard = memo(function CartGroupCard({ group }: { group: CartGroup }) {
  return <StoreGroupCard group={group} renderLine={(line) => <CartLineEditor line={line} />} />;
});

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const t = useCartText();
  const dispatch = useAppDispatch();
  const governorate = useAppSelector(selectGovernorate);
  const { groups, quoteQuery } = useQuotedCart(governorate);
  const deliverableGroups = listDeliverableGroups(groups);
  const summary = useCartSummary(groups);

  /** Continuing accepts the prices on screen, so Checkout reports only later changes. */
  function openCheckout() {
    const changedLines = groups
      .flatMap((group) => group.lines)
      .filter((line) => !shallowEqual(line.item, line.storedItem));
    dispatch(cartItemsUpserted(changedLines.map((line) => line.item)));
    navigation.navigate('Checkout');
  }

  if (groups.length === 0)
    return (
      <Screen title={t('title')}>
        <EmptyCart />
      </Screen>
    );

  const footer = (
    <>
      <CartTotal deliverableGroups={deliverableGroups} />
      <Button
        requiresNetwork
        label={t('checkout')}
        disabled={hasLineIssues(deliverableGroups)}
        onPress={openCheckout}
      />
    </>
  );
  return (
    <Screen title={t('title')} subtitle={summary} footer={footer} onRefresh={quoteQuery.refetch}>
      <GovernorateSelect
        label={t('deliverTo')}
        icon="map-marker-outline"
        value={governorate}
        onChange={(value) => dispatch(governorateChosen(value))}
      />
      <QuoteErrorBanner query={quoteQuery} />
      {groups.map((group) => (
        <CartGroupCard key={group.store.id} group={group} />
      ))}
    </Screen>
  );
}
