import { View } from 'react-native';
import { useTheme } from '../../theme';

export function Dot({ color }: { color: string }) {
  const { spacing, radius } = useTheme();
  return (
    <View
      style={{ width: spacing.sm, height: spacing.sm, borderRadius: radius.pill, backgroundColor: color }}
    />
  );
}
