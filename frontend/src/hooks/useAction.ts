import { useRef, useState } from 'react';
import { showToast } from '../components/Toast';
import { StorageWriteError } from '../services/storage/entry';

export function showActionError(error: unknown): void {
  const message =
    error instanceof StorageWriteError
      ? "Couldn't save. Free up some space on this phone and try again."
      : "That didn't work. Please try again.";
  showToast(message, 'error');
}

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Runs `operation` for a button: a second press is ignored while it is pending, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>,
  handleError: (error: unknown) => void = showActionError,
): Action<Args> {
  const [isPending, setIsPending] = useState(false);
  // State updates are batched, so two presses in one frame would both see `isPending` as false.
  const isRunning = useRef(false);

  function runOperation(...args: Args): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    operation(...args)
      .catch(handleError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run: runOperation, isPending };
}
