import type { DeliveryAddress } from '@nahar/shared/accounts/types';
import type { ReactNode } from 'react';
import { IconDisc, Row, Stack, Text } from '../../../components';
import { useOrderFormat } from '../hooks/useOrderFormat';

interface AddressRowProps {
  address: DeliveryAddress;
  phone?: string | null;
  note?: string;
  trailing?: ReactNode;
}

export function AddressRow({ address, phone, note, trailing }: AddressRowProps) {
  const format = useOrderFormat();
  return (
    <Row gap="md">
      <IconDisc name="map-marker" />
      <Stack flex gap="none">
        <Text variant="subheading">{format.area(address)}</Text>
        {address.details ? (
          <Text variant="small" tone="secondary" userText>
            {address.details}
          </Text>
        ) : null}
        {phone ? (
          <Text variant="small" tone="muted">
            {format.phone(phone)}
          </Text>
        ) : null}
        {note ? (
          <Text variant="small" tone="accent" userText>
            {note}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}
