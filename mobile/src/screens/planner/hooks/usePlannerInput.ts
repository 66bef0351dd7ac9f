import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { plannerInputChanged, selectPlannerInput, type PlannerInput } from '../../../store/plannerSlice';

export function usePlannerInput() {
  const dispatch = useAppDispatch();
  const input = useAppSelector(selectPlannerInput);

  function updateInput(changes: Partial<PlannerInput>): void {
    dispatch(plannerInputChanged(changes));
  }

  return [input, updateInput] as const;
}
