import type { StoreMembership } from '@nahar/shared/stores/types';
import { Badge, ListRow, StoreAvatar } from '../../../components';
import { useProfileText } from '../../../i18n/profile';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { findOwnedStore } from '../findOwnedStore';
import { ProfileSection } from './ProfileSection';
import { StoreOfferCard } from './StoreOfferCard';

const STATUS_TONES = { pending: 'warning', rejected: 'error', suspended: 'error', closed: 'muted' } as const;

function MembershipRow({ membership: { store, role } }: { membership: StoreMembership }) {
  const t = useProfileText();
  const navigation = useAppNavigation();
  const { status } = store;

  function openStore() {
    if (status === 'rejected' && role === 'owner') navigation.navigate('StoreApplication');
    else navigation.navigate('Dashboard', { storeId: store.id });
  }

  return (
    <ListRow
      leading={<StoreAvatar store={store} />}
      title={store.name}
      subtitle={
        status === 'approved' ? (
          t(role === 'owner' ? 'stores.roles.owner' : 'stores.roles.staff')
        ) : (
          <Badge tone={STATUS_TONES[status]} label={t(`stores.statuses.${status}`)} />
        )
      }
      onPress={openStore}
    />
  );
}

export function StoresSection({ memberships }: { memberships: StoreMembership[] }) {
  const t = useProfileText();
  const navigation = useAppNavigation();
  const offers = memberships.filter(({ role, transferOffered }) => role === 'invited' || transferOffered);
  const acceptedMemberships = memberships.filter(({ role }) => role !== 'invited');

  return (
    <>
      {offers.map((membership) => (
        <StoreOfferCard key={membership.store.id} membership={membership} />
      ))}
      <ProfileSection title={t('sections.stores')}>
        {acceptedMemberships.map((membership) => (
          <MembershipRow key={membership.store.id} membership={membership} />
        ))}
        {!findOwnedStore(memberships) && (
          <ListRow
            icon="store-plus-outline"
            title={t('stores.open')}
            subtitle={t('stores.openHint')}
            onPress={() => navigation.navigate('StoreApplication')}
          />
        )}
      </ProfileSection>
    </>
  );
}
