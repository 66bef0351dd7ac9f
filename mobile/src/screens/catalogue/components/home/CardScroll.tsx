import { startTransition, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { HorizontalScroll } from '../../../../components';

interface CardScrollProps {
  /** No card may be narrower, or the first ones would leave nothing to scroll. */
  minCardWidth: number;
  children: ReactElement[];
}

/** A row of cards that scrolls sideways. Those beyond the window's edge mount when it is first scrolled. */
export function CardScroll({ minCardWidth, children }: CardScrollProps) {
  const [isScrolled, setIsScrolled] = useState(false);
  const initialCount = Math.ceil(useWindowDimensions().width / minCardWidth) + 1;
  return (
    <HorizontalScroll onScroll={() => startTransition(() => setIsScrolled(true))}>
      {isScrolled ? children : children.slice(0, initialCount)}
    </HorizontalScroll>
  );
}
