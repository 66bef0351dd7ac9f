import type { ProductPage } from '@nahar/shared/catalogue/listing';
import { memo, useState } from 'react';
import { Icon, Pressable, Row, Select, Text } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { createStyles } from '../../../../theme';
import type { FilterProps } from '../../hooks/useFilterParams';
import { useSortOptions } from '../../hooks/useSortOptions';
import { ActiveFilterChips } from './ActiveFilterChips';
import { FacetChips } from './FacetChips';
import { FilterDialog } from './FilterDialog';
import { FlagSwitch } from './FlagSwitch';

const MIN_SORT_WIDTH = 104;

/** Every filter and sort control above a product grid. `firstPage` carries the counts. */
export const FilterBar = memo(function FilterBar({
  firstPage,
  ...filterProps
}: FilterProps & { firstPage: ProductPage | undefined }) {
  const { filters, onChange } = filterProps;
  const t = useCatalogueText();
  const styles = useStyles();
  const sortOptions = useSortOptions(filters);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      {firstPage?.facets && <FacetChips facets={firstPage.facets} {...filterProps} />}
      <Row wrap gap="none" style={styles.toolbar}>
        <Pressable onPress={() => setIsDialogOpen(true)} style={styles.filterButton}>
          <Icon name="tune-variant" />
          <Text variant="label">{t('filters.title')}</Text>
        </Pressable>
        <Row style={styles.sortSlot}>
          <Select
            variant="inline"
            icon="swap-vertical"
            label={t('filters.sort')}
            options={sortOptions}
            value={filters.sort ?? 'relevance'}
            onChange={(sort) => onChange({ sort })}
            style={styles.sort}
          />
        </Row>
        {!filters.storeId && <FlagSwitch name="verified" {...filterProps} />}
      </Row>
      <ActiveFilterChips {...filterProps} />
      {isDialogOpen && (
        <FilterDialog firstPage={firstPage} onClose={() => setIsDialogOpen(false)} {...filterProps} />
      )}
    </>
  );
});

const useStyles = createStyles(({ spacing, sizes }) => ({
  filterButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  toolbar: { columnGap: spacing.md },
  sortSlot: { flexGrow: 1, flexBasis: MIN_SORT_WIDTH },
  sort: { flexShrink: 1 },
}));
