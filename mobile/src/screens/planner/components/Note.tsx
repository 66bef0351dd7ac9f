import { Icon, Row, Text } from '../../../components';

export function Note({ text }: { text: string }) {
  return (
    <Row gap="xs" align="start">
      <Icon name="information-outline" size={16} tone="muted" />
      <Text flex variant="caption" tone="muted">
        {text}
      </Text>
    </Row>
  );
}
