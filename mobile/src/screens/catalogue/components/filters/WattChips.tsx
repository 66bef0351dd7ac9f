import { UNIT_LABELS } from '@nahar/shared/catalogue/labels';
import type { ProductFacets } from '@nahar/shared/catalogue/listing';
import { formatMeasurement } from '@nahar/shared/catalogue/spec-values';
import { getWattBands, isWithinWattRange, type WattBand } from '@nahar/shared/catalogue/watt-bands';
import { isolateLtr } from '@nahar/shared/text/bidi';
import { Chip, ChipRow, DeferredContent } from '../../../../components';
import { useCommonText, useFormat, useLanguage } from '../../../../i18n';
import { useCatalogueText } from '../../../../i18n/catalogue';
import type { FilterProps } from '../../hooks/useFilterParams';
import { findSelectedBand, getExactWatts, sumCounts } from './refinements';

/** A row of watt bands and, once a band is chosen, a row of the exact wattages within it. Both are descending. */
export function WattChips({ facets, filters, onChange }: FilterProps & { facets: ProductFacets }) {
  const common = useCommonText();
  const t = useCatalogueText();
  const format = useFormat();
  const language = useLanguage();
  const selectedBand = findSelectedBand(filters);
  const exactWatts = getExactWatts(filters);
  const bands = getWattBands(filters.category).filter(
    (band) => facets.wattBand[band.key] || band === selectedBand,
  );
  if (bands.length === 0) return null;

  const wattages = [...new Set([...Object.keys(facets.watts).map(Number), exactWatts ?? 0])]
    .filter((watts) => selectedBand && isWithinWattRange(watts, selectedBand))
    .sort((first, second) => second - first);
  const hasWattFilter = filters.minWatts !== undefined || filters.maxWatts !== undefined;

  const formatWatts = (watts: number) => formatMeasurement(watts, UNIT_LABELS.watt, language);

  function describeBand({ minWatts, maxWatts }: WattBand): string {
    if (maxWatts === undefined) {
      // An open band is named by a round number: "12,000 W or more", but "Over 650 W".
      return minWatts % 10 === 0
        ? t('filters.orMore', { amount: formatWatts(minWatts) })
        : t('filters.over', { amount: formatWatts(minWatts - 1) });
    }
    if (minWatts === 1) return t('filters.under', { amount: formatWatts(maxWatts + 1) });
    const range = isolateLtr(`${format.number(minWatts)}–${format.number(maxWatts)}`);
    return `${range} ${UNIT_LABELS.watt[language]}`;
  }

  function selectRange(range?: Omit<WattBand, 'key'>) {
    onChange({ minWatts: range?.minWatts, maxWatts: range?.maxWatts });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={common('all')}
          count={sumCounts(facets.wattBand)}
          selected={!hasWattFilter}
          onPress={selectRange}
        />
        {[...bands].reverse().map((band) => (
          <Chip
            key={band.key}
            label={describeBand(band)}
            count={facets.wattBand[band.key] ?? 0}
            selected={band === selectedBand}
            onPress={() => selectRange(band)}
          />
        ))}
      </ChipRow>
      {wattages.length > 0 && (
        <DeferredContent>
          <ChipRow key={selectedBand?.key}>
            {wattages.map((watts) => (
              <Chip
                key={watts}
                label={formatWatts(watts)}
                count={facets.watts[watts] ?? 0}
                selected={watts === exactWatts}
                onPress={() =>
                  selectRange(watts === exactWatts ? selectedBand : { minWatts: watts, maxWatts: watts })
                }
              />
            ))}
          </ChipRow>
        </DeferredContent>
      )}
    </>
  );
}
