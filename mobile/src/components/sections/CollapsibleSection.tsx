import { useState, type ReactNode } from 'react';
import { createStyles } from '../../theme';
import { Pressable } from '../buttons/Pressable';
import { Card } from '../cards/Card';
import { Icon } from '../icons/Icon';
import { Divider } from '../layout/Divider';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

interface CollapsibleSectionProps {
  title: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function CollapsibleSection({ title, initiallyOpen = true, children }: CollapsibleSectionProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(initiallyOpen);
  return (
    <Card padding="none" gap="none">
      <Pressable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
        <Text variant="subheading" flex>
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={24} tone="accent" />
      </Pressable>
      {isOpen && (
        <Stack style={styles.content}>
          <Divider />
          {children}
        </Stack>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
  },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
