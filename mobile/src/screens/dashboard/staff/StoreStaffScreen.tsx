import { useState } from 'react';
import { useListStaffQuery } from '../../../api/storesApi';
import { AsyncContent, Button, EmptyState, Row, Text } from '../../../components';
import { useStaffText } from '../../../i18n/staff';
import { useIsWide } from '../../../theme';
import { DashboardTabScreen } from '../components/DashboardTabScreen';
import { useDashboardStore } from '../useDashboardStore';
import { StaffFormDialog } from './components/StaffFormDialog';
import { StaffList } from './components/StaffList';

export function StoreStaffScreen() {
  const t = useStaffText();
  const isWide = useIsWide();
  const { storeId } = useDashboardStore();
  const query = useListStaffQuery(storeId);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <DashboardTabScreen title={t('title')} width="full" onRefresh={query.refetch}>
      <Row gap="md">
        {isWide && (
          <Text flex tone="secondary">
            {t('explanation')}
          </Text>
        )}
        <Button
          requiresNetwork
          flex={!isWide}
          icon="account-plus-outline"
          label={t('invite.title')}
          onPress={() => setIsInviting(true)}
        />
      </Row>
      <AsyncContent query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <StaffList staff={items} />
          ) : (
            <EmptyState icon="account-group-outline" title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </AsyncContent>
      {isInviting && <StaffFormDialog onClose={() => setIsInviting(false)} />}
    </DashboardTabScreen>
  );
}
