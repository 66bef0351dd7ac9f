import { useListOffersQuery } from '../../../api/catalogueApi';
import { useAppSelector } from '../../../store/hooks';
import { selectGovernorate } from '../../../store/preferencesSlice';
import { useIsFirstRoute } from './useIsFirstRoute';

/** Fetches the offers at the top of Home, which follows Sign in when that is the first route. */
export function usePrefetchOffers(): void {
  const governorate = useAppSelector(selectGovernorate) ?? undefined;
  const isFirstRoute = useIsFirstRoute();
  // The empty selection keeps the response from re-rendering the form.
  useListOffersQuery({ governorate }, { skip: !isFirstRoute, selectFromResult: () => ({}) });
}
