import { SPACING } from '@nahar/shared/tokens/metrics';
import { useRef } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

/** Space under the focused input for its hint or error. */
const FOCUSED_INPUT_MARGIN = SPACING.section;

/**
 * Keeps the focused input in view while the keyboard shrinks the dialog. KeyboardScrollView measures the
 * input before the dialog has moved up, so it would scroll the input out of view.
 */
export function DialogScrollView({ contentContainerStyle, children, ...scrollProps }: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const coveredHeight = top + height + FOCUSED_INPUT_MARGIN - layout.height;
      if (coveredHeight > 0)
        scrollRef.current?.scrollTo({ y: Math.min(coveredHeight, top), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
      {...scrollProps}
    >
      <View ref={contentRef} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
