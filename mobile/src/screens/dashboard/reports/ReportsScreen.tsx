import { getPresetRange } from '@nahar/shared/reports/ranges';
import { dayRangeSchema } from '@nahar/shared/reports/schemas';
import type { DayRange, SalesSummary } from '@nahar/shared/reports/types';
import { useGetSalesSummaryQuery } from '../../../api/reportsApi';
import { AsyncContent, EmptyState, Row, Stack } from '../../../components';
import { useReportLabels, useReportsText } from '../../../i18n/reports';
import { useIsWide } from '../../../theme';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import type { DashboardScreenProps } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { ExportButtons } from './components/ExportButtons';
import { GovernorateSales } from './components/GovernorateSales';
import { RangeField, RangePresets } from './components/RangePicker';
import { RecentFiles } from './components/RecentFiles';
import { RevenueChart } from './components/RevenueChart';
import { SalesMetrics } from './components/SalesMetrics';
import { TopProducts } from './components/TopProducts';
import { useReportFiles } from './hooks/useReportFiles';

/** A URL without a valid range opens the default one. */
function parseRangeParams({ from, to }: Partial<DayRange> = {}): DayRange {
  return dayRangeSchema.isValidSync({ from, to })
    ? dayRangeSchema.cast({ from, to })
    : getPresetRange('last30Days');
}

function SalesBreakdown({ summary }: { summary: SalesSummary }) {
  const t = useReportsText();
  const labels = useReportLabels();
  if (summary.totals.orderCount === 0)
    return <EmptyState icon="chart-bar" title={labels.noSales} message={t('noSalesMessage')} />;
  return (
    <>
      <RevenueChart summary={summary} />
      <TopProducts summary={summary} />
      <GovernorateSales summary={summary} />
    </>
  );
}

export function ReportsScreen({ route, navigation }: DashboardScreenProps<'StoreReports'>) {
  const t = useReportsText();
  const isWide = useIsWide();
  const { storeId } = useDashboardStore();
  const range = parseRangeParams(route.params);
  const summaryQuery = useGetSalesSummaryQuery({ storeId, ...range });
  const files = useReportFiles(storeId);

  const rangeField = <RangeField range={range} onChange={navigation.setParams} />;
  const presets = <RangePresets range={range} onChange={navigation.setParams} />;
  const exportButtons = <ExportButtons range={range} files={files} />;

  return (
    <DashboardTabScreen
      title={t('title')}
      subtitle={t('subtitle')}
      width="wide"
      onRefresh={summaryQuery.refetch}
    >
      {isWide ? (
        <Stack gap="xs">
          <Row justify="between">
            {rangeField}
            {exportButtons}
          </Row>
          {presets}
        </Stack>
      ) : (
        <Stack gap="sm">
          {rangeField}
          {presets}
          {exportButtons}
        </Stack>
      )}
      <AsyncContent query={summaryQuery}>
        {(summary: SalesSummary) => (
          <>
            <SalesMetrics summary={summary} />
            <SalesBreakdown summary={summary} />
          </>
        )}
      </AsyncContent>
      <RecentFiles files={files} />
    </DashboardTabScreen>
  );
}
