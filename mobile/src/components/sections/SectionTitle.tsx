import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Action } from '../types';

export function SectionTitle({ title, hint, action }: { title: string; hint?: string; action?: Action }) {
  const styles = useStyles();
  return (
    <Row justify="between">
      <Text role="heading" aria-level={2} variant="subheading">
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted" align="end">
          {hint}
        </Text>
      ) : null}
      {action && (
        <Pressable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" tone="accent">
            {action.label}
          </Text>
          <Icon name={action.icon ?? 'chevron-right'} size={18} tone="accent" />
        </Pressable>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
}));
