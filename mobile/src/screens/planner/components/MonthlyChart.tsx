import { View } from 'react-native';
import { Row, Text } from '../../../components';
import { BarChart } from '../../../components/data/BarChart';
import { useLanguage } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';
import { createStyles } from '../../../theme';
import type { Plan } from '../createPlan';
import { formatKwh, formatMonthName, formatPercent } from '../format';

const CHART_HEIGHT = 72;

export function MonthlyChart({ plan: { months, requiredWh } }: { plan: Plan }) {
  const t = usePlannerText();
  const language = useLanguage();
  const styles = useStyles();
  // Sun hours rise to June and then fall, so the covered months are consecutive.
  const coveredMonths = months
    .filter(({ coveragePercent }) => coveragePercent >= 100)
    .map(({ monthIndex }) => formatMonthName(monthIndex, language));
  const summary =
    coveredMonths.length === months.length
      ? t('chart.allYear')
      : t('chart.months', { first: coveredMonths[0] ?? '', last: coveredMonths.at(-1) ?? '' });
  const bars = months.map(({ monthIndex, outputWh, coveragePercent }) => ({
    label: String(monthIndex + 1),
    value: outputWh,
    muted: coveragePercent < 100,
    description: t('chart.bar', {
      month: formatMonthName(monthIndex, language),
      energy: formatKwh(outputWh),
      percent: formatPercent(coveragePercent),
    }),
  }));

  return (
    <View>
      <Row justify="between" style={styles.legend}>
        <Text variant="label">{summary}</Text>
        <Row gap="xs">
          <View style={styles.dash} />
          <View style={styles.dash} />
          <Text variant="caption" tone="muted">
            {t('chart.need')}
          </Text>
        </Row>
      </Row>
      <BarChart label={t('chart.label')} bars={bars} height={CHART_HEIGHT} threshold={requiredWh} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  // The chart reserves room above its bars for a tooltip, which may cover the legend.
  legend: { marginBottom: -spacing.xxl },
  dash: { width: spacing.sm, height: 2, backgroundColor: colors.brand },
}));
