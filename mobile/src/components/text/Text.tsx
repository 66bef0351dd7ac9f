import { getTextDirection } from '@nahar/shared/text/bidi';
import { FONT_SIZE, LINE_HEIGHT_RATIO } from '@nahar/shared/tokens/metrics';
import { createContext, useContext } from 'react';
import {
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { useDirection, useTheme, type Theme, type Tone } from '../../theme';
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
function getTextAlign(align: Alignment, isRtl: boolean): TextStyle['textAlign'] {
  if (align === 'center') return align;
  const startsAtRight = isRtl && Platform.OS === 'web';
  return (align === 'start') === startsAtRight ? 'right' : 'left';
}

export function Text({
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
  const { colors, fonts } = useTheme();
  const { direction, isRtl } = useDirection();
  const { fontSize, weight: defaultWeight } = VARIANTS[variant];
  const typedText = userText && typeof children === 'string' ? children : '';
  const writingDirection = ltr ? 'ltr' : (getTextDirection(typedText) ?? direction);
  // Android gives a whole line the height of its last span, which would clip larger text before that span.
  const inheritsLineHeight = useContext(IsNestedContext) && Platform.OS !== 'web';

  const textStyle: TextStyle = {
    color: colors[tone],
    fontFamily: fonts[weight ?? defaultWeight],
    fontSize,
    lineHeight: inheritsLineHeight ? undefined : fontSize * LINE_HEIGHT_RATIO,
    textAlign: getTextAlign(align, isRtl),
    writingDirection,
    textDecorationLine: strikethrough ? 'line-through' : undefined,
    ...(flex ? { flex: 1 } : { flexShrink: 1 }),
  };

  function renderContent() {
    if (typeof children !== 'string') return <IsNestedContext value>{children}</IsNestedContext>;
    if (typedText && writingDirection === 'rtl') return isolateLtrRuns(typedText);
    return applyWritingDirection(children, writingDirection);
  }

  return (
    <NativeText maxFontSizeMultiplier={2} {...textProps} style={[textStyle, style]}>
      {renderContent()}
    </NativeText>
  );
}
