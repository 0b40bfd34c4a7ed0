import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAppState } from '../hooks/useApp';
import type { TabParams } from './routes';

const PRELOADED_TABS: (keyof TabParams)[] = ['Library', 'History'];

/** Leaves time for a tap between two renders. */
const PRELOAD_INTERVAL_MS = 400;

/** Renders the two list tabs in the background once the library is read, so that their first opening is quick. */
export function useTabPreloading(
  navigation: BottomTabBarProps['navigation'],
): void {
  const isReady = useAppState(state => state.loadStatus === 'ready');

  useEffect(() => {
    if (isReady) {
      const timeoutIds = PRELOADED_TABS.map((name, index) =>
        setTimeout(
          () => navigation.preload(name),
          (index + 1) * PRELOAD_INTERVAL_MS,
        ),
      );
      return () => timeoutIds.forEach(clearTimeout);
    }
  }, [isReady, navigation]);
}
