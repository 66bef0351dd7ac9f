// A browser resizes the page and scrolls to the focused input by itself.
import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export { Fragment as KeyboardProvider, Fragment as KeyboardStickyFooter } from 'react';
export { View as KeyboardSafeView } from 'react-native';

/** Focusable, so that content without controls can be scrolled with the arrow keys. */
export function KeyboardScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}

export function useKeyboardHeight(): number {
  return 0;
}

export function dismissKeyboard(): boolean {
  return false;
}
