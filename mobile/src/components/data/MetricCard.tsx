import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '../../theme';
import { Card } from '../cards/Card';
import type { IconName } from '../icons/glyphs';
import { IconDisc } from '../icons/Icon';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';

interface MetricCardProps {
  label: string;
  value: ReactNode;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function MetricCard({ label, value, hint, icon, tone, onPress, style }: MetricCardProps) {
  return (
    <Card gap="xs" label={onPress ? undefined : label} onPress={onPress} style={[styles.card, style]}>
      <Row>
        <Stack flex gap="none">
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          <TextSlot variant="headline">{value}</TextSlot>
        </Stack>
        <IconDisc name={icon} tone={tone} />
      </Row>
      <TextSlot variant="caption" tone="muted">
        {hint}
      </TextSlot>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
