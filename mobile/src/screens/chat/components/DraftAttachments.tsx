import type { ReactNode } from 'react';
import { Banner, IconButton, Row, Stack, Text } from '../../../components';
import { useChatText } from '../../../i18n/chat';
import { createStyles } from '../../../theme';
import { PrivatePhoto } from '../../photos/PrivatePhoto';
import { PHOTO_TILE_SIZE, UploadTile } from '../../photos/UploadTile';
import { useUploadErrorMessage } from '../../photos/useUploadErrorMessage';
import type { useDraftAttachments } from '../hooks/useDraftAttachments';
import { OrderAttachmentCard, ProductAttachmentCard } from './AttachmentCards';

function RemovableRow({ onRemove, children }: { onRemove: () => void; children: ReactNode }) {
  const t = useChatText();
  return (
    <Row>
      <Stack flex>{children}</Stack>
      <IconButton icon="close" label={t('composer.removeAttachment')} onPress={onRemove} />
    </Row>
  );
}

export function DraftAttachments({ attachments }: { attachments: ReturnType<typeof useDraftAttachments> }) {
  const { content, photoUpload, hasCardFailed, removeCard, removePhoto } = attachments;
  const { product, order, photoUrl } = content;
  const t = useChatText();
  const uploadError = useUploadErrorMessage(photoUpload.uploads);
  const styles = useStyles();

  return (
    <>
      {(product || order || hasCardFailed) && (
        <RemovableRow onRemove={removeCard}>
          {product && <ProductAttachmentCard product={product} />}
          {order && <OrderAttachmentCard order={order} />}
          {hasCardFailed && <Banner tone="warning" message={t('composer.attachmentFailed')} />}
        </RemovableRow>
      )}
      {photoUpload.uploads.map((upload) => (
        <Row key={upload.id} gap="md">
          <UploadTile upload={upload} onRetry={photoUpload.retryUpload} onRemove={photoUpload.removeUpload} />
          {upload.error && (
            <Text role="alert" flex variant="small" tone="error">
              {uploadError}
            </Text>
          )}
        </Row>
      ))}
      {photoUrl ? (
        <RemovableRow onRemove={removePhoto}>
          <PrivatePhoto url={photoUrl} label={t('photo')} style={styles.photo} />
        </RemovableRow>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ radius }) => ({
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, borderRadius: radius.md },
}));
