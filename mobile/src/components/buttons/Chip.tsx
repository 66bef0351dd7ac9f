import { formatNumber } from '@nahar/shared/text/numbers';
import { View } from 'react-native';
import { useComponentText } from '../../i18n/components';
import { createStyles } from '../../theme';
import { Dot } from '../feedback/Dot';
import type { IconName } from '../icons/glyphs';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Pressable } from './Pressable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  count?: number;
  dotColor?: string;
  icon?: IconName;
  /** Shows a cross; pressing the chip removes what it names. */
  removable?: boolean;
  variant?: 'default' | 'outline';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  count,
  dotColor,
  icon,
  removable,
  variant,
  disabled,
}: ChipProps) {
  const t = useComponentText();
  const styles = useStyles();
  const isOutlined = variant === 'outline' || removable;
  const idleTone = isOutlined ? 'accent' : 'text';
  const tone = selected ? 'onBrand' : idleTone;

  return (
    <Pressable
      label={removable ? t('removeItem', { name: label }) : undefined}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, isOutlined && styles.outlined, selected && styles.selected]}>
        {dotColor && !selected ? <Dot color={dotColor} /> : null}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" weight={selected ? 'bold' : 'medium'} tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {count !== undefined && (
          <View style={[styles.count, selected && styles.selectedCount]}>
            <Text variant="caption" weight="bold" tone={selected ? 'white' : 'secondary'} align="center">
              {formatNumber(count)}
            </Text>
          </View>
        )}
        {removable && <Icon name="close" size={16} tone={tone} />}
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: 1,
  },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  outlined: { borderColor: colors.brand },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  count: {
    minWidth: spacing.xxl,
    marginEnd: -spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: sizes.hairline,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  selectedCount: { backgroundColor: colors.onBrand },
}));
