import { calculateChange, formatChange, formatDayRange } from '@nahar/shared/reports/format-report';
import { countDays } from '@nahar/shared/reports/ranges';
import type { SalesSummary, SalesTotals } from '@nahar/shared/reports/types';
import { StyleSheet } from 'react-native';
import { Badge, Price, Row, Stack, Text } from '../../../../components';
import { MetricCard } from '../../../../components/data';
import { useFormat, useLanguage } from '../../../../i18n';
import { useReportLabels, useReportsText } from '../../../../i18n/reports';

function MetricValue({ summary, metric }: { summary: SalesSummary; metric: keyof SalesTotals }) {
  const format = useFormat();
  const value = summary.totals[metric];
  const change = calculateChange(value, summary.previous[metric]);
  const isRiseFavourable = metric !== 'cancelledCount';
  return (
    <>
      {metric.endsWith('Iqd') ? (
        <Price amountIqd={value} size="headline" tone={metric === 'revenueIqd' ? 'accent' : 'text'} />
      ) : (
        <Text variant="headline">{format.number(value)}</Text>
      )}
      {change === 0 && <Badge tone="muted" label={formatChange(change)} />}
      {change !== null && change !== 0 && (
        <Badge
          icon={change > 0 ? 'arrow-up' : 'arrow-down'}
          tone={change > 0 === isRiseFavourable ? 'success' : 'error'}
          label={formatChange(change)}
        />
      )}
    </>
  );
}

export function SalesMetrics({ summary }: { summary: SalesSummary }) {
  const t = useReportsText();
  const labels = useReportLabels();
  const format = useFormat();
  const { totals, previous } = summary;
  const previousRange = formatDayRange(previous, useLanguage());

  return (
    <Stack gap="xs">
      <Row wrap gap="md" align="stretch">
        <MetricCard
          label={labels.revenue}
          icon="cash-multiple"
          value={<MetricValue summary={summary} metric="revenueIqd" />}
          hint={t('revenueParts', {
            goods: format.number(totals.goodsIqd),
            fees: format.number(totals.deliveryFeesIqd),
          })}
          style={styles.amountCard}
        />
        <MetricCard
          label={labels.deliveredOrders}
          icon="package-variant-closed-check"
          tone="success"
          value={<MetricValue summary={summary} metric="orderCount" />}
          hint={t('inDays', { count: countDays(summary) })}
          style={styles.countCard}
        />
        <MetricCard
          label={labels.cancelledOrders}
          icon="close-circle-outline"
          tone="error"
          value={<MetricValue summary={summary} metric="cancelledCount" />}
          hint={t('otherEndings', {
            rejected: format.number(totals.rejectedCount),
            undelivered: format.number(totals.undeliveredCount),
          })}
          style={styles.countCard}
        />
        <MetricCard
          label={labels.averageOrder}
          icon="receipt-text-outline"
          tone="info"
          value={<MetricValue summary={summary} metric="averageOrderIqd" />}
          hint={t('withDeliveryFee')}
          style={styles.amountCard}
        />
      </Row>
      <Text variant="caption" tone="muted">
        {t(previous.orderCount > 0 ? 'comparedWith' : 'noComparison', { range: previousRange })}
      </Text>
    </Stack>
  );
}

const AMOUNT_CARD_WIDTH = 240;
const COUNT_CARD_WIDTH = 160;

const styles = StyleSheet.create({
  amountCard: { flexBasis: AMOUNT_CARD_WIDTH },
  countCard: { flexBasis: COUNT_CARD_WIDTH },
});
