import { getBaghdadDay } from '@nahar/shared/dates/baghdad-time';
import { LIMITS } from '@nahar/shared/limits';
import { Button, Card, Icon, Row, SectionTitle, Stack, Text, type IconName } from '../../../../components';
import { useDownload } from '../../../../hooks/useDownload';
import { useFormat, useLanguage } from '../../../../i18n';
import { usePriceListsText } from '../../../../i18n/priceLists';
import { useDashboardStore } from '../../useDashboardStore';

const RULES = ['columns', 'sku', 'stock', 'blank'] as const;

function DownloadButton({ file, icon }: { file: 'template' | 'export'; icon: IconName }) {
  const t = usePriceListsText();
  const language = useLanguage();
  const { storeId } = useDashboardStore();
  const { startDownload, isDownloading } = useDownload();

  function downloadWorkbook() {
    const baseName = file === 'template' ? 'nahar-template' : `nahar-products-${getBaghdadDay()}`;
    return startDownload(`/api/stores/${storeId}/products/${file}?language=${language}`, `${baseName}.xlsx`);
  }

  return (
    <Button
      flex
      compact
      requiresNetwork
      variant="secondary"
      icon={icon}
      label={t(`prepare.${file}`)}
      loading={isDownloading}
      onPress={downloadWorkbook}
    />
  );
}

export function ImportSteps() {
  const t = usePriceListsText();
  const format = useFormat();
  return (
    <>
      <Card padding="lg">
        <SectionTitle title={t('prepare.title')} />
        <Text variant="small" tone="secondary">
          {t('prepare.message')}
        </Text>
        <Row wrap>
          <DownloadButton file="template" icon="file-table-outline" />
          <DownloadButton file="export" icon="download-outline" />
        </Row>
        <Stack gap="sm">
          {RULES.map((rule) => (
            <Row key={rule} align="start">
              <Icon name="check-circle-outline" tone="success" />
              <Text flex variant="small" tone="secondary">
                {t(`prepare.${rule}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      </Card>
      <Card padding="lg">
        <SectionTitle title={t('upload.title')} />
        <Text variant="small" tone="secondary">
          {t('upload.message', { rows: format.number(LIMITS.importRowCount) })}
        </Text>
      </Card>
    </>
  );
}
