import { isolateText } from '@nahar/shared/text/bidi';
import { Button, EmptyState } from '../../../components';
import { useCatalogueText } from '../../../i18n/catalogue';
import type { FilterProps } from '../hooks/useFilterParams';
import { hasRefinements, NO_REFINEMENTS } from './filters/refinements';

/** The empty result: a corrected search if there is one, and a way to widen the list. */
export function NoProducts({
  didYouMean,
  filters,
  onChange,
}: FilterProps & { didYouMean: string | undefined }) {
  const t = useCatalogueText();
  const variant = didYouMean ? 'secondary' : 'primary';
  const isRefined = hasRefinements(filters);
  return (
    <EmptyState icon="magnify-close" title={t('results.emptyTitle')} message={t('results.emptyMessage')}>
      {didYouMean ? (
        <Button
          label={t('search.didYouMean', { text: isolateText(didYouMean) })}
          onPress={() => onChange({ q: didYouMean })}
        />
      ) : null}
      {isRefined && (
        <Button label={t('filters.clear')} variant={variant} onPress={() => onChange(NO_REFINEMENTS)} />
      )}
      {!isRefined && Boolean(filters.q ?? filters.category) && (
        <Button
          label={t('results.browseAll')}
          variant={variant}
          onPress={() => onChange({ q: undefined, category: undefined })}
        />
      )}
    </EmptyState>
  );
}
