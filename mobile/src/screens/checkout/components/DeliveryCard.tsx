import type { Address } from '@nahar/shared/accounts/types';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { Button, Card, Divider, RadioGroup, SectionTitle } from '../../../components';
import { FormTextField } from '../../../components/forms';
import { useCommonText } from '../../../i18n';
import { useCheckoutText } from '../../../i18n/checkout';
import type { CheckoutValues } from '../../../store/checkoutSlice';
import { AddressRow } from '../../orders/components/AddressRow';
import { useOrderFormat } from '../../orders/hooks/useOrderFormat';
import { AddressFields } from '../../profile/components/AddressFields';
import { checkoutFormSchema, findSavedAddress } from '../checkoutForm';
import { NoteField } from './NoteField';

const NEW_ADDRESS_ID = 'new';

/** Shows a saved address as a summary, and opens the form to change it or to enter a first one. */
export function DeliveryCard({ addresses }: { addresses: Address[] }) {
  const t = useCheckoutText();
  const common = useCommonText();
  const format = useOrderFormat();
  const { values, setValues } = useFormikContext<CheckoutValues>();
  const [addressId, setAddressId] = useState(() => findSavedAddress(addresses, values)?.id ?? NEW_ADDRESS_ID);
  const isNewAddress = addressId === NEW_ADDRESS_ID;
  const [isEditing, setIsEditing] = useState(() => isNewAddress || !checkoutFormSchema.isValidSync(values));

  const options = [
    ...addresses.map((address) => ({
      value: address.id,
      label: format.area(address),
      description: address.details,
    })),
    { value: NEW_ADDRESS_ID, label: t('newAddress') },
  ];

  function selectAddress(id: string) {
    if (id === addressId) return;
    const {
      governorate = values.governorate,
      city = '',
      details = '',
    } = addresses.find((address) => address.id === id) ?? {};
    setAddressId(id);
    void setValues({ ...values, governorate, city, details });
  }

  return (
    <Card gap="sm">
      {isEditing ? (
        <>
          <SectionTitle title={t('address')} hint={isNewAddress ? t('newAddressHint') : undefined} />
          {addresses.length > 0 && (
            <RadioGroup
              hideLabel
              label={t('address')}
              options={options}
              value={addressId}
              onChange={selectAddress}
            />
          )}
          {isNewAddress && <AddressFields />}
          <FormTextField name="phone" kind="phone" label={t('phone')} />
        </>
      ) : (
        <>
          <AddressRow
            address={values}
            phone={checkoutFormSchema.cast(values).phone}
            trailing={
              <Button
                variant="text"
                label={common('change')}
                accessibilityLabel={t('changeAddress')}
                onPress={() => setIsEditing(true)}
              />
            }
          />
          <Divider />
        </>
      )}
      <NoteField />
    </Card>
  );
}
