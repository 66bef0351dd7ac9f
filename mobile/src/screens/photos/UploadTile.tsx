import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton, ProgressBar, Row } from '../../components';
import { usePhotosText } from '../../i18n/photos';
import { createStyles } from '../../theme';
import type { PhotoUpload } from './usePhotoUpload';

export const PHOTO_TILE_SIZE = 104;

interface UploadTileProps {
  upload: PhotoUpload;
  onRetry: (id: string) => void;
  onRemove: (id: string) => void;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A picked photo with its progress, or with Retry after a failure. */
export function UploadTile({ upload, onRetry, onRemove, size = PHOTO_TILE_SIZE, style }: UploadTileProps) {
  const t = usePhotosText();
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size }, upload.error && styles.failed, style]}>
      <Image source={{ uri: upload.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <Row gap="xs" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
        {upload.error && (
          <IconButton
            icon="refresh"
            variant="primary"
            label={t('retryUpload')}
            onPress={() => onRetry(upload.id)}
          />
        )}
        <IconButton
          icon="close"
          variant="secondary"
          label={t('remove')}
          onPress={() => onRemove(upload.id)}
        />
      </Row>
      {!upload.error && (
        <ProgressBar value={upload.progress} label={t('uploading')} style={styles.progress} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  tile: {
    justifyContent: 'flex-end',
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  failed: { borderWidth: 2, borderColor: colors.error },
  scrim: { backgroundColor: colors.overlay },
  progress: { margin: spacing.sm },
}));
