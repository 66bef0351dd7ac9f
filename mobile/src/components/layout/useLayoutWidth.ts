import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Tracks a view's width. A covered screen reports zero, which is ignored so that its layout is kept. */
export function useLayoutWidth(initialWidth = 0) {
  const [width, setWidth] = useState(initialWidth);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout] as const;
}
