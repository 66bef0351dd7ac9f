import { withTint } from '@nahar/shared/tokens/colors';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type Tone } from '../../theme';
import { CountBadge, formatCountLabel } from '../feedback/CountBadge';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { ControlGradient } from './ControlGradient';
import { Pressable } from './Pressable';
import { useButtonState, type ButtonStateProps } from './useButtonState';

interface IconButtonProps extends ButtonStateProps {
  icon: IconName;
  label: string;
  count?: number;
  variant?: 'disc' | 'secondary' | 'primary' | 'plain';
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, count = 0, variant = 'disc', loading, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const stateProps = useButtonState(props);
  const tone = props.tone ?? (variant === 'primary' ? 'onBrand' : 'text');

  return (
    <Pressable {...stateProps} label={formatCountLabel(label, count)} style={[styles.target, style]}>
      <View style={[styles.target, styles.face, variant !== 'plain' && styles[variant]]}>
        {variant === 'secondary' && <ControlGradient />}
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[tone]} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
      </View>
      <CountBadge count={count} overlay />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, scheme }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    outlineOffset: 1,
  },
  face: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { backgroundColor: scheme === 'dark' ? withTint(colors.page, 0.55) : colors.divider },
  secondary: { borderWidth: sizes.hairline, borderColor: colors.border },
  primary: { backgroundColor: colors.brand },
}));
