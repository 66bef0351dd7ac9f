import type { ParamListBase, PathConfig } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { TabName } from './tabs';

interface RouteOptions {
  path: string;
  /** The tab that the sidebar highlights, and that Back opens when there is no earlier screen. */
  tab: TabName;
  /** Guests are asked to sign in before the screen renders. */
  signedIn?: boolean;
  /** Hides the marketplace sidebar on wide screens. */
  fullWindow?: boolean;
  /** Converts URL parameters, which otherwise arrive as strings. */
  parse?: Record<string, (value: string) => unknown>;
  /** The paths of a nested navigator. */
  screens?: Record<string, string | PathConfig<ParamListBase>>;
  initialRouteName?: string;
}

export interface RouteDefinition extends RouteOptions {
  name: string;
  loadArea: () => Promise<void>;
  /** Returns undefined until `loadArea` has resolved for any route of the area. */
  getScreen: () => ComponentType<object> | undefined;
}

type AreaScreens<Name extends string> = Record<`${Name}Screen`, (props: never) => unknown>;

/**
 * Declares the routes of an area. Route `X` renders the export `XScreen` of the area's lazy module.
 *
 * An area is one module because Expo moves whatever two lazy modules share into a chunk that every first
 * visit downloads.
 */
export function defineRoutes<Params extends ParamListBase>(
  loadScreens: () => Promise<AreaScreens<keyof Params & string>>,
  routes: Record<keyof Params, RouteOptions>,
): RouteDefinition[] {
  let screens: AreaScreens<keyof Params & string> | undefined;

  async function loadArea() {
    screens = await loadScreens();
  }

  return Object.entries(routes).map(([name, options]: [keyof Params & string, RouteOptions]) => ({
    ...options,
    name,
    loadArea,
    getScreen: () => screens?.[`${name}Screen`] as ComponentType<object> | undefined,
  }));
}
