import { useEffect, useState } from 'react';

interface LoadedValue<T> {
  /** Null until it has loaded. */
  value: T | null;
  hasFailed: boolean;
  retryLoad: () => void;
}

/** Calls `loadValue` on mount, and again on a retry or when `loadValue` changes. */
export function useLoadedValue<T>(loadValue: () => Promise<T>): LoadedValue<T> {
  const [value, setValue] = useState<T | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadValue().then(setValue, () => setHasFailed(true));
    }
  }, [hasFailed, loadValue]);

  return { value, hasFailed, retryLoad: () => setHasFailed(false) };
}
