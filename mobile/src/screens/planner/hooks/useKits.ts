import type { KitSearchResult } from '@nahar/shared/planner/kit';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useFindKitsQuery } from '../../../api/plannerApi';
import type { AsyncQuery } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { Plan } from '../createPlan';

/** Searches once `plan` stops changing. Until then there is no data, so a kit for an earlier plan never shows. */
export function useKits(plan: Plan | null, lithiumOnly: boolean): AsyncQuery<KitSearchResult> {
  const isSettled = useDebouncedValue(plan) === plan;
  return useFindKitsQuery(
    plan && isSettled
      ? {
          ...plan.size,
          governorate: plan.governorate,
          leadAcidWh: lithiumOnly ? undefined : plan.size.leadAcidWh,
        }
      : skipToken,
  );
}
