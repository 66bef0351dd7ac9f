import { formatDayRange } from '@nahar/shared/reports/format-report';
import { REPORT_RETENTION_DAYS, type ReportRequest } from '@nahar/shared/reports/types';
import {
  Badge,
  Button,
  Card,
  IconButton,
  IconDisc,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../../components';
import { useCommonText, useLanguage } from '../../../../i18n';
import { useReportsText } from '../../../../i18n/reports';
import type { ReportFiles } from '../hooks/useReportFiles';
import { FORMAT_ICONS } from './ExportButtons';

const STATUS_TONES = { queued: 'info', ready: 'success', failed: 'error' } as const;

function FileRow({ report, files }: { report: ReportRequest; files: ReportFiles }) {
  const t = useReportsText();
  const common = useCommonText();
  const language = useLanguage();
  const { format, status } = report;
  return (
    <Row gap="md">
      <IconDisc name={FORMAT_ICONS[format]} tone="info" />
      <Stack flex gap="none">
        <Row wrap gap="xs">
          <Text variant="label">{t(`files.names.${format}`)}</Text>
          <Badge tone={STATUS_TONES[status]} label={t(`files.status.${status}`)} />
        </Row>
        <Text variant="caption" tone="muted">
          {formatDayRange(report, language)}
        </Text>
      </Stack>
      {status === 'failed' ? (
        <Button
          compact
          requiresNetwork
          variant="outline"
          label={common('retry')}
          onPress={() => files.retryReport(report)}
        />
      ) : (
        <IconButton
          requiresNetwork
          variant="secondary"
          icon="download"
          label={t('files.downloadAgain')}
          loading={status === 'queued'}
          onPress={() => files.downloadReport(report)}
        />
      )}
    </Row>
  );
}

export function RecentFiles({ files }: { files: ReportFiles }) {
  const t = useReportsText();
  const common = useCommonText();
  if (!files.reports?.length) return null;
  return (
    <Card label={t('files.title')}>
      <SectionTitle
        title={t('files.title')}
        hint={t('files.retention', { days: common('days', { count: REPORT_RETENTION_DAYS }) })}
      />
      {files.reports.map((report) => (
        <FileRow key={report.id} report={report} files={files} />
      ))}
    </Card>
  );
}
