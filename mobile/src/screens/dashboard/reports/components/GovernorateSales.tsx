import type { SalesSummary } from '@nahar/shared/reports/types';
import { Price } from '../../../../components';
import { DataTable, type Column } from '../../../../components/data';
import { useFormat } from '../../../../i18n';
import { useReportLabels, useReportsText } from '../../../../i18n/reports';
import { useIsWide } from '../../../../theme';
import { RankingCard } from './RankingCard';
import { ShareBar } from './ShareBar';

export function GovernorateSales({ summary: { governorates, totals } }: { summary: SalesSummary }) {
  const t = useReportsText();
  const labels = useReportLabels();
  const format = useFormat();
  const entries = governorates.map(({ governorate, orderCount, revenueIqd }) => ({
    key: governorate,
    name: format.governorate(governorate),
    caption: t('orderCount', { count: orderCount }),
    amountIqd: revenueIqd,
  }));
  if (!useIsWide())
    return <RankingCard title={labels.salesByGovernorate} totalIqd={totals.revenueIqd} entries={entries} />;

  const columns: Column<(typeof entries)[number]>[] = [
    { key: 'name', title: labels.salesByGovernorate, render: ({ name }) => name },
    { key: 'orders', title: labels.orders, render: ({ caption }) => caption },
    {
      key: 'revenue',
      title: labels.revenue,
      render: ({ amountIqd }) => <Price size="small" amountIqd={amountIqd} />,
    },
    {
      key: 'share',
      title: labels.share,
      render: ({ amountIqd }) => <ShareBar amountIqd={amountIqd} totalIqd={totals.revenueIqd} />,
    },
  ];
  return (
    <DataTable
      scroll={false}
      label={labels.salesByGovernorate}
      columns={columns}
      rows={entries}
      getRowKey={({ key }) => key}
    />
  );
}
