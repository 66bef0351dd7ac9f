import {
  STORE_PRODUCT_FILTERS,
  type StoreProductFilter,
  type StoreProductPage,
} from '@nahar/shared/catalogue/listing';
import { Button, Chip, ChipRow, Row, SearchField, Stack } from '../../../../components';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { useIsWide } from '../../../../theme';
import { useDashboardNavigation } from '../../navigation';

interface ProductsToolbarProps {
  searchText: string;
  onSearchTextChange: (text: string) => void;
  filter?: StoreProductFilter;
  counts: StoreProductPage['counts'];
  onFilterChange: (filter?: StoreProductFilter) => void;
}

export function ProductsToolbar(props: ProductsToolbarProps) {
  const { searchText, onSearchTextChange, filter, counts, onFilterChange } = props;
  const t = useStoreProductsText();
  const navigation = useDashboardNavigation();
  const isWide = useIsWide();
  const searchField = (
    <SearchField label={t('search')} value={searchText} onChangeText={onSearchTextChange} />
  );
  const buttonProps = { requiresNetwork: true, compact: !isWide, flex: !isWide };

  return (
    <Stack gap="sm">
      <Row>
        {isWide && <Stack flex>{searchField}</Stack>}
        <Button
          {...buttonProps}
          icon="plus"
          label={t('add')}
          onPress={() => navigation.navigate('ProductForm')}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          icon="file-excel-outline"
          label={t('priceList')}
          onPress={() => navigation.navigate('ImportProducts')}
        />
      </Row>
      {!isWide && searchField}
      <ChipRow>
        {[undefined, ...STORE_PRODUCT_FILTERS].map((chipFilter) => (
          <Chip
            key={chipFilter ?? 'all'}
            label={t(`filters.${chipFilter ?? 'all'}`)}
            count={counts?.[chipFilter ?? 'all']}
            selected={chipFilter === filter}
            onPress={() => onFilterChange(chipFilter)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
