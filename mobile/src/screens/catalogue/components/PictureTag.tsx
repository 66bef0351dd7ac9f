import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../components';
import { createStyles } from '../../../theme';

interface PictureTagProps {
  label: string | null;
  /** Pins the tag to a corner of its parent. */
  corner?: 'topStart' | 'bottomStart' | 'bottomEnd';
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A label that stays readable on any picture. A null label renders nothing. */
export function PictureTag({ label, corner, highlighted, style }: PictureTagProps) {
  const styles = useStyles();
  if (!label) return null;
  return (
    <View style={[styles.tag, corner && styles[corner], highlighted && styles.highlighted, style]}>
      <Text
        variant="caption"
        weight="bold"
        tone={highlighted ? 'onBrand' : 'white'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  tag: {
    minHeight: spacing.xxl,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  highlighted: { backgroundColor: colors.brand },
  topStart: { position: 'absolute', top: spacing.sm, start: spacing.sm },
  bottomStart: { position: 'absolute', bottom: spacing.sm, start: spacing.sm },
  bottomEnd: { position: 'absolute', bottom: spacing.sm, end: spacing.sm },
}));
