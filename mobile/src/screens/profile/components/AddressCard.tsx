import type { Address } from '@nahar/shared/accounts/types';
import { useState } from 'react';
import { useDeleteAddressMutation } from '../../../api/accountApi';
import { Card, ConfirmDialog, Icon, IconButton, Row, Text } from '../../../components';
import { useCommonText, useFormat } from '../../../i18n';
import { useProfileText } from '../../../i18n/profile';

export function AddressCard({ address, onEdit }: { address: Address; onEdit: () => void }) {
  const t = useProfileText();
  const common = useCommonText();
  const format = useFormat();
  const [deleteAddress, { isLoading, error }] = useDeleteAddressMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    const result = await deleteAddress(address.id);
    if (!result.error) setIsConfirming(false);
  }

  return (
    <Card gap="none">
      <Row>
        <Icon name="map-marker" tone="accent" />
        <Text flex variant="subheading">
          {format.governorate(address.governorate)} · {address.city}
        </Text>
        <Row gap="none">
          <IconButton variant="plain" icon="pencil-outline" label={t('addresses.edit')} onPress={onEdit} />
          <IconButton
            requiresNetwork
            variant="plain"
            tone="error"
            icon="trash-can-outline"
            label={t('addresses.delete')}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      </Row>
      <Text userText variant="small" tone="secondary">
        {address.details}
      </Text>
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('addresses.deleteTitle')}
        confirmLabel={common('delete')}
        loading={isLoading}
        error={error}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      >
        <Text userText tone="secondary">
          {address.details}
        </Text>
      </ConfirmDialog>
    </Card>
  );
}
