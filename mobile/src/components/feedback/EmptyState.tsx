import type { ReactNode } from 'react';
import { createStyles, type Tone } from '../../theme';
import { Button } from '../buttons/Button';
import type { IconName } from '../icons/glyphs';
import { IconDisc } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import type { Action } from '../types';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" gap="lg" style={styles.container}>
      <IconDisc name={icon} size={80} tone={tone} />
      <Stack gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="small" tone="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.section },
  text: { width: '100%', maxWidth: sizes.dialog },
}));
