import { SPACING, type SpacingName } from '@nahar/shared/tokens/metrics';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useIsWide } from '../../theme';

/** A row that scrolls sideways and extends through the screen's padding to its edges. */
export function HorizontalScroll({
  gap = 'sm',
  style,
  ...scrollProps
}: ScrollViewProps & { gap?: SpacingName }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={useIsWide()}
      contentContainerStyle={[styles.content, { gap: SPACING[gap] }]}
      {...scrollProps}
      style={[styles.scroll, style]}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
