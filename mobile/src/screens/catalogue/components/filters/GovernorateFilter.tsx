import type { Governorate } from '@nahar/shared/geography/governorates';
import { Select, useGovernorateOptions } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { useAppDispatch } from '../../../../store/hooks';
import { governorateChosen } from '../../../../store/preferencesSlice';
import type { FilterProps } from '../../hooks/useFilterParams';

/** The chosen governorate also becomes the "deliver to" one, so that product pages quote the same fees. */
export function GovernorateFilter({ filters, onChange, variant }: FilterProps & { variant?: 'inline' }) {
  const t = useCatalogueText();
  const dispatch = useAppDispatch();
  const options = [{ value: undefined, label: t('home.anywhere') }, ...useGovernorateOptions()];

  function handleChange(governorate: Governorate | undefined) {
    if (governorate) dispatch(governorateChosen(governorate));
    onChange({ governorate });
  }

  return (
    <Select
      label={t('filters.governorate')}
      icon="map-marker-outline"
      variant={variant}
      options={options}
      value={filters.governorate}
      onChange={handleChange}
    />
  );
}
