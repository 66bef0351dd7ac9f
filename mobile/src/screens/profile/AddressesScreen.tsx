import { useListAddressesQuery } from '../../api/accountApi';
import { AsyncContent, Button, EmptyState, Screen } from '../../components';
import { useProfileText } from '../../i18n/profile';
import type { ScreenProps } from '../../navigation/types';
import { AddressCard } from './components/AddressCard';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const t = useProfileText();
  const query = useListAddressesQuery();

  return (
    <Screen
      title={t('addresses.title')}
      footer={
        <Button
          requiresNetwork
          icon="plus"
          label={t('addresses.add')}
          onPress={() => navigation.navigate('EditAddress')}
        />
      }
    >
      <AsyncContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="map-marker-plus-outline"
              title={t('addresses.emptyTitle')}
              message={t('addresses.emptyMessage')}
            />
          ) : (
            items.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={() => navigation.navigate('EditAddress', { addressId: address.id })}
              />
            ))
          )
        }
      </AsyncContent>
    </Screen>
  );
}
