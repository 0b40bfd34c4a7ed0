import type { Unsubscribe } from '../services/device/common';
import { getRetryDelay } from '../services/sync/retryDelay';
import { clearUnusedCredentials } from './account';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import { selectUserId } from './profile';
import { syncNow } from './sync';
import { selectUnsentRecords } from './syncExchange';

/** Lets a burst of edits, such as ticking chapters, share one request. */
const EDIT_DELAY_MS = 2_000;

function needsImmediateSync(state: AppState, previous: AppState): boolean {
  const hasAccountChanged = selectUserId(state) !== selectUserId(previous);
  const hasLinkStarted = state.linkingUser !== null && !previous.linkingUser;
  const hasReconnected = state.isOnline && !previous.isOnline;
  const hasSessionClosed = !state.openSession && previous.openSession !== null;
  return (
    hasAccountChanged || hasLinkStarted || hasReconnected || hasSessionClosed
  );
}

/** Syncs at launch, and then whenever the state calls for it. A failed run is retried with backoff. */
export function startSyncScheduler(app: AppContext): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => syncNow(app), delayMs);
  }

  function schedulePush(state: AppState): void {
    if (selectUserId(state) && selectUnsentRecords(state).length > 0) {
      scheduleSync(EDIT_DELAY_MS);
    }
  }

  function handleActivityChange(state: AppState): void {
    clearTimeout(timeoutId);
    if (state.syncActivity === 'failed') {
      failureCount += 1;
      scheduleSync(getRetryDelay(failureCount));
    } else if (state.syncActivity === 'idle') {
      failureCount = 0;
      schedulePush(state);
    }
  }

  const unsubscribe = app.store.subscribe((state, previous) => {
    if (state.syncActivity !== previous.syncActivity) {
      handleActivityChange(state);
    } else if (
      state.syncActivity !== 'syncing' &&
      state.pendingRecords !== previous.pendingRecords
    ) {
      schedulePush(state);
    }
    if (needsImmediateSync(state, previous)) {
      void syncNow(app);
    }
  });
  void clearUnusedCredentials(app);
  void syncNow(app);

  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
