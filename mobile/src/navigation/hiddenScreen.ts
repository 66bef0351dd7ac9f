import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ViewStyle } from 'react-native';

// On phones, react-native-screens detaches the screens that are not focused.
export const HIDDEN_SCREEN_STYLE: ViewStyle | undefined = undefined;
export const STACK_PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

export function clearTextSelection(): void {}
