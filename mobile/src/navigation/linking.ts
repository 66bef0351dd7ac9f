import { getStateFromPath, type LinkingOptions, type ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { resolveServerUrl } from '../config/serverUrl';
import type { RouteDefinition } from './defineRoutes';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function toPathConfig(routes: RouteDefinition[]) {
  return Object.fromEntries(
    routes.map(({ name, path, parse, screens, initialRouteName }) => [
      name,
      { path, parse, screens, initialRouteName },
    ]),
  );
}

export function createLinking(): LinkingOptions<ParamListBase> {
  const config = {
    // Android's back button leads from a deep link to the tabs. A browser has its own history.
    initialRouteName: Platform.OS === 'web' ? undefined : 'Tabs',
    screens: { Tabs: { screens: toPathConfig(TAB_ROUTES) }, ...toPathConfig(STACK_ROUTES), NotFound: '*' },
  };
  return {
    prefixes: [createURL('/'), resolveServerUrl('/')],
    // The default has a 150 ms timeout, which drops the link during a slow phone's cold start.
    getInitialURL: () => Linking.getInitialURL(),
    // The library derives nested paths from a static param list, and these come from the route definitions.
    config: config as LinkingOptions<ParamListBase>['config'],
    getStateFromPath(path, options) {
      // The root path leaves the choice between Home and Sign in to the navigator's initial route.
      if (/^\/?(\?|$)/.test(path)) return undefined;
      try {
        return getStateFromPath(path, options);
      } catch {
        // Malformed percent-encoding throws a URIError.
        return { routes: [{ name: 'NotFound' }] };
      }
    },
  };
}
