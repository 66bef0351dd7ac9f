import { withTint } from '@nahar/shared/tokens/colors';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components';
import { createStyles, useTheme } from '../../../theme';
import { BlockKindContext, PARAGRAPH_LINE_HEIGHT } from './text';

const WARNING_PREFIX = /^(تحذير|warning)/i;

export function Heading({ kind, children }: { kind: 'heading' | 'subheading'; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.heading}>
      {kind === 'heading' && <View style={styles.headingRule} />}
      <Stack flex>
        <BlockKindContext value={kind}>{children}</BlockKindContext>
      </Stack>
    </Row>
  );
}

/** A block quote: a safety warning when `text` begins with that word, and otherwise a tip. */
export function Callout({ text, children }: { text: string; children: ReactNode }) {
  const styles = useStyles();
  const isWarning = WARNING_PREFIX.test(text);
  const color = useTheme().colors[isWarning ? 'warning' : 'info'];
  return (
    <Row
      role="note"
      align="start"
      gap="md"
      padding="md"
      style={[styles.callout, { backgroundColor: withTint(color) }]}
    >
      <Icon name={isWarning ? 'alert' : 'lightbulb-on-outline'} size={24} color={color} />
      <Stack flex gap="sm">
        <BlockKindContext value="callout">{children}</BlockKindContext>
      </Stack>
    </Row>
  );
}

/** `ordinal` is null in a bulleted list. */
export function ListItem({ ordinal, children }: { ordinal: number | null; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row role="listitem" align="start">
      <Text weight="bold" tone="accent" align="center" style={styles.listMarker}>
        {ordinal === null ? '•' : `${ordinal}.`}
      </Text>
      <Stack flex gap="xs">
        {children}
      </Stack>
    </Row>
  );
}

export function CodeBlock({ code }: { code: string }) {
  const styles = useStyles();
  return (
    <View style={styles.code}>
      <Text variant="small" userText>
        {code.trimEnd()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  headingRule: {
    width: spacing.xs,
    marginVertical: spacing.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.brand,
  },
  callout: { borderRadius: radius.md },
  listMarker: { minWidth: spacing.xl, lineHeight: PARAGRAPH_LINE_HEIGHT },
  code: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.backdrop },
}));
