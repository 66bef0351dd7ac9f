import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RootStackParams } from '../../navigation/types';
import type { AdminStackParams } from './routes';

type ReachableParams = AdminStackParams & RootStackParams;

export type AdminScreenProps<Name extends keyof AdminStackParams> = NativeStackScreenProps<
  ReachableParams,
  Name
>;

export function useAdminNavigation() {
  return useNavigation<NativeStackNavigationProp<ReachableParams>>();
}
