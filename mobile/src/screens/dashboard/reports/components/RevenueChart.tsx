import { toLocalizedTime } from '@nahar/shared/dates/format-date';
import { formatAxisLabel } from '@nahar/shared/reports/format-report';
import type { SalesSummary } from '@nahar/shared/reports/types';
import { Card, Dot, Row, Text } from '../../../../components';
import { BarChart } from '../../../../components/data';
import { useFormat, useLanguage } from '../../../../i18n';
import { useReportLabels, useReportsText } from '../../../../i18n/reports';
import { useTheme } from '../../../../theme';

const AXIS_UNITS = { thousands: 1_000, millions: 1_000_000 };

export function RevenueChart({ summary: { series, interval } }: { summary: SalesSummary }) {
  const t = useReportsText();
  const title = useReportLabels().series[interval];
  const format = useFormat();
  const language = useLanguage();
  const { colors } = useTheme();
  const bestBucket = series.reduce((best, bucket) => (bucket.revenueIqd > best.revenueIqd ? bucket : best));
  const axisUnit = bestBucket.revenueIqd >= AXIS_UNITS.millions ? 'millions' : 'thousands';

  const formatPeriod = (day: string) =>
    toLocalizedTime(day, language).format(interval === 'month' ? 'MMMM YYYY' : 'D MMMM');
  const bestPeriod = interval === 'day' ? format.weekdayDate(bestBucket.from) : formatPeriod(bestBucket.from);
  const bars = series.map(({ from, revenueIqd }) => ({
    label: formatAxisLabel(from, interval),
    value: revenueIqd,
    description: `${formatPeriod(from)}: ${format.iqd(revenueIqd)}`,
  }));

  return (
    <Card gap="xs">
      <Row wrap gap="xs" justify="between">
        <Text role="heading" aria-level={2} variant="subheading">
          {title}
          <Text variant="caption" tone="muted">{`  ${t(`axisUnit.${axisUnit}`)}`}</Text>
        </Text>
        <Row>
          <Dot color={colors.brand} />
          <Text variant="caption" tone="secondary">
            {t(`best.${interval}`, { period: bestPeriod })}
          </Text>
        </Row>
      </Row>
      <BarChart
        label={title}
        bars={bars}
        highlightIndex={series.indexOf(bestBucket)}
        formatAxis={(value) => format.number(value / AXIS_UNITS[axisUnit], 2)}
      />
    </Card>
  );
}
