import { FIRST_STEPS } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useGetOwnedStoreQuery } from '../../../api/storesApi';
import { useDashboardText } from '../../../i18n/dashboard';
import { countCompletedSteps, useFirstSteps } from '../firstSteps/useFirstSteps';
import { useDashboardNavigation } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';
import { HeaderNotice } from './HeaderNotice';

const STATUS_BANNERS = {
  pending: { tone: 'warning', icon: 'timer-sand', ownerRoute: 'FirstSteps' },
  rejected: { tone: 'error', icon: 'alert-circle-outline', ownerRoute: 'StoreApplication' },
  suspended: { tone: 'error', icon: 'pause-circle-outline', ownerRoute: 'StoreSupport' },
} as const;

/** Shown to the owner until every step is complete or the first order arrives. */
function FirstStepsBanner({ storeId }: { storeId: string }) {
  const t = useDashboardText();
  const navigation = useDashboardNavigation();
  const { data: progress } = useFirstSteps(storeId);
  if (!progress || progress.hasOrders) return null;
  const completedCount = countCompletedSteps(progress);
  if (completedCount === FIRST_STEPS.length) return null;

  return (
    <HeaderNotice
      tone="accent"
      icon="clipboard-check-outline"
      title={t('firstSteps.progress', { completedCount, stepCount: FIRST_STEPS.length })}
      action={{ label: t('firstSteps.continue'), onPress: () => navigation.navigate('FirstSteps') }}
    />
  );
}

export function StoreStatusBanner() {
  const t = useDashboardText();
  const navigation = useDashboardNavigation();
  const { storeId, store, isOwner } = useDashboardStore();
  const { status } = store;
  const { currentData } = useGetOwnedStoreQuery(storeId, { skip: !isOwner || status === 'approved' });
  if (status === 'closed') return null;
  if (status === 'approved') return isOwner && <FirstStepsBanner storeId={storeId} />;

  const { tone, icon, ownerRoute } = STATUS_BANNERS[status];
  const reason = currentData?.statusReason;
  const ownerAction = {
    label: t(`banners.${status}.action`),
    onPress: () => navigation.navigate(ownerRoute),
  };
  return (
    <HeaderNotice
      tone={tone}
      icon={icon}
      title={t(`banners.${status}.title`)}
      message={t(`banners.${status}.message`)}
      detail={reason ? t('banners.reason', { reason: isolateText(reason) }) : undefined}
      action={isOwner ? ownerAction : undefined}
    />
  );
}
