import {
  editSettings,
  getSettings,
  UNEDITED_TIMESTAMP,
} from '@reading-focus/domain/settings';
import { hasErrorCode } from '../services/api/apiError';
import { handleExpiredSignIn } from './account';
import type { AppContext } from './appContext';
import { resumeLink } from './link';
import { selectUserId } from './profile';
import {
  exchangeChanges,
  resetSyncHistory,
  selectUnsentRecords,
  writeAccountProfile,
} from './syncExchange';

function isSignedIn(app: AppContext, userId: string): boolean {
  return selectUserId(app.store.getState()) === userId;
}

/** Only a change of the phone's own zone counts, so that two phones in different zones do not alternate. */
async function queueTimeZone(app: AppContext, userId: string): Promise<void> {
  const timezone = app.services.clock.getTimeZone();
  await writeAccountProfile(app, userId, ({ library, reportedTimeZone }) => {
    if (timezone === reportedTimeZone) {
      return null;
    }
    // Dated just after the previous version, so that it never overrides a user's edit on another phone.
    const changes =
      timezone === getSettings(library).timezone
        ? {}
        : editSettings(library, { timezone }, new Date(UNEDITED_TIMESTAMP));
    return { changes, values: { reportedTimeZone: timezone } };
  });
}

/** Exchanges changes until both sides have everything, or `userId` is no longer signed in. */
async function syncAccount(app: AppContext, userId: string): Promise<void> {
  while (isSignedIn(app, userId)) {
    const hasMore = await exchangeChanges(app, userId);
    if (!hasMore) {
      await queueTimeZone(app, userId);
      if (selectUnsentRecords(app.store.getState()).length === 0) {
        break;
      }
    }
  }
  // A completed sync has pushed any guest's records, and shows that the account still exists.
  await writeAccountProfile(
    app,
    userId,
    ({ hasGuestRecords, isDeletionUnconfirmed }) =>
      hasGuestRecords || isDeletionUnconfirmed
        ? { values: { hasGuestRecords: false, isDeletionUnconfirmed: false } }
        : null,
  );
}

/** Rethrows `error` unless it leaves nothing to retry. */
async function recoverFromError(
  app: AppContext,
  userId: string,
  error: unknown,
): Promise<void> {
  if (!isSignedIn(app, userId)) {
    return;
  }
  if (hasErrorCode(error, 'cursor_expired')) {
    await resetSyncHistory(app);
    return syncAccount(app, userId);
  }
  if (hasErrorCode(error, 'session_expired')) {
    await handleExpiredSignIn(app);
  }
  // An open session or an unsaved form keeps even an expired sign-in.
  if (isSignedIn(app, userId)) {
    throw error;
  }
}

async function runSync(app: AppContext): Promise<void> {
  await resumeLink(app);
  const userId = selectUserId(app.store.getState());
  if (userId) {
    // Completing a link switches the identity, which resets the activity.
    app.store.setState({ syncActivity: 'syncing' });
    await syncAccount(app, userId).catch(error =>
      recoverFromError(app, userId, error),
    );
  }
}

/**
 * Runs a sync once any earlier run has ended. Calls made before it starts share it.
 * It never rejects; a failure shows in `syncActivity`.
 */
export function syncNow(app: AppContext): Promise<void> {
  app.queuedSync ??= app.mutexes.sync.runExclusive(async () => {
    app.queuedSync = null;
    const state = app.store.getState();
    if (!selectUserId(state) && !state.linkingUser) {
      return;
    }
    app.store.setState({ syncActivity: 'syncing' });
    try {
      await runSync(app);
      app.store.setState({ syncActivity: 'idle' });
    } catch {
      app.store.setState({ syncActivity: 'failed' });
    }
  });
  return app.queuedSync;
}
