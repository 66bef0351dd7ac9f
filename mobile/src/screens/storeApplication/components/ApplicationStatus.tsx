import type { Store } from '@nahar/shared/stores/types';
import { Banner, Button, Screen } from '../../../components';
import { useStoreApplicationText } from '../../../i18n/storeApplication';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FirstStepsCard } from '../../dashboard/firstSteps/FirstStepsCard';
import { ApplicationSteps } from './ApplicationSteps';
import { WithdrawButton } from './WithdrawButton';

const STATUS_TONES = { pending: 'info', approved: 'success', suspended: 'error' } as const;

export function ApplicationStatus({ store, status }: { store: Store; status: keyof typeof STATUS_TONES }) {
  const t = useStoreApplicationText();
  const navigation = useAppNavigation();
  const dashboardButton = (
    <Button
      icon="view-dashboard-outline"
      label={t('openDashboard')}
      onPress={() => navigation.popTo('Dashboard', { storeId: store.id })}
    />
  );
  return (
    <Screen title={t('title')} subtitle={store.name} footer={dashboardButton}>
      {status !== 'suspended' && <ApplicationSteps completedCount={status === 'pending' ? 1 : 2} />}
      <Banner
        tone={STATUS_TONES[status]}
        title={t(`statuses.${status}.title`)}
        message={t(`statuses.${status}.message`)}
      />
      {status !== 'suspended' && <FirstStepsCard storeId={store.id} />}
      {status === 'pending' && <WithdrawButton store={store} />}
    </Screen>
  );
}
