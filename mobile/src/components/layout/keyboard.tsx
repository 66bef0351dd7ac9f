import { SPACING } from '@nahar/shared/tokens/metrics';
import type { ReactNode, Ref } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, type ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useBottomInset } from './useBottomInset';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Space between the focused input and the keyboard, for the input's error and a pinned footer. */
const FOCUSED_INPUT_OFFSET = 140;

/** The part of a footer's safe-area padding that the keyboard may cover. */
function useCoverableInset(): number {
  return Math.max(0, useBottomInset() - SPACING.md);
}

/**
 * Shrinks its content by the height that the keyboard covers. It must start at the top of the window, and
 * must not contain a KeyboardScrollView, which would add the keyboard's height a second time.
 */
export function KeyboardSafeView(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useCoverableInset()} {...props} />;
}

/** Keeps its size, and scrolls the focused input clear of the keyboard. */
export function KeyboardScrollView({ ref, ...scrollProps }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
    />
  );
}

/** Moves the footer under a KeyboardScrollView with the keyboard. */
export function KeyboardStickyFooter({ children }: { children: ReactNode }) {
  return <KeyboardStickyView offset={{ opened: useCoverableInset() }}>{children}</KeyboardStickyView>;
}

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}

/** Blurs the focused input. Returns whether the keyboard was open. */
export function dismissKeyboard(): boolean {
  const wasVisible = KeyboardController.isVisible();
  Keyboard.dismiss();
  return wasVisible;
}
