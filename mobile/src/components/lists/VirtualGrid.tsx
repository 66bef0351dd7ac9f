import { SPACING } from '@nahar/shared/tokens/metrics';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { FlatGrid, type FlatGridProps } from 'react-native-super-grid';
import { useLayoutWidth } from '../layout/useLayoutWidth';

const GAP = SPACING.md;
const CONTENT_PADDING = SPACING.lg - GAP;
/** Lets a browser move a row without repainting its items, as when the header grows. */
const ROW_CONTAINMENT = Platform.select({ web: { contain: 'content' } as ViewStyle });

/** A virtualised grid whose items line up with the screen's padding in both directions. */
export function VirtualGrid<Item>(props: FlatGridProps<Item>) {
  // The library measures through FlatList's `onLayout`, which also reports the narrower empty component.
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlatGrid
        spacing={GAP}
        staticDimension={width - 2 * CONTENT_PADDING}
        style={styles.list}
        contentContainerStyle={styles.content}
        additionalRowStyle={styles.row}
        itemContainerStyle={styles.item}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingTop: 0 },
  content: { paddingHorizontal: CONTENT_PADDING },
  // The library pads a row on the left and an item on the right. These override it with equal sides.
  row: { paddingLeft: GAP / 2, paddingRight: GAP / 2, ...ROW_CONTAINMENT },
  item: { marginLeft: GAP / 2, marginRight: GAP / 2, flexShrink: 1 },
});
