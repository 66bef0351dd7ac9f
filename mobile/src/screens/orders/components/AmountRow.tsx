import { Price, Row, Text } from '../../../components';

export interface AmountProps {
  label: string;
  amountIqd: number;
  isTotal?: boolean;
}

export function AmountRow({ label, amountIqd, isTotal }: AmountProps) {
  return (
    <Row justify="between">
      <Text variant={isTotal ? 'subheading' : 'small'} tone={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Price amountIqd={amountIqd} size={isTotal ? 'body' : 'small'} />
    </Row>
  );
}
