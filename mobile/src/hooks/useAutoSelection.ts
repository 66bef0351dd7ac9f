import {
  useIsFocused,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useIsWide } from '../theme';

export interface AutoSelectionOptions {
  /** The route parameter that holds `selectedId`. */
  paramName: string;
  selectedId: string | undefined;
  defaultId: string | undefined;
  /** Identifies the list's search and filters. A change clears the selection. */
  filterKey?: string;
}

/**
 * Opens `defaultId` in a split view that has no selection, until the user closes the pane. The id is written
 * to the route, so a list update never replaces the item that the user is about to act on.
 */
export function useAutoSelection({ paramName, selectedId, defaultId, filterKey }: AutoSelectionOptions) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [isDismissed, setIsDismissed] = useState(false);
  const needsSelection = isWide && isFocused && !isDismissed && !selectedId;

  useEffect(() => {
    if (needsSelection && defaultId) navigation.setParams({ [paramName]: defaultId });
  }, [needsSelection, defaultId, paramName, navigation]);

  const previousFilterKey = useRef(filterKey);
  useEffect(() => {
    if (filterKey !== previousFilterKey.current) navigation.setParams({ [paramName]: undefined });
    previousFilterKey.current = filterKey;
  }, [filterKey, paramName, navigation]);

  function closePane() {
    setIsDismissed(true);
    navigation.setParams({ [paramName]: undefined });
  }

  return { closePane };
}
