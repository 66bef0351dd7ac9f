import { Banner } from '../../../components';
import { useLanguage } from '../../../i18n';
import { usePlannerText } from '../../../i18n/planner';
import type { Plan } from '../createPlan';
import { formatMonthName, formatPercent } from '../format';
import { usePlannerInput } from '../hooks/usePlannerInput';

/** States what the weakest month gives, and switches between sizing for it and for the year. */
export function WinterBanner({ plan }: { plan: Plan }) {
  const t = usePlannerText();
  const language = useLanguage();
  const [{ basis }, updateInput] = usePlannerInput();
  const weakestMonth = plan.months.reduce((weakest, month) =>
    month.outputWh < weakest.outputWh ? month : weakest,
  );
  const month = formatMonthName(weakestMonth.monthIndex, language);

  if (basis === 'winter') {
    return (
      <Banner
        title={t('winter.sizedTitle', { month })}
        message={t('winter.sized')}
        action={{ label: t('winter.sizeForYear'), onPress: () => updateInput({ basis: 'year' }) }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={t('winter.shortTitle')}
      message={t('winter.short', { month, percent: formatPercent(weakestMonth.coveragePercent) })}
      action={{ label: t('winter.sizeForWinter'), onPress: () => updateInput({ basis: 'winter' }) }}
    />
  );
}
