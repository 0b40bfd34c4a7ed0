import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/device/common';
import { enterForeground, loadApp, startWatchers } from '../store/lifecycle';
import { useApp, useAppState } from './useApp';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== 'background',
  );
}

/** Loads the stored data, and keeps the device in step with it for as long as the app runs. */
export function useAppLifecycle(): void {
  const app = useApp();
  const isReady = useAppState(state => state.loadStatus === 'ready');
  const isForeground = useIsForeground();

  useEffect(() => void loadApp(app), [app]);
  useEffect(() => (isReady ? startWatchers(app) : undefined), [app, isReady]);
  useEffect(
    () => (isReady && isForeground ? enterForeground(app) : undefined),
    [app, isReady, isForeground],
  );
}
