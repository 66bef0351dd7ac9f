import { Switch } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import type { FilterProps } from '../../hooks/useFilterParams';

export function FlagSwitch({
  name,
  filters,
  onChange,
}: FilterProps & { name: 'verified' | 'inStock' | 'onOffer' }) {
  const t = useCatalogueText();
  return (
    <Switch
      label={t(`filters.${name}`)}
      value={Boolean(filters[name])}
      onChange={(isOn) => onChange({ [name]: isOn || undefined })}
    />
  );
}
