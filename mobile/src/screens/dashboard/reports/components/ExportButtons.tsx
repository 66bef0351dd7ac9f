import { REPORT_FORMATS, type DayRange } from '@nahar/shared/reports/types';
import { Button, Row } from '../../../../components';
import { useReportsText } from '../../../../i18n/reports';
import type { ReportFiles } from '../hooks/useReportFiles';

export const FORMAT_ICONS = { pdf: 'file-document-outline', xlsx: 'file-table-outline' } as const;

export function ExportButtons({ range, files }: { range: DayRange; files: ReportFiles }) {
  const t = useReportsText();
  return (
    <Row wrap>
      {REPORT_FORMATS.map((format) => (
        <Button
          key={format}
          flex
          compact
          requiresNetwork
          variant={format === 'xlsx' ? 'primary' : 'secondary'}
          icon={FORMAT_ICONS[format]}
          label={t(`download.${format}`)}
          loading={files.isPreparing(format)}
          onPress={() => files.requestReport(range, format)}
        />
      ))}
    </Row>
  );
}
