import { Stack, Text } from '../../../components';

export function StepHeading({ title, description }: { title: string; description: string }) {
  return (
    <Stack gap="xs">
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="small" tone="secondary">
        {description}
      </Text>
    </Stack>
  );
}
