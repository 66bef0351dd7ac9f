import { addressSchema } from '@nahar/shared/accounts/schemas';
import { Formik } from 'formik';
import {
  useCreateAddressMutation,
  useListAddressesQuery,
  useUpdateAddressMutation,
} from '../../api/accountApi';
import { AsyncContent, EmptyState, Screen, showToast } from '../../components';
import { useSubmitErrorHandler } from '../../components/forms';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useCommonText } from '../../i18n';
import { useProfileText } from '../../i18n/profile';
import type { ScreenProps } from '../../navigation/types';
import { AddressFields } from './components/AddressFields';
import { FormScreen } from './components/FormScreen';

/** Without `addressId`, adds an address. */
export function EditAddressScreen({ navigation, route }: ScreenProps<'EditAddress'>) {
  const t = useProfileText();
  const common = useCommonText();
  const user = useCurrentUser();
  const handleSubmitError = useSubmitErrorHandler();
  const [createAddress] = useCreateAddressMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const query = useListAddressesQuery();
  const addressId = route.params?.addressId;
  const address = query.data?.items.find(({ id }) => id === addressId);
  const title = t(addressId ? 'addresses.edit' : 'addresses.add');

  if (addressId && !address) {
    return (
      <Screen title={title}>
        <AsyncContent query={query}>
          {() => (
            <EmptyState
              icon="map-marker-outline"
              title={t('addresses.missing')}
              action={{ label: t('addresses.title'), onPress: () => navigation.popTo('Addresses') }}
            />
          )}
        </AsyncContent>
      </Screen>
    );
  }

  return (
    <Formik
      initialValues={{
        governorate: address?.governorate ?? user?.governorate ?? '',
        city: address?.city ?? '',
        details: address?.details ?? '',
      }}
      validationSchema={addressSchema}
      onSubmit={async (values, helpers) => {
        const input = addressSchema.cast(values);
        const { error } = await (addressId
          ? updateAddress({ ...input, id: addressId })
          : createAddress(input));
        if (error) return handleSubmitError(error, helpers);
        showToast({ tone: 'success', message: common('saved') });
        navigation.goBack();
      }}
    >
      <FormScreen title={title}>
        <AddressFields />
      </FormScreen>
    </Formik>
  );
}
