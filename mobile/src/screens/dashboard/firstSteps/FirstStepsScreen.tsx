import { Screen } from '../../../components';
import { useDashboardText } from '../../../i18n/dashboard';
import { useDashboardStore } from '../useDashboardStore';
import { FirstStepsCard } from './FirstStepsCard';

export function FirstStepsScreen() {
  const t = useDashboardText();
  const { store } = useDashboardStore();
  return (
    <Screen title={t('firstSteps.title')} subtitle={store.name}>
      <FirstStepsCard storeId={store.id} />
    </Screen>
  );
}
