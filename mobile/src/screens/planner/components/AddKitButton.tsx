import type { Kit } from '@nahar/shared/planner/kit';
import { shallowEqual } from 'react-redux';
import { Button, type ButtonProps } from '../../../components';
import { useKitsText } from '../../../i18n/kits';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { selectCartQuantity } from '../../../store/cartSlice';
import { useAppSelector } from '../../../store/hooks';
import { useAddToCart } from '../../cart/hooks/useAddToCart';
import { listKitLines } from '../kitLines';

/** Adds the kit and opens the cart. Only the units that the cart lacks are added, so a kit is never doubled. */
export function AddKitButton({ kit, label, variant }: Pick<ButtonProps, 'label' | 'variant'> & { kit: Kit }) {
  const t = useKitsText();
  const navigation = useAppNavigation();
  const addToCart = useAddToCart({ opensCart: true });
  const lines = listKitLines(kit);
  const cartQuantities = useAppSelector(
    (state) => lines.map(({ product }) => selectCartQuantity(state, product.id)),
    shallowEqual,
  );
  const missingLines = lines
    .map(({ product, qty }, index) => ({ product, qty: qty - (cartQuantities[index] ?? 0) }))
    .filter(({ qty }) => qty > 0);

  if (missingLines.length === 0) {
    return (
      <Button
        variant={variant}
        icon="cart-check"
        label={t('viewCart')}
        onPress={() => navigation.navigate('Cart')}
      />
    );
  }
  return <Button variant={variant} icon="cart-plus" label={label} onPress={() => addToCart(missingLines)} />;
}
