import { getDesignSunHours } from '@nahar/shared/planner/sun-hours';
import { useMemo } from 'react';
import { Banner, Grid, Screen, SegmentedControl, Stack, Text } from '../../components';
import { useFormat } from '../../i18n';
import { usePlannerText } from '../../i18n/planner';
import { useAppSelector } from '../../store/hooks';
import type { PlannerInput } from '../../store/plannerSlice';
import { selectGovernorate } from '../../store/preferencesSlice';
import { AmpereFields } from './components/AmpereFields';
import { ApplianceList } from './components/ApplianceList';
import { GovernorateButton, GovernorateCard } from './components/GovernoratePicker';
import { KitFooter } from './components/KitFooter';
import { KitSection } from './components/KitSection';
import { SizeCard } from './components/SizeCard';
import { WinterBanner } from './components/WinterBanner';
import { calculateDemand, createPlan } from './createPlan';
import { useKits } from './hooks/useKits';
import { usePlannerInput } from './hooks/usePlannerInput';

const MIN_COLUMN_WIDTH = 360;

export function PlannerScreen() {
  const t = usePlannerText();
  const format = useFormat();
  const governorate = useAppSelector(selectGovernorate);
  const [input, updateInput] = usePlannerInput();
  const demand = useMemo(() => calculateDemand(input), [input]);
  const plan = useMemo(
    () => demand && governorate && createPlan(demand, governorate, input),
    [demand, governorate, input],
  );
  const kitsQuery = useKits(plan, input.lithiumOnly);
  const primaryKit = kitsQuery.currentData?.singleStore ?? kitsQuery.currentData?.multiStore;

  if (!governorate) {
    return (
      <Screen title={t('title')}>
        <GovernorateCard />
      </Screen>
    );
  }

  const hours = format.number(getDesignSunHours(governorate, input.basis), 1);
  return (
    <Screen
      title={t('title')}
      subtitle={t('subtitle', { governorate: format.governorate(governorate), hours })}
      actions={<GovernorateButton />}
      footer={primaryKit && <KitFooter kit={primaryKit} />}
      width="wide"
    >
      <Grid minItemWidth={MIN_COLUMN_WIDTH} maxColumns={2} gap="lg">
        <Stack>
          <SegmentedControl<PlannerInput['mode']>
            label={t('mode.label')}
            hideLabel
            options={[
              { value: 'amperes', label: t('mode.amperes'), icon: 'flash-outline' },
              { value: 'appliances', label: t('mode.appliances'), icon: 'fridge-outline' },
            ]}
            value={input.mode}
            onChange={(mode) => updateInput({ mode })}
          />
          {input.mode === 'amperes' ? <AmpereFields /> : <ApplianceList />}
          {plan ? (
            <>
              <SizeCard plan={plan} />
              <WinterBanner plan={plan} />
            </>
          ) : (
            <Banner message={t(demand ? `noLoad.${input.mode}` : 'incomplete')} />
          )}
        </Stack>
        {plan && <KitSection query={kitsQuery} governorate={governorate} />}
      </Grid>
      <Text variant="caption" tone="muted" align="center">
        {t('credit')}
      </Text>
    </Screen>
  );
}
