import { appendCurrency } from '@nahar/shared/reports/format-report';
import type { ProductSales, SalesSummary } from '@nahar/shared/reports/types';
import { ProductImage, Row, Text } from '../../../../components';
import { DataTable, type Column } from '../../../../components/data';
import { useFormat, useLanguage } from '../../../../i18n';
import { useReportLabels, useReportsText } from '../../../../i18n/reports';
import { useIsWide, useTheme } from '../../../../theme';
import { RankingCard } from './RankingCard';
import { ShareBar } from './ShareBar';

export function TopProducts({ summary: { topProducts, totals } }: { summary: SalesSummary }) {
  const t = useReportsText();
  const labels = useReportLabels();
  const format = useFormat();
  const language = useLanguage();
  const { sizes } = useTheme();

  if (!useIsWide()) {
    const entries = topProducts.map(({ productId, title, qty, goodsIqd, photo, category }) => ({
      key: productId,
      name: title,
      caption: t('soldQuantity', { qty: format.number(qty) }),
      amountIqd: goodsIqd,
      image: <ProductImage photo={photo} category={category} size={sizes.control} />,
    }));
    return <RankingCard title={labels.topProducts} totalIqd={totals.goodsIqd} entries={entries} />;
  }

  const columns: Column<ProductSales>[] = [
    { key: 'rank', title: '#', width: sizes.control, render: (_product, index) => String(index + 1) },
    {
      key: 'title',
      title: labels.topProducts,
      flex: 3,
      render: ({ photo, category, title }) => (
        <Row gap="md">
          <ProductImage photo={photo} category={category} size={sizes.chip} />
          <Text flex variant="label" numberOfLines={2} userText>
            {title}
          </Text>
        </Row>
      ),
    },
    { key: 'qty', title: labels.quantity, render: ({ qty }) => format.number(qty) },
    {
      key: 'price',
      title: appendCurrency(labels.averagePrice, language),
      flex: 1.5,
      render: ({ averagePriceIqd }) => format.number(averagePriceIqd),
    },
    {
      key: 'sales',
      title: appendCurrency(labels.sales, language),
      flex: 1.5,
      render: ({ goodsIqd }) => (
        <Text variant="small" weight="bold">
          {format.number(goodsIqd)}
        </Text>
      ),
    },
    {
      key: 'share',
      title: labels.share,
      flex: 2,
      render: ({ goodsIqd }) => <ShareBar amountIqd={goodsIqd} totalIqd={totals.goodsIqd} />,
    },
  ];
  return (
    <DataTable
      scroll={false}
      label={labels.topProducts}
      columns={columns}
      rows={topProducts}
      getRowKey={({ productId }) => productId}
    />
  );
}
