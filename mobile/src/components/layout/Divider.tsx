import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';

export function Divider({ vertical, style }: { vertical?: boolean; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.line, vertical ? styles.vertical : styles.horizontal, style]} />;
}

const useStyles = createStyles(({ colors, sizes }) => ({
  line: { alignSelf: 'stretch', backgroundColor: colors.divider },
  horizontal: { height: sizes.hairline },
  vertical: { width: sizes.hairline },
}));
