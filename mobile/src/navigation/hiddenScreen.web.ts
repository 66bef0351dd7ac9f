import { StyleSheet, type ViewStyle } from 'react-native';

const styles = StyleSheet.create({
  skipped: { contentVisibility: 'hidden' } as ViewStyle,
  invisible: { visibility: 'hidden' },
});

/**
 * Hides an unfocused screen from view, the keyboard and screen readers. `content-visibility` also keeps its
 * computed styles and layout, so that a return to the screen only repaints it.
 */
export const HIDDEN_SCREEN_STYLE = CSS.supports('content-visibility', 'hidden')
  ? styles.skipped
  : styles.invisible;

/** Under a `card`, the stack sets `display: none` on earlier screens, which discards their layout. */
export const STACK_PRESENTATION = 'transparentModal';

/** Tapping text leaves a caret in it. While that is hidden, each layout searches the page for a visible position. */
export function clearTextSelection(): void {
  getSelection()?.removeAllRanges();
}
