import { createCheckInDraft } from '@reading-focus/domain/checkIn';
import type { Library } from '@reading-focus/domain/library';
import {
  isSessionOpen,
  transitionSession,
} from '@reading-focus/domain/session';
import { getSettings } from '@reading-focus/domain/settings';
import { getLocalDate } from '@reading-focus/domain/time';
import { writeEntries } from '../services/storage/entry';
import {
  readRecords,
  removeDeletedKeys,
} from '../services/storage/storedRecords';
import { encodeValues, readValues } from '../services/storage/storedValues';
import type { AppContext } from './appContext';
import { EMPTY_PROFILE, type AppState, type ProfileState } from './appState';
import {
  profileValuesSchema,
  type DeviceValues,
  type Identity,
  type ProfileValues,
} from './persistedValues';
import { openDeviceStore, openProfileStore } from './persistence';
import { applyRecords } from './recordState';

type SessionValues = Pick<ProfileValues, 'openSession' | 'checkInDraft'>;

/** Brings a stored session up to `now`. One that could never be checked in is dropped, which unblocks. */
function resumeSession(
  { openSession, checkInDraft }: SessionValues,
  library: Library,
  now: Date,
): SessionValues {
  const book = openSession && library.books.get(openSession.bookId);
  if (!openSession || !book || !isSessionOpen(openSession)) {
    return { openSession: null, checkInDraft: null };
  }
  // The process may have died between storing a new target and applying it to the session.
  const { dailyTargetMin } =
    openSession.localDate === getLocalDate(now)
      ? getSettings(library)
      : openSession;
  // The reply to a score request died with the process.
  const idleSession = transitionSession(
    { ...openSession, dailyTargetMin },
    { type: 'finishScoring' },
    now,
  );
  return {
    openSession: transitionSession(idleSession, { type: 'tick' }, now),
    checkInDraft:
      checkInDraft?.sessionId === openSession.id
        ? checkInDraft
        : createCheckInDraft(openSession, book),
  };
}

/** Reads the store of `identity`, and finishes any deletion that was interrupted. */
export async function readProfile(
  app: AppContext,
  identity: Identity | null,
): Promise<ProfileState> {
  if (!identity) {
    return EMPTY_PROFILE;
  }
  const profileStore = openProfileStore(app, identity);
  const storedValues = await readValues(profileStore, profileValuesSchema);
  const storedRecords = await readRecords(
    profileStore,
    await profileStore.getAllKeys(),
  );
  const { library, pendingRecords, deletedKeys } = applyRecords(
    EMPTY_PROFILE,
    storedRecords.records,
  );
  await removeDeletedKeys(profileStore, deletedKeys);
  return {
    ...EMPTY_PROFILE,
    library,
    // Every write copies the queue, and a guest needs none: linking queues the whole library.
    pendingRecords: identity.type === 'guest' ? new Map() : pendingRecords,
    ...storedValues.values,
    ...resumeSession(
      storedValues.values,
      library,
      app.services.clock.getCurrentTime(),
    ),
    unreadableKeys: [
      ...storedValues.unreadableKeys,
      ...storedRecords.unreadableKeys,
    ],
  };
}

/**
 * Stores `values` and replaces the profile in the state with that of the new identity, in one step.
 * The caller holds the storage mutex.
 */
export async function switchIdentity(
  app: AppContext,
  values: Partial<DeviceValues> & Pick<DeviceValues, 'identity'>,
): Promise<void> {
  const profile = await readProfile(app, values.identity);
  await writeEntries(openDeviceStore(app), encodeValues(values));
  app.store.setState({ ...profile, ...values, syncActivity: 'idle' });
}

/**
 * Erases the current identity's store, and resets the device values in `defaults` by removing their keys,
 * which works on a full disk. The caller holds the storage mutex.
 */
export async function eraseProfile(
  app: AppContext,
  defaults: Partial<DeviceValues> & Pick<DeviceValues, 'identity'>,
): Promise<void> {
  const { identity } = app.store.getState();
  if (identity) {
    await openProfileStore(app, identity).clear();
  }
  app.store.setState({ ...EMPTY_PROFILE, ...defaults, syncActivity: 'idle' });
  await openDeviceStore(app).removeMany(Object.keys(defaults));
}

/** Runs `change` under the storage mutex, unless a session is open: a session belongs to the identity that started it. */
export function changeIdentity(
  app: AppContext,
  change: (state: AppState) => Promise<void>,
): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const state = app.store.getState();
    if (!state.openSession) {
      await change(state);
    }
  });
}

/** Null for a guest, and on Welcome. */
export function selectUserId({ identity }: AppState): string | null {
  return identity?.type === 'account' ? identity.user.id : null;
}
