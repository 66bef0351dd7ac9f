import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, IconDisc, Row, Stack, Text, type IconName } from '../../../../components';
import { createStyles } from '../../../../theme';

interface ActionCardProps {
  icon: IconName;
  actionLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** A highlighted card that is one touch target. `actionLabel` is drawn as its primary button. */
export function ActionCard({ icon, actionLabel, onPress, children }: ActionCardProps) {
  const styles = useStyles();
  return (
    <Card highlighted onPress={onPress}>
      <Row gap="md">
        <IconDisc name={icon} size={48} />
        <Stack flex gap="none">
          {children}
        </Stack>
        <View style={styles.action}>
          <Text variant="small" weight="bold" tone="onBrand">
            {actionLabel}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
