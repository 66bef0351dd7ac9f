import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../theme';

/** Returns the height of the home indicator, or zero where a tab bar already clears it. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return isInsideTabs && !isWide ? 0 : bottom;
}
