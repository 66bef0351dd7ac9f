import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useIsWide } from '../../../theme';

/** Keeps a list's selection in the route parameter `paramName`. A phone pushes it, so that Back closes it. */
export function useDetailSelection(paramName: 'storeId' | 'orderId') {
  const isWide = useIsWide();
  const route = useRoute();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();

  function openDetail({ id }: { id: string }) {
    const params = { [paramName]: id };
    if (isWide) navigation.setParams(params);
    else navigation.dispatch(StackActions.push(route.name, params));
  }

  function closeDetail() {
    if (isWide) navigation.setParams({ [paramName]: undefined });
    else navigation.goBack();
  }

  return { openDetail, closeDetail };
}
