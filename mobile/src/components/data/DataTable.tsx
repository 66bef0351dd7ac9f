import { withTint } from '@nahar/shared/tokens/colors';
import { Fragment, type ReactNode } from 'react';
import { FlatList, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Card } from '../cards/Card';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';

export interface Column<Item> {
  key: string;
  title: string;
  flex?: number;
  width?: number;
  render: (row: Item, index: number) => ReactNode;
}

interface DataTableProps<Item> {
  label: string;
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  getRowKey: (row: Item, index: number) => string;
  onRowPress?: (row: Item) => void;
  selectedKey?: string | null;
  onEndReached?: () => void;
  empty?: ReactNode;
  /** True fills the parent with a virtualised list; false renders every row, for use in a scroll view. */
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getColumnStyle({ width, flex = 1 }: { width?: number; flex?: number }): ViewStyle {
  return width === undefined ? { flex } : { width };
}

export function DataTable<Item>(props: DataTableProps<Item>) {
  const {
    label,
    columns,
    rows,
    getRowKey,
    onRowPress,
    selectedKey,
    onEndReached,
    empty,
    scroll = true,
    style,
  } = props;
  const styles = useStyles();
  if (rows.length === 0 && empty) return empty;

  function renderRow(row: Item, index: number) {
    const isSelected = getRowKey(row, index) === selectedKey;
    const rowStyle = [styles.row, index % 2 === 1 && styles.stripedRow, isSelected && styles.selectedRow];
    const cells = columns.map((column) => (
      <View key={column.key} role="cell" style={[styles.cell, getColumnStyle(column)]}>
        <TextSlot variant="small" numberOfLines={2} userText>
          {column.render(row, index)}
        </TextSlot>
      </View>
    ));
    return onRowPress ? (
      <Pressable role="row" aria-selected={isSelected} onPress={() => onRowPress(row)} style={rowStyle}>
        {cells}
      </Pressable>
    ) : (
      <View role="row" style={rowStyle}>
        {cells}
      </View>
    );
  }

  return (
    <Card
      role="table"
      label={label}
      padding="none"
      gap="none"
      style={[scroll && styles.scrollingTable, style]}
    >
      <View role="row" style={styles.head}>
        {columns.map((column, index) => (
          <View
            key={column.key}
            role="columnheader"
            style={[styles.cell, index > 0 && styles.headDivider, getColumnStyle(column)]}
          >
            <Text variant="small" weight="bold" tone="onBrand">
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {scroll ? (
        <FlatList
          role="rowgroup"
          tabIndex={0}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={({ item, index }) => renderRow(item, index)}
          onEndReached={onEndReached}
          initialNumToRender={20}
          // On Android, clipping a row blurs its input and closes its dialog.
          removeClippedSubviews={false}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        rows.map((row, index) => <Fragment key={getRowKey(row, index)}>{renderRow(row, index)}</Fragment>)
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  scrollingTable: { flex: 1 },
  head: { flexDirection: 'row', minHeight: sizes.touchTarget, backgroundColor: colors.brand },
  headDivider: { borderStartWidth: sizes.hairline, borderStartColor: withTint(colors.onBrand) },
  row: { flexDirection: 'row', minHeight: sizes.control, backgroundColor: colors.card },
  stripedRow: { backgroundColor: colors.page },
  selectedRow: { backgroundColor: colors.raised, boxShadow: `inset 0 0 0 2px ${colors.brand}` },
  cell: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
