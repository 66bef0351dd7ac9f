import { calculateShare, formatPercent } from '@nahar/shared/reports/format-report';
import { ProgressBar, Row, Stack, Text } from '../../../../components';
import { useReportLabels } from '../../../../i18n/reports';
import { createStyles } from '../../../../theme';

export function ShareBar({ amountIqd, totalIqd }: { amountIqd: number; totalIqd: number }) {
  const labels = useReportLabels();
  const styles = useStyles();
  const share = calculateShare(amountIqd, totalIqd);
  return (
    <Row>
      <Stack flex>
        <ProgressBar label={labels.share} tone="info" value={share} />
      </Stack>
      <Text variant="caption" tone="secondary" align="end" style={styles.percent}>
        {formatPercent(share)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({ percent: { minWidth: spacing.hero } }));
