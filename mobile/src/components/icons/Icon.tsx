import { withTint } from '@nahar/shared/tokens/colors';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useDirection, useTheme, type Tone } from '../../theme';
import { Glyph } from './Glyph';
import type { IconName } from './glyphs';

const DIRECTIONAL_ICON_PATTERN =
  /^(?:(?:arrow|chevron|chevron-double)-(?:left|right)|send|reply|undo|login|logout|truck-fast|star-half)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export const Icon = memo(function Icon({ name, size = 20, tone = 'text', color, label, style }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useDirection().isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  const accessibilityProps = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View
      {...accessibilityProps}
      style={[styles.centered, { width: size, height: size }, isMirrored && styles.mirrored, style]}
    >
      <Glyph name={name} size={size} color={color ?? colors[tone]} />
    </View>
  );
});

export function IconDisc({ name, size = 44, tone = 'accent', color, label, style }: IconProps) {
  const { colors, radius } = useTheme();
  const backgroundColor = withTint(color ?? (tone === 'accent' ? colors.brand : colors[tone]));
  return (
    <View
      style={[
        styles.centered,
        { width: size, height: size, borderRadius: radius.pill, backgroundColor },
        style,
      ]}
    >
      <Icon name={name} size={Math.round(size / 2)} tone={tone} color={color} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
