import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppContext } from '../store/appContext';
import type { AppState } from '../store/appState';

export const AppReactContext = createContext<AppContext | null>(null);

/** The store that one screen renders from. Null outside the navigators. */
export const ScreenStoreContext = createContext<AppContext['store'] | null>(
  null,
);

/** The context to pass to store actions. */
export function useApp(): AppContext {
  const app = use(AppReactContext);
  if (!app) {
    throw new Error('useApp must be called inside AppReactContext');
  }
  return app;
}

/** Re-renders only when the result of `selector` changes. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  const { store } = useApp();
  return useStore(use(ScreenStoreContext) ?? store, selector);
}
