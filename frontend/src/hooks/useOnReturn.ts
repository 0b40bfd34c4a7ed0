import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Returns a function that schedules `callback` to run once, when the user next comes back to this screen. */
export function useOnReturn(): (callback: () => void) => void {
  const pendingCallback = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const callback = pendingCallback.current;
      pendingCallback.current = null;
      callback?.();
    }, []),
  );

  return callback => {
    pendingCallback.current = callback;
  };
}
