import type { Governorate } from '@nahar/shared/geography/governorates';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useGetQuoteQuery } from '../../../api/ordersApi';
import { selectCartItems } from '../../../store/cartSlice';
import { useAppSelector } from '../../../store/hooks';
import { buildCartGroups } from '../cartGroups';

/** Checks the cart against the server when the screen gains focus and after each edit. */
export function useQuotedCart(governorate: Governorate | null) {
  const items = useAppSelector(selectCartItems);
  const isFocused = useIsFocused();
  const quoteQuery = useGetQuoteQuery(
    { governorate, items: items.map(({ productId, qty }) => ({ productId, qty })) },
    { skip: items.length === 0 || !isFocused, refetchOnMountOrArgChange: true },
  );
  // After a failed request `data` is the previous quote, whose delivery terms hold only for its governorate.
  const { data, error } = quoteQuery;
  const quote = error && data?.governorate !== governorate ? undefined : data;
  const groups = useMemo(() => buildCartGroups(items, quote), [items, quote]);
  return { groups, quoteQuery };
}
