import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useFindCheckoutQuery } from '../../../api/ordersApi';
import { showToast } from '../../../components';
import { useCartToastText } from '../../../i18n/cartToasts';
import { selectUnansweredKey } from '../../../store/checkoutSlice';
import { completeCheckout } from '../../../store/checkoutThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsSignedIn } from '../../../store/sessionSlice';

/** Looks up an unanswered checkout, also after a restart. The lookup is read-only, so it never places an order. */
export function useCheckoutRecovery(): void {
  const t = useCartToastText();
  const dispatch = useAppDispatch();
  const idempotencyKey = useAppSelector((state) =>
    selectIsSignedIn(state) ? selectUnansweredKey(state) : null,
  );
  const orders = useFindCheckoutQuery(idempotencyKey ?? skipToken).currentData?.orders;

  useEffect(() => {
    if (!idempotencyKey || !orders) return;
    const isRecovered = dispatch(completeCheckout(idempotencyKey, orders));
    if (isRecovered) showToast({ tone: 'success', message: t('checkoutRecovered') });
  }, [dispatch, idempotencyKey, orders, t]);
}
