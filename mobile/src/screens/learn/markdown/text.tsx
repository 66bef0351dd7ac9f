import { FONT_SIZE } from '@nahar/shared/tokens/metrics';
import { createContext, useContext, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { Text } from '../../../components';
import { createStyles } from '../../../theme';

/** Long Arabic paragraphs need more leading than interface text. */
export const PARAGRAPH_LINE_HEIGHT = FONT_SIZE.body * 1.875;

const BLOCK_TEXT_PROPS = {
  paragraph: { tone: 'secondary', style: { lineHeight: PARAGRAPH_LINE_HEIGHT } },
  heading: { variant: 'title', role: 'heading', 'aria-level': 3 },
  subheading: { variant: 'subheading', role: 'heading', 'aria-level': 4 },
  callout: { variant: 'body' },
  headerCell: { variant: 'small', weight: 'bold', tone: 'onBrand' },
  cell: { variant: 'small' },
} satisfies Record<string, ComponentProps<typeof Text> & { 'aria-level'?: number }>;

/** The kind of the innermost block, which styles the text inside it. */
export const BlockKindContext = createContext<keyof typeof BLOCK_TEXT_PROPS>('paragraph');

export function TextBlock({ children }: { children: ReactNode }) {
  return <Text {...BLOCK_TEXT_PROPS[useContext(BlockKindContext)]}>{children}</Text>;
}

export type SpanKind = keyof ReturnType<typeof useStyles>;

/** Inherits its size and colour from the enclosing `TextBlock`. */
export function TextSpan({ kind, ...textProps }: TextProps & { kind?: SpanKind; href?: string }) {
  const styles = useStyles();
  return <NativeText {...textProps} style={kind && styles[kind]} />;
}

const useStyles = createStyles(({ colors, fonts }) => ({
  strong: { fontFamily: fonts.bold },
  // Arabic has no italics.
  emphasis: { fontFamily: fonts.medium },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { color: colors.text, backgroundColor: colors.backdrop },
  link: { color: colors.accent, fontFamily: fonts.medium, textDecorationLine: 'underline' },
}));
