import { SPACING } from '@nahar/shared/tokens/metrics';
import { StyleSheet } from 'react-native';
import { FlatGrid, type FlatGridProps } from 'react-native-super-grid';

const GAP = SPACING.md;

/** A virtualised grid whose items line up with the screen's padding in both directions. */
export function VirtualGrid<Item>(props: FlatGridProps<Item>) {
  return (
    <FlatGrid
      spacing={GAP}
      adjustGridToStyles
      style={styles.list}
      contentContainerStyle={styles.content}
      additionalRowStyle={styles.row}
      itemContainerStyle={styles.item}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  content: { paddingHorizontal: SPACING.lg - GAP },
  // The library pads a row on the left and an item on the right. These override it with equal sides.
  row: { paddingLeft: GAP / 2, paddingRight: GAP / 2 },
  item: { marginLeft: GAP / 2, marginRight: GAP / 2, flexShrink: 1 },
});
