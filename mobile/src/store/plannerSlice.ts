import type { Appliance } from '@nahar/shared/planner/appliances';
import { DEFAULT_ASSUMPTIONS, type Assumptions } from '@nahar/shared/planner/assumptions';
import type { AmpereUsage } from '@nahar/shared/planner/load';
import type { SizingBasis } from '@nahar/shared/planner/sun-hours';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PlannerInput {
  mode: 'amperes' | 'appliances';
  /** The fields' text as typed. */
  usage: Record<keyof AmpereUsage, string>;
  appliances: Appliance[];
  basis: SizingBasis;
  assumptions: Assumptions;
  lithiumOnly: boolean;
}

const initialState: PlannerInput = {
  mode: 'amperes',
  usage: { dayAmps: '10', dayHours: '8', nightAmps: '6', nightHours: '8' },
  appliances: [],
  basis: 'year',
  assumptions: DEFAULT_ASSUMPTIONS,
  lithiumOnly: false,
};

export const plannerSlice = createSlice({
  name: 'planner',
  initialState,
  reducers: {
    plannerInputChanged: (state, { payload }: PayloadAction<Partial<PlannerInput>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectPlannerInput: (state) => state },
});

export const { plannerInputChanged } = plannerSlice.actions;
export const { selectPlannerInput } = plannerSlice.selectors;
