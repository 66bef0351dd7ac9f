import { useEffect, useId, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useIsWide } from '../../theme';
import { HorizontalScroll } from '../layout/HorizontalScroll';

interface ChipRowProps {
  wrap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A page reload restores the selection from the URL, where it may lie outside the visible part of the row. */
function scrollToSelectedChip(rowId: string) {
  const row = document.getElementById(rowId);
  const chipBox = row?.querySelector('[aria-pressed=true]')?.getBoundingClientRect();
  if (chipBox) row?.scrollBy({ left: chipBox.x + (chipBox.width - row.clientWidth) / 2 });
}

/** Scrolls sideways on a phone. On a wide screen it wraps, since a mouse cannot swipe. */
export function ChipRow({ wrap, style, children }: ChipRowProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const rowId = useId();

  useEffect(() => {
    if (Platform.OS === 'web') scrollToSelectedChip(rowId);
  }, [rowId]);

  if (wrap || isWide) return <View style={[styles.wrappingRow, style]}>{children}</View>;
  return (
    <HorizontalScroll id={rowId} style={style}>
      {children}
    </HorizontalScroll>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
}));
