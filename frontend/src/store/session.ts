import { markBookOpened } from '@reading-focus/domain/books';
import { createCheckInDraft } from '@reading-focus/domain/checkIn';
import {
  createSession,
  transitionSession,
} from '@reading-focus/domain/session';
import { writeEntries } from '../services/storage/entry';
import { encodeValues } from '../services/storage/storedValues';
import { trackEvent } from './analytics';
import type { AppContext } from './appContext';
import { reconcileBlocking, resetBlocking } from './blocking';
import { openProfileStore, writeProfile } from './persistence';
import { selectDailyTarget, selectEmergencyUnlocksLeft } from './selectors';

export const CLOSED_SESSION_VALUES = { openSession: null, checkInDraft: null };

/** Does nothing while another session is open. If the session cannot be stored, nothing is blocked. */
export async function startSession(
  app: AppContext,
  bookId: string,
  plannedMin: number,
): Promise<void> {
  const hasStarted = await writeProfile(app, (state, now) => {
    const book = state.library.books.get(bookId);
    if (!book || state.openSession) {
      return null;
    }
    const id = app.services.createId();
    const openSession = createSession(
      { id, book, plannedMin, dailyTargetMin: selectDailyTarget(state) },
      now,
    );
    return {
      changes: { books: [markBookOpened(book, now)] },
      values: {
        openSession,
        checkInDraft: createCheckInDraft(openSession, book),
      },
    };
  });
  if (hasStarted) {
    app.store.setState({ hasUnsavedSession: false });
    await resetBlocking(app);
    trackEvent(app, 'session_started');
  }
}

/**
 * Stores the open session and its draft as they are in memory. They change in memory first,
 * so that a storage failure can never stand between the user and the check-in.
 */
export function persistOpenSession(app: AppContext): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const { identity, openSession, checkInDraft } = app.store.getState();
    if (!identity) {
      return;
    }
    try {
      await writeEntries(
        openProfileStore(app, identity),
        encodeValues({ openSession, checkInDraft }),
      );
      app.store.setState({ hasUnsavedSession: false });
    } catch {
      app.store.setState({ hasUnsavedSession: openSession !== null });
    }
  });
}

/** Applies an event that leaves the session open. */
export async function advanceSession(
  app: AppContext,
  type: 'tick' | 'end' | 'extend' | 'startScoring' | 'finishScoring',
): Promise<void> {
  const previous = app.store.getState().openSession;
  const openSession =
    previous &&
    transitionSession(previous, { type }, app.services.clock.getCurrentTime());
  if (openSession !== previous) {
    app.store.setState({ openSession });
    await Promise.all([persistOpenSession(app), reconcileBlocking(app)]);
  }
}

export async function endSessionEarly(app: AppContext): Promise<void> {
  if (app.store.getState().openSession?.state === 'active') {
    trackEvent(app, 'session_ended_early');
    await advanceSession(app, 'end');
  }
}

function closeSession(
  app: AppContext,
  type: 'abandon' | 'emergencyUnlock',
): Promise<boolean> {
  return writeProfile(
    app,
    ({ openSession }, now) =>
      openSession && {
        changes: { sessions: [transitionSession(openSession, { type }, now)] },
        values: CLOSED_SESSION_VALUES,
      },
  );
}

export async function unlockInEmergency(app: AppContext): Promise<void> {
  if (selectEmergencyUnlocksLeft(app.store.getState()) === 0) {
    return;
  }
  try {
    if (await closeSession(app, 'emergencyUnlock')) {
      await resetBlocking(app);
      trackEvent(app, 'emergency_unlocked');
    }
  } catch {
    await abandonSession(app);
  }
}

/** The way out when storage fails: no minutes are credited and no emergency unlock is spent. It always unblocks. */
export async function abandonSession(app: AppContext): Promise<void> {
  try {
    await closeSession(app, 'abandon');
  } catch {
    await discardOpenSession(app);
  }
  await resetBlocking(app);
}

/** A full disk often still allows a removal. If that fails too, the next launch offers the check-in again. */
function discardOpenSession(app: AppContext): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const { identity } = app.store.getState();
    if (identity) {
      await openProfileStore(app, identity)
        .removeMany(Object.keys(CLOSED_SESSION_VALUES))
        .catch(() => {});
    }
    app.store.setState(CLOSED_SESSION_VALUES);
  });
}
