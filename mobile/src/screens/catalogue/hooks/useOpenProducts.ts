import type { ProductFilters } from '@nahar/shared/catalogue/listing-schemas';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';

/** Returns a function that opens the product list, limited to stores that deliver to the buyer. */
export function useOpenProducts(): (filters?: ProductFilters) => void {
  const navigation = useAppNavigation();
  const governorate = useAppSelector(selectGovernorate) ?? undefined;
  return (filters) => navigation.push('Products', { ...filters, governorate });
}
