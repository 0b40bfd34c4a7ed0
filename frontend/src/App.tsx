import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { PreferencesProvider } from './components/PreferencesProvider';
import { ToastHost } from './components/Toast';
import { AppReactContext, useAppState } from './hooks/useApp';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashBoundary } from './screens/recovery/CrashBoundary';
import { LoadFailureScreen } from './screens/recovery/LoadFailureScreen';
import type { AppServices } from './services/appServices';
import { createAppContext } from './store/appContext';
import { FONT_FILES } from './theme/typography';

import * as SplashScreen from 'expo-splash-screen';

interface AppProps {
  services: AppServices;
  /** Rendered over every screen, inside the app's providers. */
  children?: ReactNode;
}

function AppContent({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  useAppLifecycle();
  const loadStatus = useAppState(state => state.loadStatus);
  // If the fonts fail to load, the app opens in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady =
    loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <PreferencesProvider>
      <DoubleTapGuard>
        {loadStatus === 'failed' ? (
          <LoadFailureScreen />
        ) : (
          <CrashBoundary Content={AppNavigator} />
        )}
      </DoubleTapGuard>
      {children}
      <ToastHost />
    </PreferencesProvider>
  );
}

export function App({ services, children }: AppProps): ReactElement {
  const [app] = useState(() => createAppContext(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppReactContext value={app}>
            <AppContent>{children}</AppContent>
          </AppReactContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
