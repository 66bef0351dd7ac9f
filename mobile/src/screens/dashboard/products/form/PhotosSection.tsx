import { LIMITS } from '@nahar/shared/limits';
import { Field, Row } from '../../../../components';
import { useFormField } from '../../../../components/forms';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { AddPhotoTile } from '../../../photos/AddPhotoTile';
import { UploadTile } from '../../../photos/UploadTile';
import { usePhotoPicker } from '../../../photos/usePhotoPicker';
import type { usePhotoUpload } from '../../../photos/usePhotoUpload';
import { useUploadErrorMessage } from '../../../photos/useUploadErrorMessage';
import { FormSection } from './FormSection';
import { ProductPhotoTile } from './ProductPhotoTile';

export function PhotosSection({
  uploads,
  addPhotos,
  retryUpload,
  removeUpload,
}: ReturnType<typeof usePhotoUpload>) {
  const t = useStoreProductsText();
  const { value: urls, onChange, error } = useFormField<string[]>('photos');
  const uploadError = useUploadErrorMessage(uploads);
  const photoCount = urls.length + uploads.length;
  const remainingCount = LIMITS.productPhotoCount - photoCount;
  const { openPicker, pickerDialog } = usePhotoPicker({ maxCount: remainingCount, onPicked: addPhotos });

  function movePhoto(movedUrl: string, targetIndex: number) {
    const otherUrls = urls.filter((url) => url !== movedUrl);
    onChange([...otherUrls.slice(0, targetIndex), movedUrl, ...otherUrls.slice(targetIndex)]);
  }

  return (
    <FormSection
      title={t('form.photos')}
      hint={t('form.photoCount', { current: photoCount, max: LIMITS.productPhotoCount })}
    >
      <Field hideLabel label={t('form.photos')} hint={t('form.photosHint')} error={uploadError ?? error}>
        <Row wrap align="start" gap="xs">
          {urls.map((url, index) => (
            <ProductPhotoTile
              key={url}
              url={url}
              index={index}
              photoCount={urls.length}
              onMove={(targetIndex) => movePhoto(url, targetIndex)}
              onRemove={() => onChange(urls.filter((otherUrl) => otherUrl !== url))}
            />
          ))}
          {uploads.map((upload) => (
            <UploadTile key={upload.id} upload={upload} onRetry={retryUpload} onRemove={removeUpload} />
          ))}
          {remainingCount > 0 && <AddPhotoTile onPress={openPicker} />}
        </Row>
      </Field>
      {pickerDialog}
    </FormSection>
  );
}
