import { SIZES } from '@nahar/shared/tokens/metrics';
import { useWindowDimensions } from 'react-native';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
