import type { StaffMember } from '@nahar/shared/stores/types';
import { useListStaffQuery, useWithdrawTransferMutation } from '../../../api/storesApi';
import {
  AsyncContent,
  Banner,
  Button,
  Card,
  EmptyState,
  ListRow,
  Screen,
  useErrorToast,
} from '../../../components';
import { useStoreSettingsText } from '../../../i18n/storeSettings';
import { openDashboardTab } from '../navigation';
import { getMemberName } from '../staff/getMemberName';
import { useDashboardStore } from '../useDashboardStore';
import { TransferOfferForm } from './components/TransferOfferForm';

function PendingOfferCard({ member }: { member: StaffMember }) {
  const t = useStoreSettingsText();
  const showErrorToast = useErrorToast();
  const [withdrawTransfer, { isLoading }] = useWithdrawTransferMutation();
  return (
    <Card highlighted padding="lg">
      <ListRow
        icon="account-clock-outline"
        tone="warning"
        title={getMemberName(member)}
        subtitle={t('transfer.waiting')}
      />
      <Button
        requiresNetwork
        variant="secondary"
        label={t('transfer.withdraw')}
        loading={isLoading}
        onPress={() => withdrawTransfer(member.storeId).unwrap().catch(showErrorToast)}
      />
    </Card>
  );
}

function TransferContent({ staff }: { staff: StaffMember[] }) {
  const t = useStoreSettingsText();
  const members = staff.filter(({ userId }) => userId !== null);
  const offeredMember = members.find(({ transferOffered }) => transferOffered);
  if (offeredMember) return <PendingOfferCard member={offeredMember} />;
  if (members.length > 0) return <TransferOfferForm members={members} />;
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('transfer.empty.title')}
      message={t('transfer.empty.message')}
      action={{ label: t('transfer.empty.action'), onPress: () => openDashboardTab('StoreStaff') }}
    />
  );
}

export function StoreTransferScreen() {
  const t = useStoreSettingsText();
  const { store } = useDashboardStore();
  const query = useListStaffQuery(store.id);
  return (
    <Screen title={t('transfer.title')} subtitle={store.name}>
      <Banner message={t('transfer.explanation')} />
      <AsyncContent query={query}>{({ items }) => <TransferContent staff={items} />}</AsyncContent>
    </Screen>
  );
}
