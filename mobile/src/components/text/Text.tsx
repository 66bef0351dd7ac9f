import { getTextDirection } from '@nahar/shared/text/bidi';
import { COLORS } from '@nahar/shared/tokens/colors';
import { FONT_SIZE, LINE_HEIGHT_RATIO } from '@nahar/shared/tokens/metrics';
import { createContext, memo, useContext } from 'react';
import { Platform, StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyleVariants, useDirection, useTheme, type Theme, type Tone } from '../../theme';
import { FONT_FAMILIES } from '../../theme/fonts';
import { applyWritingDirection } from './applyWritingDirection';
import { isolateLtrRuns } from './isolateLtrRuns';

type Weight = keyof Theme['fonts'];
type Alignment = 'start' | 'center' | 'end';

const VARIANTS = {
  caption: { fontSize: FONT_SIZE.caption, weight: 'regular' },
  small: { fontSize: FONT_SIZE.small, weight: 'regular' },
  label: { fontSize: FONT_SIZE.small, weight: 'medium' },
  body: { fontSize: FONT_SIZE.body, weight: 'regular' },
  subheading: { fontSize: FONT_SIZE.body, weight: 'bold' },
  heading: { fontSize: FONT_SIZE.heading, weight: 'bold' },
  title: { fontSize: FONT_SIZE.title, weight: 'bold' },
  headline: { fontSize: FONT_SIZE.headline, weight: 'bold' },
  display: { fontSize: FONT_SIZE.display, weight: 'bold' },
} satisfies Record<string, { fontSize: number; weight: Weight }>;

const SIZE_STYLES = createStyleVariants(VARIANTS, ({ fontSize }) => ({ fontSize }));
const LINE_HEIGHT_STYLES = createStyleVariants(VARIANTS, ({ fontSize }) => ({
  lineHeight: fontSize * LINE_HEIGHT_RATIO,
}));
const WEIGHT_STYLES = createStyleVariants(FONT_FAMILIES, (fontFamily) => ({ fontFamily }));
const COLOR_STYLES = {
  dark: createStyleVariants(COLORS.dark, (color) => ({ color })),
  light: createStyleVariants(COLORS.light, (color) => ({ color })),
};

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: Weight;
  align?: Alignment;
  flex?: boolean;
  /** Text typed by a user: its first letter sets the reading direction, and the layout sets the alignment. */
  userText?: boolean;
  ltr?: boolean;
  strikethrough?: boolean;
}

const IsNestedContext = createContext(false);

/** iOS and Android mirror `textAlign` in a right-to-left layout; a browser does not. */
function getTextAlign(align: Alignment, isRtl: boolean): 'left' | 'center' | 'right' {
  if (align === 'center') return align;
  const startsAtRight = isRtl && Platform.OS === 'web';
  return (align === 'start') === startsAtRight ? 'right' : 'left';
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  weight,
  align = 'start',
  flex,
  userText,
  ltr,
  strikethrough,
  style,
  children,
  ...textProps
}: TextProps) {
  const { scheme } = useTheme();
  const { direction, isRtl } = useDirection();
  const typedText = userText && typeof children === 'string' ? children : '';
  const writingDirection = ltr ? 'ltr' : (getTextDirection(typedText) ?? direction);
  // Android gives a whole line the height of its last span, which would clip larger text before that span.
  const inheritsLineHeight = useContext(IsNestedContext) && Platform.OS !== 'web';

  const textStyle = [
    COLOR_STYLES[scheme][tone],
    WEIGHT_STYLES[weight ?? VARIANTS[variant].weight],
    SIZE_STYLES[variant],
    !inheritsLineHeight && LINE_HEIGHT_STYLES[variant],
    styles[getTextAlign(align, isRtl)],
    styles[writingDirection],
    strikethrough && styles.strikethrough,
    flex ? styles.flex : styles.shrink,
    style,
  ];

  function renderContent() {
    if (typeof children !== 'string') return <IsNestedContext value>{children}</IsNestedContext>;
    if (typedText && writingDirection === 'rtl') return isolateLtrRuns(typedText);
    return applyWritingDirection(children, writingDirection);
  }

  return (
    <NativeText maxFontSizeMultiplier={2} {...textProps} style={textStyle}>
      {renderContent()}
    </NativeText>
  );
});

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
  strikethrough: { textDecorationLine: 'line-through' },
  flex: { flex: 1 },
  shrink: { flexShrink: 1 },
});
