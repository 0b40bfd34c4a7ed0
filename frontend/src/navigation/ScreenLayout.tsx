import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { Column } from '../components/Flex';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { ScreenStoreContext, useApp } from '../hooks/useApp';
import type { AppContext } from '../store/appContext';

/** Longer than a screen transition. */
const HIDDEN_UPDATE_DELAY_MS = 500;

/** The screens that need no more than `readHomeState` reads. */
const EARLY_ROUTE_NAMES = ['Tabs', 'Home', 'SessionSetup'];

/** A copy of the app's store that lags while the screen is hidden, so that a tap renders only what the user sees. */
function useScreenStore(): AppContext['store'] {
  const { store } = useApp();
  const navigation = useNavigation();
  const [screenStore] = useState(() => createStore(store.getState));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    const copyState = (): void => screenStore.setState(store.getState(), true);

    function handleChange(): void {
      clearTimeout(timeoutId);
      if (navigation.isFocused()) {
        copyState();
      } else {
        timeoutId = setTimeout(copyState, HIDDEN_UPDATE_DELAY_MS);
      }
    }

    copyState();
    const subscriptions = [
      store.subscribe(handleChange),
      navigation.addListener('focus', handleChange),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(timeoutId);
    };
  }, [navigation, screenStore, store]);

  return screenStore;
}

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

function ScreenLayout({ route, children }: ScreenLayoutProps): ReactElement {
  const screenStore = useScreenStore();
  const isReady = useStore(
    screenStore,
    state =>
      EARLY_ROUTE_NAMES.includes(route.name) || state.loadStatus === 'ready',
  );
  return (
    <ScreenStoreContext value={screenStore}>
      {isReady ? (
        children
      ) : (
        <Screen>
          <Column fill justify="center">
            <LoadingState label="Opening your library…" />
          </Column>
        </Screen>
      )}
    </ScreenStoreContext>
  );
}

/** The `screenLayout` of both navigators. */
export function renderScreenLayout({
  route,
  children,
}: ScreenLayoutProps): ReactElement {
  return <ScreenLayout route={route}>{children}</ScreenLayout>;
}
