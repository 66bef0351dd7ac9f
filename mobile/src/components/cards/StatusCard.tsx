import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { Card } from './Card';

const STATUS_LABEL_LENGTH = 104;

interface StatusCardProps {
  color: string;
  statusLabel: string;
  label?: string;
  children: ReactNode;
}

/** A card with a coloured strip on its start edge that spells out the status. */
export function StatusCard({ color, statusLabel, label, children }: StatusCardProps) {
  const styles = useStyles();
  return (
    <Card padding="none" gap="none" label={label} style={styles.card}>
      <View style={[styles.strip, { backgroundColor: color }]}>
        <View style={styles.rotated}>
          <Text
            variant="small"
            weight="bold"
            tone="onBrand"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {statusLabel}
          </Text>
        </View>
      </View>
      <Stack flex gap="sm" padding="md">
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ sizes }) => ({
  card: { flexDirection: 'row', minHeight: STATUS_LABEL_LENGTH },
  strip: { width: sizes.statusStrip, alignItems: 'center', justifyContent: 'center' },
  rotated: { width: STATUS_LABEL_LENGTH, transform: [{ rotate: '-90deg' }] },
}));
