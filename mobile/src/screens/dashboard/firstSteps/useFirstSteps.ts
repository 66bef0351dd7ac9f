import { FIRST_STEPS, type FirstStepsProgress } from '@nahar/shared/stores/types';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useGetFirstStepsQuery } from '../../../api/storesApi';

/** Steps are completed on other screens, so the progress is refetched whenever the screen gains focus. */
export function useFirstSteps(storeId: string) {
  const query = useGetFirstStepsQuery(storeId);
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return query;
}

export function countCompletedSteps({ completed }: FirstStepsProgress): number {
  return FIRST_STEPS.filter((step) => completed[step]).length;
}
