import { FIRST_STEPS } from '@nahar/shared/stores/types';
import { isolateText } from '@nahar/shared/text/bidi';
import { useGetOwnedStoreQuery } from '../../../api/storesApi';
import { Banner } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { createStyles } from '../../../theme';
import { countCompletedSteps, useFirstSteps } from '../firstSteps/useFirstSteps';
import { useDashboardNavigation } from '../navigation';
import { useDashboardStore } from '../useDashboardStore';

const STATUS_BANNERS = {
  pending: { tone: 'warning', icon: 'timer-sand', ownerRoute: 'FirstSteps' },
  rejected: { tone: 'error', icon: 'alert-circle-outline', ownerRoute: 'StoreApplication' },
  suspended: { tone: 'error', icon: 'pause-circle-outline', ownerRoute: 'StoreSupport' },
} as const;

/** Shown to the owner until every step is complete or the first order arrives. */
function FirstStepsBanner({ storeId }: { storeId: string }) {
  const t = useDashboardText();
  const styles = useStyles();
  const navigation = useDashboardNavigation();
  const { data: progress } = useFirstSteps(storeId);
  if (!progress || progress.hasOrders) return null;
  const completedCount = countCompletedSteps(progress);
  if (completedCount === FIRST_STEPS.length) return null;

  return (
    <Banner
      tone="accent"
      icon="clipboard-check-outline"
      message={t('firstSteps.progress', { completedCount, stepCount: FIRST_STEPS.length })}
      action={{ label: t('firstSteps.continue'), onPress: () => navigation.navigate('FirstSteps') }}
      style={styles.banner}
    />
  );
}

export function StoreStatusBanner() {
  const t = useDashboardText();
  const styles = useStyles();
  const navigation = useDashboardNavigation();
  const { storeId, store, isOwner } = useDashboardStore();
  const { status } = store;
  const { currentData } = useGetOwnedStoreQuery(storeId, { skip: !isOwner || status === 'approved' });
  if (status === 'closed') return null;
  if (status === 'approved') return isOwner && <FirstStepsBanner storeId={storeId} />;

  const { tone, icon, ownerRoute } = STATUS_BANNERS[status];
  const reason = currentData?.statusReason;
  const message = t(`banners.${status}.message`);
  const ownerAction = {
    label: t(`banners.${status}.action`),
    onPress: () => navigation.navigate(ownerRoute),
  };
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`banners.${status}.title`)}
      message={reason ? t('banners.withReason', { message, reason: isolateText(reason) }) : message}
      action={isOwner ? ownerAction : undefined}
      style={styles.banner}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginTop: spacing.md, marginHorizontal: spacing.lg },
}));
