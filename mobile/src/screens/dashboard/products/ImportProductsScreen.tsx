import { Button, Card, EmptyState, IconButton, ListRow, Screen, SkeletonList } from '../../../components';
import { useFormat } from '../../../i18n';
import { usePriceListsText } from '../../../i18n/priceLists';
import { useStoreProductsText } from '../../../i18n/storeProducts';
import { openDashboardTab } from '../navigation';
import { ApplyButton } from './import/ApplyButton';
import { ImportError } from './import/ImportError';
import { ImportPreview } from './import/ImportPreview';
import { ImportSteps } from './import/ImportSteps';
import { usePriceListImport } from './import/usePriceListImport';

export function ImportProductsScreen() {
  const t = usePriceListsText();
  const productsText = useStoreProductsText();
  const format = useFormat();
  const { upload, isLoading, chooseFile, clearFile, retryPreview, applyFile } = usePriceListImport();
  const result = upload?.result;
  const headerProps = { title: productsText('priceList'), subtitle: t('subtitle') };

  if (result?.applied) {
    return (
      <Screen {...headerProps}>
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t('done.title')}
          message={t('done.message', {
            created: format.number(result.created),
            updated: format.number(result.updated),
          })}
          action={{ label: t('done.view'), onPress: () => openDashboardTab('StoreProducts') }}
        />
      </Screen>
    );
  }

  const canApply = result?.problemCount === 0 && result.created + result.updated > 0;
  const footer = canApply ? (
    <ApplyButton hasWarnings={result.warningCount > 0} loading={isLoading} onApply={applyFile} />
  ) : (
    <Button
      requiresNetwork
      icon="file-upload-outline"
      label={t(upload ? 'upload.chooseAnother' : 'upload.choose')}
      loading={isLoading}
      onPress={chooseFile}
    />
  );

  return (
    <Screen {...headerProps} footer={footer}>
      {upload ? (
        <Card>
          <ListRow
            icon="file-excel-outline"
            tone="success"
            title={upload.fileName}
            subtitle={isLoading && !result ? t('upload.checking') : undefined}
            trailing={
              <IconButton icon="close" label={t('upload.remove')} disabled={isLoading} onPress={clearFile} />
            }
          />
        </Card>
      ) : (
        <ImportSteps />
      )}
      {upload?.error && <ImportError error={upload.error} onRetry={retryPreview} />}
      {isLoading && !result && <SkeletonList />}
      {result && <ImportPreview result={result} />}
    </Screen>
  );
}
