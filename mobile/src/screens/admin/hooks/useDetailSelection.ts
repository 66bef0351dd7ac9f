import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useAutoSelection, type AutoSelectionOptions } from '../../../hooks/useAutoSelection';
import { useIsWide } from '../../../theme';

/** Keeps a list's selection in a route parameter. A phone pushes it, so that Back closes it. */
export function useDetailSelection(options: AutoSelectionOptions) {
  const isWide = useIsWide();
  const route = useRoute();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { closePane } = useAutoSelection(options);

  function openDetail({ id }: { id: string }) {
    const params = { [options.paramName]: id };
    if (isWide) navigation.setParams(params);
    else navigation.dispatch(StackActions.push(route.name, params));
  }

  function closeDetail() {
    if (isWide) closePane();
    else navigation.goBack();
  }

  return { openDetail, closeDetail };
}
