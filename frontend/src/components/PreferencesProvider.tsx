import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useApp, useAppState } from '../hooks/useApp';
import type { HapticEffect } from '../services/device/haptics';
import { ColorSchemeContext } from '../theme/themeContext';
import { HapticsContext } from './HapticPressable';

/** Applies the user's appearance and haptics settings to the shared components. */
export function PreferencesProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const app = useApp();
  const appearance = useAppState(state => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  const playHaptic = useCallback(
    (effect: HapticEffect) => {
      if (app.store.getState().isHapticsEnabled) {
        app.services.haptics.play(effect);
      }
    },
    [app],
  );

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <HapticsContext value={playHaptic}>{children}</HapticsContext>
    </ColorSchemeContext>
  );
}
