import { isPrivateKind, type MediaKind } from '@nahar/shared/media/photo-url';
import { useEffect } from 'react';
import { Button, Field, Photo, Row } from '../../components';
import { useFormField } from '../../components/forms';
import { useCommonText } from '../../i18n';
import { usePhotosText } from '../../i18n/photos';
import { createStyles } from '../../theme';
import { AddPhotoTile } from './AddPhotoTile';
import { PrivatePhoto } from './PrivatePhoto';
import { PHOTO_TILE_SIZE, UploadTile } from './UploadTile';
import { usePhotoPicker } from './usePhotoPicker';
import { usePhotoUpload } from './usePhotoUpload';
import { useUploadErrorMessage } from './useUploadErrorMessage';

const WIDE_PHOTO_HEIGHT = 168;

interface FormPhotoFieldProps {
  name: string;
  label: string;
  kind: MediaKind;
  hint?: string;
  optional?: boolean;
  shape?: 'square' | 'wide';
  /** Reports whether a picked photo is still uploading or waiting for Retry. */
  onPendingChange?: (isPending: boolean) => void;
}

/** A formik field whose value is the URL of one uploaded photo, or null. */
export function FormPhotoField(props: FormPhotoFieldProps) {
  const { name, label, kind, hint, optional, shape = 'square', onPendingChange } = props;
  const t = usePhotosText();
  const common = useCommonText();
  const frameStyle = useStyles()[shape];
  const { value: url, onChange, error } = useFormField<string | null | undefined>(name);
  const { uploads, addPhotos, retryUpload, removeUpload } = usePhotoUpload({ kind, onUploaded: onChange });
  const { openPicker, pickerDialog } = usePhotoPicker({ maxCount: 1, onPicked: addPhotos });
  const uploadError = useUploadErrorMessage(uploads);
  const [upload] = uploads;
  const isPending = upload !== undefined;
  const StoredPhoto = isPrivateKind(kind) ? PrivatePhoto : Photo;

  useEffect(() => {
    onPendingChange?.(isPending);
  }, [isPending, onPendingChange]);

  return (
    <Field label={label} hint={hint} optional={optional} error={isPending ? uploadError : error}>
      {upload && (
        <UploadTile upload={upload} onRetry={retryUpload} onRemove={removeUpload} style={frameStyle} />
      )}
      {!upload && !url && (
        <AddPhotoTile
          accessibilityLabel={`${t('add')}: ${label}`}
          invalid={Boolean(error)}
          onPress={openPicker}
          style={frameStyle}
        />
      )}
      {!upload && url ? (
        <Row wrap>
          <StoredPhoto
            url={url}
            label={label}
            rendition={shape === 'wide' ? 'full' : 'card'}
            contentFit={kind === 'cover' ? 'cover' : 'contain'}
            style={frameStyle}
          />
          <Button
            compact
            variant="secondary"
            label={common('change')}
            accessibilityLabel={`${common('change')}: ${label}`}
            onPress={openPicker}
          />
          {optional && (
            <Button
              variant="text"
              label={common('remove')}
              accessibilityLabel={`${common('remove')}: ${label}`}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      ) : null}
      {pickerDialog}
    </Field>
  );
}

const useStyles = createStyles(({ colors, radius }) => {
  const frame = { borderRadius: radius.md, backgroundColor: colors.panel };
  return {
    square: { ...frame, width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
    wide: { ...frame, width: '100%', height: WIDE_PHOTO_HEIGHT },
  };
});
