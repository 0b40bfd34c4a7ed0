import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useApp, useAppState } from '../hooks/useApp';
import { useIsForeground } from '../hooks/useAppLifecycle';
import { trackScreenView } from '../store/analytics';
import type { AppState } from '../store/appState';
import { useColors } from '../theme/themeContext';
import { createReadingAction } from './readingRoute';
import { RootStack, type RootRouteName } from './RootStack';
import type { RootParams, TabParams } from './routes';

function selectRootRouteName({
  identity,
  isOnboarded,
  openSession,
}: AppState): RootRouteName {
  if (!identity) {
    return 'Welcome';
  }
  return isOnboarded || openSession ? 'Tabs' : 'Onboarding';
}

/** A launch with an open session starts on that session. */
function getInitialState(
  { openSession }: AppState,
  isSessionOnly: boolean,
): InitialState | undefined {
  if (!openSession) {
    return undefined;
  }
  const sessionRoute = {
    name: 'Session',
    params: { sessionId: openSession.id },
  };
  return {
    routes: isSessionOnly ? [sessionRoute] : [{ name: 'Tabs' }, sessionRoute],
  };
}

/** `isSessionOnly` leaves the tabs unmounted, so that a crash in one of them cannot hide the check-in. */
export function AppNavigator({
  isSessionOnly,
}: {
  isSessionOnly: boolean;
}): ReactElement {
  const app = useApp();
  const navigationRef = useNavigationContainerRef<RootParams & TabParams>();
  const rootRouteName = useAppState(selectRootRouteName);
  const isForeground = useIsForeground();
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  // The shield's button only brings the app to the foreground.
  useEffect(() => {
    if (
      isForeground &&
      app.store.getState().openSession &&
      navigationRef.isReady()
    ) {
      navigationRef.dispatch(createReadingAction(app.store.getState()));
    }
  }, [app, isForeground, navigationRef]);

  useEffect(() => {
    if (rootRouteName === 'Tabs') {
      return app.services.notificationScheduler.subscribeToPress(() =>
        navigationRef.dispatch(createReadingAction(app.store.getState())),
      );
    }
  }, [app, navigationRef, rootRouteName]);

  function trackCurrentRoute(): void {
    const name = navigationRef.getCurrentRoute()?.name;
    // The Session route tracks each of its three screens itself.
    if (name && name !== 'Session') {
      trackScreenView(app, name);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={getInitialState(app.store.getState(), isSessionOnly)}
      onReady={trackCurrentRoute}
      onStateChange={trackCurrentRoute}
    >
      <RootStack rootRouteName={rootRouteName} />
    </NavigationContainer>
  );
}
