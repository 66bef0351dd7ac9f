import { getDeliveryTerms } from '@nahar/shared/stores/delivery';
import type { StoreListing } from '@nahar/shared/stores/types';
import { useListPublicStoresInfiniteQuery } from '../../api/catalogueApi';
import { EmptyState, PagedList, Row, Screen, Text } from '../../components';
import { useCatalogueText } from '../../i18n/catalogue';
import { CartButton } from '../../navigation/HeaderButtons';
import { useAppSelector } from '../../store/hooks';
import { selectGovernorate } from '../../store/preferencesSlice';
import { DeliveryLine } from './components/DeliveryLine';
import { FlagSwitch } from './components/filters/FlagSwitch';
import { GovernorateFilter } from './components/filters/GovernorateFilter';
import { SearchFilter } from './components/filters/SearchFilter';
import { StoreLinkCard } from './components/StoreLinkCard';
import { useDeliveryText } from './hooks/useDeliveryText';
import { useFilterParams } from './hooks/useFilterParams';

export function StoresScreen() {
  const t = useCatalogueText();
  const { describeCoverage } = useDeliveryText();
  const filterProps = useFilterParams();
  const { q, verified, governorate } = filterProps.filters;
  const homeGovernorate = useAppSelector(selectGovernorate);
  const deliveryGovernorate = governorate ?? homeGovernorate;
  const query = useListPublicStoresInfiniteQuery({ q, verified, governorate });

  function clearFilters() {
    filterProps.onChange({ q: undefined, verified: undefined, governorate: undefined });
  }

  function renderStore(store: StoreListing) {
    return (
      <StoreLinkCard store={store}>
        {store.about ? (
          <Text variant="caption" tone="muted" numberOfLines={2} userText>
            {store.about}
          </Text>
        ) : null}
        {deliveryGovernorate ? (
          <DeliveryLine
            terms={getDeliveryTerms(store, deliveryGovernorate)}
            governorate={deliveryGovernorate}
          />
        ) : (
          <Text variant="caption" tone="secondary">
            {t('stores.coverage', { area: describeCoverage(store.governorates) })}
          </Text>
        )}
      </StoreLinkCard>
    );
  }

  return (
    <Screen scroll={false} title={t('stores.title')} actions={<CartButton />}>
      <PagedList
        query={query}
        renderItem={renderStore}
        header={
          <>
            <SearchFilter label={t('stores.search')} {...filterProps} />
            <Row wrap justify="between">
              <GovernorateFilter variant="inline" {...filterProps} />
              <FlagSwitch name="verified" {...filterProps} />
            </Row>
          </>
        }
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t('stores.emptyTitle')}
            message={t('results.emptyMessage')}
            action={
              q || verified || governorate ? { label: t('filters.clear'), onPress: clearFilters } : undefined
            }
          />
        }
      />
    </Screen>
  );
}
