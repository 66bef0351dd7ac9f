import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../layout/Divider';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../text/Text';
import { TextSlot } from '../text/TextSlot';

export function SpecRows({ rows }: { rows: readonly { label: string; value: ReactNode }[] }) {
  return (
    <Stack gap="sm">
      {rows.map(({ label, value }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <Row gap="md">
            <Text variant="small" tone="muted" userText style={styles.label}>
              {label}
            </Text>
            <View style={styles.value}>
              <TextSlot variant="label" userText>
                {value}
              </TextSlot>
            </View>
          </Row>
        </Fragment>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { width: '30%' },
  value: { flex: 1 },
});
