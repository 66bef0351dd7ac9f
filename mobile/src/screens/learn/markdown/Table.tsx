import { FONT_SIZE, SPACING } from '@nahar/shared/tokens/metrics';
import { createContext, useContext, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { useLayoutWidth } from '../../../components';
import { createStyles } from '../../../theme';
import { getNodeText } from './syntaxTree';
import { BlockKindContext } from './text';

const CHARACTER_WIDTH = FONT_SIZE.small * 0.6;

interface ColumnLayout {
  flexBasis: number;
  flexGrow: number;
}

const ColumnsContext = createContext<ColumnLayout[]>([]);

function getMaxLength(texts: string[]): number {
  return Math.max(1, ...texts.map((text) => text.length));
}

/** Each column fits its longest word, and shares the remaining width by the length of its longest cell. */
function measureColumns(table: ASTNode, fontScale: number): ColumnLayout[] {
  const rows = table.children
    .flatMap((section) => section.children)
    .map((row) => row.children.map(getNodeText));
  return (rows[0] ?? []).map((_header, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? '');
    const words = cells.flatMap((cell) => cell.split(' '));
    return {
      flexBasis: getMaxLength(words) * CHARACTER_WIDTH * fontScale + 2 * SPACING.sm,
      flexGrow: getMaxLength(cells),
    };
  });
}

/** Scrolls sideways only when its columns cannot fit without breaking a word. */
export function Table({ node, children }: { node: ASTNode; children: ReactNode }) {
  const styles = useStyles();
  const [availableWidth, handleLayout] = useLayoutWidth(Infinity);
  const columns = measureColumns(node, useWindowDimensions().fontScale);
  const minWidth = columns.reduce((total, column) => total + column.flexBasis, 0);
  const overflows = minWidth > availableWidth;
  const table = (
    <View role="table" style={overflows && { width: minWidth }}>
      <ColumnsContext value={columns}>{children}</ColumnsContext>
    </View>
  );

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {overflows ? (
        <ScrollView horizontal persistentScrollbar tabIndex={0}>
          {table}
        </ScrollView>
      ) : (
        table
      )}
    </View>
  );
}

export function TableRow({
  rowIndex,
  isHeader,
  children,
}: {
  rowIndex: number;
  isHeader: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View
      role="row"
      style={[styles.row, rowIndex % 2 === 1 && styles.stripedRow, isHeader && styles.headerRow]}
    >
      {children}
    </View>
  );
}

export function TableCell({
  columnIndex,
  isHeader,
  children,
}: {
  columnIndex: number;
  isHeader: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const columnLayout = useContext(ColumnsContext)[columnIndex];
  return (
    <View role={isHeader ? 'columnheader' : 'cell'} style={[styles.cell, columnLayout]}>
      <BlockKindContext value={isHeader ? 'headerCell' : 'cell'}>{children}</BlockKindContext>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  frame: {
    borderRadius: radius.md,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.brand },
  stripedRow: { backgroundColor: colors.page },
  cell: { flexShrink: 1, justifyContent: 'center', padding: spacing.sm },
}));
