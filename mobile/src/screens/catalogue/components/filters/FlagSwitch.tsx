import { startTransition, useOptimistic } from 'react';
import { Switch } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { waitForNextPaint } from '../../../../utils/waitForNextPaint';
import type { FilterProps } from '../../hooks/useFilterParams';

export function FlagSwitch({
  name,
  filters,
  onChange,
}: FilterProps & { name: 'verified' | 'inStock' | 'onOffer' }) {
  const t = useCatalogueText();
  const [isOn, setOptimisticIsOn] = useOptimistic(Boolean(filters[name]));

  /** The switch moves first, because a filter change re-renders the whole screen. */
  function handleChange(nextIsOn: boolean) {
    startTransition(async () => {
      setOptimisticIsOn(nextIsOn);
      await waitForNextPaint();
      onChange({ [name]: nextIsOn || undefined });
    });
  }

  return <Switch label={t(`filters.${name}`)} value={isOn} onChange={handleChange} />;
}
