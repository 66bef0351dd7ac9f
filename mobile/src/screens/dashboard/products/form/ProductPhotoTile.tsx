import { View } from 'react-native';
import { Badge, Icon, IconButton, Photo, Pressable, Row } from '../../../../components';
import { useStoreProductsText } from '../../../../i18n/storeProducts';
import { createStyles, useTheme } from '../../../../theme';
import { PHOTO_TILE_SIZE } from '../../../photos/UploadTile';

interface ProductPhotoTileProps {
  url: string;
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function ProductPhotoTile({ url, index, photoCount, onMove, onRemove }: ProductPhotoTileProps) {
  const t = useStoreProductsText();
  const styles = useStyles();
  const { colors } = useTheme();
  const position = index + 1;
  return (
    <View style={styles.tile}>
      <View>
        <Photo url={url} label={t('form.photo', { position })} style={styles.photo} />
        {index === 0 && <Badge color={colors.brand} label={t('form.mainPhoto')} style={styles.badge} />}
        <Pressable label={t('form.removePhoto', { position })} onPress={onRemove} style={styles.removeButton}>
          <View style={styles.removeDisc}>
            <Icon name="close" size={16} />
          </View>
        </Pressable>
      </View>
      {photoCount > 1 && (
        <Row justify="between" gap="none">
          <IconButton
            icon="arrow-left"
            variant="plain"
            label={t('form.moveEarlier', { position })}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-right"
            variant="plain"
            label={t('form.moveLater', { position })}
            disabled={position === photoCount}
            onPress={() => onMove(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  tile: { borderRadius: radius.md, overflow: 'hidden', backgroundColor: colors.panel },
  photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE, backgroundColor: colors.backdrop },
  badge: { position: 'absolute', start: spacing.xs, bottom: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeDisc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.panel },
}));
