import { ListRow, Spinner } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnection';
import { useDownload } from '../../../hooks/useDownload';
import { usePrivacyText } from '../../../i18n/privacy';

export function ExportDataRow() {
  const t = usePrivacyText();
  const isOnline = useIsOnline();
  const { startDownload, isDownloading } = useDownload();
  return (
    <ListRow
      icon="download-outline"
      title={t('export')}
      subtitle={t('exportHint')}
      trailing={isDownloading ? <Spinner /> : undefined}
      disabled={!isOnline || isDownloading}
      onPress={() => startDownload('/api/me/export', 'nahar-data.json')}
    />
  );
}
