import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../services/device/common';
import { useApp } from './useApp';

/** Several polls a second keep a countdown from skipping a digit. */
const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** A value derived from the current time. The component re-renders only when that value changes. */
export function useClock<T extends string | number | boolean>(
  deriveValue: (now: Date) => T,
): T {
  const { clock } = useApp().services;
  return useSyncExternalStore(subscribeToClock, () =>
    deriveValue(clock.getCurrentTime()),
  );
}
