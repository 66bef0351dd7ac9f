import { SPACING, type SpacingName } from '@nahar/shared/tokens/metrics';
import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useLayoutWidth } from './useLayoutWidth';

interface GridProps {
  minItemWidth: number;
  maxColumns?: number;
  gap?: SpacingName;
  children: ReactNode;
}

/** Wraps a few children in equal columns. It is not virtualised. */
export function Grid({ minItemWidth, maxColumns = Infinity, gap = 'md', children }: GridProps) {
  const [width, handleLayout] = useLayoutWidth(useWindowDimensions().width);
  const gapSize = SPACING[gap];
  const columnCount = Math.max(1, Math.min(maxColumns, Math.floor(width / (minItemWidth + gapSize))));
  // Rounded down, because a row that sums to over 100% wraps early.
  const cellPercent = Math.floor(10_000 / columnCount) / 100;
  const cellStyle: ViewStyle = { width: `${cellPercent}%`, padding: gapSize / 2 };

  return (
    <View onLayout={handleLayout} style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gapSize / 2 }}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}
