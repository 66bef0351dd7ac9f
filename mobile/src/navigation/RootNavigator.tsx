import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { hideActionToast } from '../components';
import { SidebarLayout } from '../components/navigation/SidebarLayout';
import { useBackgroundSync } from '../hooks/useBackgroundSync';
import { useCommonText } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { selectStartsOnSignIn } from '../store/sessionSlice';
import { useDirection, useNavigationTheme } from '../theme';
import { STACK_PRESENTATION } from './hiddenScreen';
import { createLinking } from './linking';
import { MarketSidebar } from './MarketSidebar';
import { navigationRef, openTab } from './navigationRef';
import { NotFoundScreen } from './NotFoundScreen';
import { findRoute, STACK_ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';
import { renderScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';

const RootStack = createNativeStackNavigator();

function findFocusedDefinition(state: NavigationState | undefined) {
  const route = state?.routes[state.index];
  return findRoute(route?.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Home') : route?.name);
}

/** Back from a screen that was opened by a link or a reload leads to that screen's tab. */
function handleUnhandledAction(action: NavigationAction) {
  if (action.type !== 'GO_BACK') return;
  openTab(findFocusedDefinition(navigationRef.getRootState())?.tab ?? 'Home');
}

/** Memoised, so that a navigation does not run the listeners' hooks again. */
const BackgroundSync = memo(function BackgroundSync() {
  useBackgroundSync();
  return null;
});

function RootLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const definition = findFocusedDefinition(state);
  const routeKey = state.routes[state.index]?.key;
  useEffect(() => hideActionToast(), [routeKey, definition]);

  return (
    <SidebarLayout sidebar={!definition?.fullWindow && <MarketSidebar activeTab={definition?.tab} />}>
      {children}
      <BackgroundSync />
    </SidebarLayout>
  );
}

export function RootNavigator() {
  const appName = useCommonText()('appName');
  const theme = useNavigationTheme();
  const { direction } = useDirection();
  const startsOnSignIn = useAppSelector(selectStartsOnSignIn);
  const [linking] = useState(createLinking);

  function formatDocumentTitle(options: { title?: string } | undefined) {
    return options?.title && options.title !== appName ? `${options.title} · ${appName}` : appName;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      linking={linking}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={SplashScreen.hide}
      onUnhandledAction={handleUnhandledAction}
    >
      <RootStack.Navigator
        initialRouteName={startsOnSignIn ? 'SignIn' : 'Tabs'}
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        screenLayout={renderScreenLayout}
        layout={({ state, children }) => <RootLayout state={state}>{children}</RootLayout>}
      >
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name }) => (
          <RootStack.Screen key={name} name={name} component={RouteScreen} />
        ))}
        <RootStack.Screen name="NotFound" component={NotFoundScreen} />
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
