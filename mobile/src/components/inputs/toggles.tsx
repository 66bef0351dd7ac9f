import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Icon } from '../icons/Icon';
import { OptionRow } from './OptionRow';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  description?: string;
  hideLabel?: boolean;
  disabled?: boolean;
}

export function Switch({ value, onChange, ...rowProps }: ToggleProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <OptionRow
      {...rowProps}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={track}
    />
  );
}

export function Checkbox({ value, onChange, ...rowProps }: ToggleProps) {
  const styles = useStyles();
  const box = (
    <View style={[styles.box, value && styles.checkedBox]}>
      {value && <Icon name="check-bold" size={16} tone="onBrand" />}
    </View>
  );
  return (
    <OptionRow {...rowProps} role="checkbox" checked={value} onPress={() => onChange(!value)} leading={box} />
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  track: {
    width: sizes.touchTarget,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: spacing.xl, height: spacing.xl, borderRadius: radius.pill, backgroundColor: colors.white },
  box: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checkedBox: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
