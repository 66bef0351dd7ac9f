import { calculateChange, formatChange, formatDayRange } from '@nahar/shared/reports/format-report';
import { countDays } from '@nahar/shared/reports/ranges';
import type { SalesSummary } from '@nahar/shared/reports/types';
import { StyleSheet } from 'react-native';
import { Badge, Price, Row, Stack, Text } from '../../../../components';
import { MetricCard } from '../../../../components/data';
import { useFormat, useLanguage } from '../../../../i18n';
import { useReportLabels, useReportsText } from '../../../../i18n/reports';

const AMOUNT_CARD_WIDTH = 240;
const COUNT_CARD_WIDTH = 160;

const METRIC_ICONS = {
  revenueIqd: { icon: 'cash-multiple', tone: 'accent' },
  orderCount: { icon: 'package-variant-closed-check', tone: 'success' },
  cancelledCount: { icon: 'close-circle-outline', tone: 'error' },
  averageOrderIqd: { icon: 'receipt-text-outline', tone: 'info' },
} as const;

interface SalesMetricProps {
  summary: SalesSummary;
  metric: keyof typeof METRIC_ICONS;
  label: string;
  hint: string;
}

function ChangeBadge({ change, isRiseFavourable }: { change: number; isRiseFavourable: boolean }) {
  if (change === 0) return <Badge tone="muted" label={formatChange(change)} />;
  const isRise = change > 0;
  return (
    <Badge
      icon={isRise ? 'arrow-up' : 'arrow-down'}
      tone={isRise === isRiseFavourable ? 'success' : 'error'}
      label={formatChange(change)}
    />
  );
}

function SalesMetric({ summary, metric, label, hint }: SalesMetricProps) {
  const format = useFormat();
  const value = summary.totals[metric];
  const change = calculateChange(value, summary.previous[metric]);
  const isAmount = metric === 'revenueIqd' || metric === 'averageOrderIqd';
  const content = (
    <>
      {isAmount ? (
        <Price amountIqd={value} size="headline" tone={metric === 'revenueIqd' ? 'accent' : 'text'} />
      ) : (
        <Text variant="headline">{format.number(value)}</Text>
      )}
      {change !== null && <ChangeBadge change={change} isRiseFavourable={metric !== 'cancelledCount'} />}
    </>
  );
  return (
    <MetricCard
      {...METRIC_ICONS[metric]}
      label={label}
      hint={hint}
      value={content}
      style={isAmount ? styles.amountCard : styles.countCard}
    />
  );
}

export function SalesMetrics({ summary }: { summary: SalesSummary }) {
  const t = useReportsText();
  const labels = useReportLabels();
  const format = useFormat();
  const { totals, previous } = summary;
  const previousRange = formatDayRange(previous, useLanguage());
  const metrics: Omit<SalesMetricProps, 'summary'>[] = [
    {
      metric: 'revenueIqd',
      label: labels.revenue,
      hint: t('revenueParts', {
        goods: format.number(totals.goodsIqd),
        fees: format.number(totals.deliveryFeesIqd),
      }),
    },
    { metric: 'orderCount', label: labels.deliveredOrders, hint: t('inDays', { count: countDays(summary) }) },
    {
      metric: 'cancelledCount',
      label: labels.cancelledOrders,
      hint: t('otherEndings', {
        rejected: format.number(totals.rejectedCount),
        undelivered: format.number(totals.undeliveredCount),
      }),
    },
    { metric: 'averageOrderIqd', label: labels.averageOrder, hint: t('withDeliveryFee') },
  ];

  return (
    <Stack gap="xs">
      <Row wrap gap="md" align="stretch">
        {metrics.map((props) => (
          <SalesMetric key={props.metric} summary={summary} {...props} />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t(previous.orderCount > 0 ? 'comparedWith' : 'noComparison', { range: previousRange })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amountCard: { flexBasis: AMOUNT_CARD_WIDTH },
  countCard: { flexBasis: COUNT_CARD_WIDTH },
});
