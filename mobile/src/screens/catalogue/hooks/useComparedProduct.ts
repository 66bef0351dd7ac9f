import { showToast } from '../../../components';
import { useCatalogueText } from '../../../i18n/catalogue';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  comparedProductAdded,
  comparedProductRemoved,
  selectIsCompared,
  selectIsComparisonFull,
  type ComparedProduct,
} from '../../../store/compareSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useComparedProduct(product: ComparedProduct) {
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isCompared = useAppSelector((state) => selectIsCompared(state, product.id));
  const isFull = useAppSelector(selectIsComparisonFull);
  const openAction = { label: t('compare.open'), onPress: () => navigation.navigate('Compare') };

  /** Returns false, after showing a toast, when the comparison is full. */
  function addToComparison(): boolean {
    if (isFull) showToast({ tone: 'warning', message: t('compare.limit'), action: openAction });
    else dispatch(comparedProductAdded(product));
    return !isFull;
  }

  function removeFromComparison() {
    dispatch(comparedProductRemoved(product.id));
  }

  return { isCompared, openAction, addToComparison, removeFromComparison };
}
