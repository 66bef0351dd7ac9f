import { STAR_VALUES, type RatingSummary } from '@nahar/shared/reviews/types';
import { Chip, ChipRow } from '../../../components';
import { useCommonText } from '../../../i18n';
import { useReviewsText } from '../../../i18n/reviews';

interface StarFilterProps {
  value: number | undefined;
  onChange: (stars: number | undefined) => void;
  /** Supplies the chips' counts. */
  summary?: RatingSummary;
}

export function StarFilter({ value, onChange, summary }: StarFilterProps) {
  const common = useCommonText();
  const t = useReviewsText();
  return (
    <ChipRow>
      <Chip
        label={common('all')}
        count={summary?.ratingCount}
        selected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {STAR_VALUES.map((stars) => (
        <Chip
          key={stars}
          label={t('stars', { count: stars })}
          count={summary?.starCounts[stars]}
          selected={value === stars}
          onPress={() => onChange(stars)}
        />
      ))}
    </ChipRow>
  );
}
