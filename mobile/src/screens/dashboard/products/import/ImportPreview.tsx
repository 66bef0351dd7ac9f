import type { ImportResult } from '@nahar/shared/price-lists/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { Banner, Grid } from '../../../../components';
import { MetricCard } from '../../../../components/data';
import { useFormat } from '../../../../i18n';
import { usePriceListsText } from '../../../../i18n/priceLists';
import { useIsWide } from '../../../../theme';
import { groupProblems } from './groupProblems';
import { CreatedEntry, ProblemEntry, UpdatedEntry, WarningEntry } from './previewEntries';
import { PreviewSection } from './PreviewSection';

const IGNORED_PARTS = ['ignoredColumns', 'ignoredSheets'] as const;

export function ImportPreview({ result }: { result: ImportResult }) {
  const t = usePriceListsText();
  const format = useFormat();
  const isWide = useIsWide();
  const { created, updated, unchanged, problemCount, warningCount } = result;
  return (
    <>
      <Grid minItemWidth={120} maxColumns={isWide ? 4 : 2}>
        <MetricCard icon="plus" tone="success" label={t('counts.created')} value={format.number(created)} />
        <MetricCard
          icon="pencil-outline"
          tone="info"
          label={t('counts.updated')}
          value={format.number(updated)}
        />
        <MetricCard
          icon="check"
          tone="muted"
          label={t('counts.unchanged')}
          value={format.number(unchanged)}
        />
        <MetricCard
          icon="alert-circle-outline"
          tone={problemCount > 0 ? 'error' : 'muted'}
          label={t('counts.problems')}
          value={format.number(problemCount)}
        />
      </Grid>
      {problemCount > 0 && <Banner tone="error" message={t('blocked')} />}
      {problemCount + created + updated === 0 && <Banner message={t('nothingToApply')} />}
      {IGNORED_PARTS.filter((part) => result[part].length > 0).map((part) => (
        <Banner
          key={part}
          tone="warning"
          message={t(part, { names: format.list(result[part].map(isolateText)) })}
        />
      ))}
      <PreviewSection
        title={t('sections.problems')}
        tone="error"
        entries={groupProblems(result.problems)}
        totalCount={problemCount}
        renderEntry={(problem) => <ProblemEntry problem={problem} />}
      />
      <PreviewSection
        title={t('sections.warnings')}
        tone="warning"
        entries={result.warnings}
        totalCount={warningCount}
        renderEntry={(warning) => <WarningEntry warning={warning} />}
      />
      <PreviewSection
        title={t('sections.updatedRows')}
        tone="info"
        entries={result.updatedRows}
        totalCount={updated}
        renderEntry={(row) => <UpdatedEntry row={row} />}
      />
      <PreviewSection
        title={t('sections.createdRows')}
        tone="success"
        entries={result.createdRows}
        totalCount={created}
        renderEntry={(row) => <CreatedEntry row={row} />}
      />
    </>
  );
}
