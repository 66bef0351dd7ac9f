import { BATTERY_TYPE_LABELS, CATEGORY_LABELS } from '@nahar/shared/catalogue/labels';
import type { ProductFacets } from '@nahar/shared/catalogue/listing';
import { BATTERY_TYPES, CATEGORIES } from '@nahar/shared/catalogue/types';
import type { LocalizedText } from '@nahar/shared/language';
import { memo } from 'react';
import { Chip, ChipRow } from '../../../../components';
import { useCommonText, useFormat } from '../../../../i18n';
import type { FilterProps } from '../../hooks/useFilterParams';
import { NO_CATEGORY_REFINEMENTS, sumCounts } from './refinements';
import { WattChips } from './WattChips';

interface CountChipsProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, LocalizedText>;
  counts: Partial<Record<Value, number>>;
  selectedValue: Value | undefined;
  onSelect: (value: Value | undefined) => void;
}

function CountChips<Value extends string>({
  values,
  labels,
  counts,
  selectedValue,
  onSelect,
}: CountChipsProps<Value>) {
  const t = useCommonText();
  const format = useFormat();
  const visibleValues = values.filter((value) => counts[value] || value === selectedValue);
  if (visibleValues.length === 0) return null;
  return (
    <ChipRow>
      <Chip
        label={t('all')}
        count={sumCounts(counts)}
        selected={!selectedValue}
        onPress={() => onSelect(undefined)}
      />
      {visibleValues.map((value) => (
        <Chip
          key={value}
          label={format.localized(labels[value])}
          count={counts[value] ?? 0}
          selected={value === selectedValue}
          onPress={() => onSelect(value === selectedValue ? undefined : value)}
        />
      ))}
    </ChipRow>
  );
}

/** The count chips that apply to the current results: categories, chemistries, watt bands and wattages. */
export const FacetChips = memo(function FacetChips({
  facets,
  filters,
  onChange,
}: FilterProps & { facets: ProductFacets }) {
  const spansCategories = Boolean(!filters.category || filters.q || filters.storeId);
  return (
    <>
      {spansCategories && (
        <CountChips
          values={CATEGORIES}
          labels={CATEGORY_LABELS}
          counts={facets.category}
          selectedValue={filters.category}
          onSelect={(category) => onChange({ ...NO_CATEGORY_REFINEMENTS, category })}
        />
      )}
      {(filters.category === 'battery' || filters.batteryType) && (
        <CountChips
          values={BATTERY_TYPES}
          labels={BATTERY_TYPE_LABELS}
          counts={facets.batteryType}
          selectedValue={filters.batteryType}
          onSelect={(batteryType) => onChange({ batteryType })}
        />
      )}
      <WattChips facets={facets} filters={filters} onChange={onChange} />
    </>
  );
});
