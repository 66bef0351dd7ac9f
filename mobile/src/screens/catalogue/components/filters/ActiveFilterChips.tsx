import { UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import { formatMeasurement } from '@nahar/shared/catalogue/spec-values';
import { Chip, ChipRow } from '../../../../components';
import { useFormat, useLanguage } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppSelector } from '../../../../store/hooks';
import { selectGovernorate } from '../../../../store/preferencesSlice';
import type { FilterProps } from '../../hooks/useFilterParams';
import { findSelectedBand } from './refinements';

/** A removable chip for each filter that no count chip, switch or subtitle already shows. */
export function ActiveFilterChips({ filters, onChange }: FilterProps) {
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const homeGovernorate = useAppSelector(selectGovernorate);
  const { governorate } = filters;
  const hasCustomWatts = !findSelectedBand(filters);

  const formatWatts = (watts: number) => formatMeasurement(watts, UNIT_LABELS.watt, language);

  function describeBound(
    bound: 'from' | 'upTo',
    value: number | undefined,
    formatValue: (value: number) => string,
  ) {
    return value !== undefined && t(`filters.${bound}`, { amount: formatValue(value) });
  }

  const labels = {
    brand: filters.brand,
    minPrice: describeBound('from', filters.minPrice, format.iqd),
    maxPrice: describeBound('upTo', filters.maxPrice, format.iqd),
    minWatts: hasCustomWatts && describeBound('from', filters.minWatts, formatWatts),
    maxWatts: hasCustomWatts && describeBound('upTo', filters.maxWatts, formatWatts),
    inStock: filters.inStock && t('filters.inStock'),
    onOffer: filters.onOffer && t('filters.onOffer'),
    governorate:
      governorate &&
      governorate !== homeGovernorate &&
      t('filters.deliversTo', { governorate: format.governorate(governorate) }),
  };
  const chips = Object.entries(labels).flatMap(([name, label]) =>
    label
      ? [<Chip key={name} removable label={label} onPress={() => onChange({ [name]: undefined })} />]
      : [],
  );

  return chips.length > 0 ? <ChipRow wrap>{chips}</ChipRow> : null;
}
