import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Pressable, Text } from '../../components';
import { usePhotosText } from '../../i18n/photos';
import { createStyles } from '../../theme';
import { PHOTO_TILE_SIZE } from './UploadTile';

interface AddPhotoTileProps {
  accessibilityLabel?: string;
  invalid?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AddPhotoTile({ accessibilityLabel, invalid, onPress, style }: AddPhotoTileProps) {
  const t = usePhotosText();
  const styles = useStyles();
  return (
    <Pressable
      label={accessibilityLabel}
      onPress={onPress}
      style={[styles.tile, invalid && styles.invalid, style]}
    >
      <Icon name="camera-plus-outline" size={28} tone="accent" />
      <Text variant="caption" weight="medium" tone="accent" align="center">
        {t('add')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  tile: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.panel,
  },
  invalid: { borderColor: colors.error },
}));
