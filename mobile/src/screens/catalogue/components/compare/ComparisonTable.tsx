import type { ListedProduct } from '@nahar/shared/catalogue/types';
import { withTint } from '@nahar/shared/tokens/colors';
import { useWindowDimensions, View } from 'react-native';
import { Card, HorizontalScroll, Icon, Row, Text, useLayoutWidth } from '../../../../components';
import { useCatalogueText } from '../../../../i18n/catalogue';
import { createStyles } from '../../../../theme';
import { useComparisonRows } from '../../hooks/useComparisonRows';
import { ComparedProductHeader } from './ComparedProductHeader';

const MIN_COLUMN_WIDTH = 144;
const MISSING_VALUE = '—';

/** Each cell repeats its row's label, so that the label stays in view when the table scrolls sideways. */
export function ComparisonTable({ products }: { products: ListedProduct[] }) {
  const t = useCatalogueText();
  const styles = useStyles();
  const rows = useComparisonRows(products);
  const { fontScale } = useWindowDimensions();
  const [availableWidth, handleLayout] = useLayoutWidth();
  const width = Math.max(availableWidth, products.length * MIN_COLUMN_WIDTH * fontScale);

  return (
    <View onLayout={handleLayout}>
      <HorizontalScroll>
        <Card role="table" label={t('compare.title')} padding="none" gap="none" style={{ width }}>
          <View role="row" style={styles.row}>
            {products.map((product, columnIndex) => (
              <View
                key={product.id}
                role="columnheader"
                style={[styles.cell, columnIndex > 0 && styles.dividedCell]}
              >
                <ComparedProductHeader product={product} />
              </View>
            ))}
          </View>
          {rows.map(({ label, cells }, rowIndex) => (
            <View key={rowIndex} role="row" style={[styles.row, styles.dividedRow]}>
              {cells.map(({ text, isBest }, columnIndex) => (
                <View
                  key={columnIndex}
                  role="cell"
                  style={[styles.cell, columnIndex > 0 && styles.dividedCell, isBest && styles.bestCell]}
                >
                  <Text variant="caption" tone={isBest ? 'secondary' : 'muted'} userText>
                    {label}
                  </Text>
                  <Row gap="xs">
                    <Text
                      variant="label"
                      weight={isBest ? 'bold' : 'medium'}
                      tone={isBest ? 'success' : 'text'}
                      flex
                    >
                      {text ?? MISSING_VALUE}
                    </Text>
                    {isBest && (
                      <Icon name="check-circle" size={16} tone="success" label={t('compare.best')} />
                    )}
                  </Row>
                </View>
              ))}
            </View>
          ))}
        </Card>
      </HorizontalScroll>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  row: { flexDirection: 'row' },
  dividedRow: { borderTopWidth: sizes.hairline, borderTopColor: colors.divider },
  cell: { flex: 1, padding: spacing.sm },
  dividedCell: { borderStartWidth: sizes.hairline, borderStartColor: colors.divider },
  bestCell: { backgroundColor: withTint(colors.success, 0.1) },
}));
