import { FIRST_STEPS, type FirstStep, type FirstStepsProgress } from '@nahar/shared/stores/types';
import { useLinkTo } from '@react-navigation/native';
import {
  AsyncContent,
  Badge,
  Card,
  ListRow,
  ProgressBar,
  Skeleton,
  Text,
  type IconName,
} from '../../../components';
import { useCommonText } from '../../../i18n';
import { useDashboardText } from '../../../i18n/dashboard';
import { countCompletedSteps, useFirstSteps } from './useFirstSteps';

const STEP_LINKS: Record<FirstStep, { icon: IconName; path: string }> = {
  product: { icon: 'package-variant-closed', path: 'products' },
  logo: { icon: 'image-outline', path: 'settings/profile' },
  deliveryDays: { icon: 'truck-fast-outline', path: 'settings/delivery' },
  policy: { icon: 'shield-check-outline', path: 'settings/policy' },
  staff: { icon: 'account-plus-outline', path: 'staff' },
};

function StepList({ storeId, progress }: { storeId: string; progress: FirstStepsProgress }) {
  const t = useDashboardText();
  const common = useCommonText();
  const linkTo = useLinkTo();
  const completedCount = countCompletedSteps(progress);
  const progressLabel = t('firstSteps.progress', { completedCount, stepCount: FIRST_STEPS.length });

  return (
    <Card padding="lg">
      <Text variant="subheading">{progressLabel}</Text>
      <ProgressBar value={completedCount / FIRST_STEPS.length} label={progressLabel} />
      {FIRST_STEPS.map((step) => {
        const { icon, path } = STEP_LINKS[step];
        const isComplete = progress.completed[step];
        return (
          <ListRow
            key={step}
            icon={isComplete ? 'check' : icon}
            tone={isComplete ? 'success' : 'accent'}
            title={t(`firstSteps.${step}.title`)}
            subtitle={isComplete ? undefined : t(`firstSteps.${step}.hint`)}
            trailing={isComplete ? <Badge tone="success" label={common('done')} /> : undefined}
            onPress={() => linkTo(`/dashboard/${storeId}/${path}`)}
          />
        );
      })}
    </Card>
  );
}

export function FirstStepsCard({ storeId }: { storeId: string }) {
  const query = useFirstSteps(storeId);
  return (
    <AsyncContent query={query} skeleton={<Skeleton height={380} />}>
      {(progress) => <StepList storeId={storeId} progress={progress} />}
    </AsyncContent>
  );
}
