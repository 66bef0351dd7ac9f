import { memo } from 'react';
import { useGetUnreadNotificationCountQuery } from '../api/notificationsApi';
import { IconButton } from '../components';
import { useNavigationText } from '../i18n/navigation';
import { selectCartCount } from '../store/cartSlice';
import { useAppSelector } from '../store/hooks';
import { selectIsSignedIn } from '../store/sessionSlice';
import { useAppNavigation } from './useAppNavigation';

export const CartButton = memo(function CartButton() {
  const t = useNavigationText();
  const navigation = useAppNavigation();
  const count = useAppSelector(selectCartCount);
  return (
    <IconButton
      icon="cart-outline"
      label={t('cart')}
      count={count}
      onPress={() => navigation.navigate('Cart')}
    />
  );
});

/** Renders nothing for a guest. */
export function InboxButton() {
  const t = useNavigationText();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { data: count } = useGetUnreadNotificationCountQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: false,
  });
  if (!isSignedIn) return null;
  return (
    <IconButton
      icon="bell-outline"
      label={t('notifications')}
      count={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
