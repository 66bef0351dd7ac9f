import { Card, IconDisc, Row, Stack, Text } from '../../../components';
import { useStoreApplicationText } from '../../../i18n/storeApplication';
import type { Tone } from '../../../theme';

const STEPS = [
  { name: 'apply', icon: 'note-edit-outline' },
  { name: 'review', icon: 'timer-sand' },
  { name: 'sell', icon: 'storefront-outline' },
] as const;

function getStepTone(stepIndex: number, completedCount: number): Tone {
  if (stepIndex < completedCount) return 'success';
  return stepIndex === completedCount ? 'accent' : 'muted';
}

export function ApplicationSteps({ completedCount }: { completedCount: number }) {
  const t = useStoreApplicationText();
  return (
    <Card>
      <Row role="list" align="start">
        {STEPS.map(({ name, icon }, index) => {
          const tone = getStepTone(index, completedCount);
          return (
            <Stack key={name} role="listitem" flex gap="xs" align="center">
              <IconDisc name={index < completedCount ? 'check' : icon} tone={tone} />
              <Text variant="caption" weight="medium" align="center" tone={tone}>
                {t(`steps.${name}`)}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}
