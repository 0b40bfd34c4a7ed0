import {
  MAX_SYNC_RECORD_COUNT,
  takeSyncBatch,
} from '@reading-focus/domain/api/sync';
import {
  groupEntries,
  listEntries,
  type ChangeEntry,
} from '@reading-focus/domain/changeEntries';
import { listRecords } from '@reading-focus/domain/library';
import { getNoteTextId } from '@reading-focus/domain/mergeNote';
import { splitIntoBatches } from '../services/storage/entry';
import { MAX_KEYS_PER_CALL } from '../services/storage/keyValueStore';
import { resolveResponse } from '../services/sync/resolveResponse';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import { profileValuesSchema } from './persistedValues';
import {
  commitWrite,
  openProfileStore,
  writeProfile,
  type ProfileWrite,
} from './persistence';
import { selectUserId } from './profile';

/** One storage transaction holds the pushed records, a full page of pulled ones and the profile's values. */
const MAX_PUSH_RECORD_COUNT =
  MAX_KEYS_PER_CALL -
  MAX_SYNC_RECORD_COUNT -
  Object.keys(profileValuesSchema.shape).length;

export function selectUnsentRecords({
  pendingRecords,
}: AppState): ChangeEntry[] {
  return [...pendingRecords.values()].filter(
    ({ syncStatus }) => syncStatus === 'unsent',
  );
}

/** Empty while a pull must come first, to rebase unsent edits onto the account's settings or an unconfirmed push. */
function selectPushBatch(state: AppState): ChangeEntry[] {
  return state.lastSyncedAt === null || state.unconfirmedTextIds.length > 0
    ? []
    : takeSyncBatch(selectUnsentRecords(state).slice(0, MAX_PUSH_RECORD_COUNT));
}

/** As `writeProfile`, but writes nothing once `userId` is no longer signed in. */
export function writeAccountProfile(
  app: AppContext,
  userId: string,
  buildWrite: (state: AppState, now: Date) => ProfileWrite | null,
): Promise<boolean> {
  return writeProfile(app, (state, now) =>
    selectUserId(state) === userId ? buildWrite(state, now) : null,
  );
}

/** Pushes one batch of the signed-in `userId` and stores one page. Resolves with whether the server has more. */
export async function exchangeChanges(
  app: AppContext,
  userId: string,
): Promise<boolean> {
  const { backend } = app.services;
  const stateAtRequest = app.store.getState();
  const pushedEntries = selectPushBatch(stateAtRequest);
  const request = {
    since: stateAtRequest.syncCursor,
    changes: groupEntries(pushedEntries),
  };

  if (request.changes.notes.length > 0) {
    const unconfirmedTextIds = request.changes.notes.map(getNoteTextId);
    // A full disk must not keep the notes from the server.
    await writeAccountProfile(app, userId, () => ({
      values: { unconfirmedTextIds },
    })).catch(() => {});
  }
  const response = await (stateAtRequest.hasGuestRecords
    ? backend.linkGuestChanges(userId, request)
    : backend.syncChanges(userId, request));

  await writeAccountProfile(app, userId, (state, now) => {
    // The user signed out and in again, so the store lacks what precedes this page.
    if (state.syncCursor !== request.since) {
      return null;
    }
    const { deferredChanges, ...records } = resolveResponse(
      state,
      pushedEntries,
      response,
    );
    const isPushConfirmed = pushedEntries.length > 0 || !response.hasMore;
    return {
      ...records,
      values: {
        deferredChanges,
        syncCursor: response.cursor,
        ...(isPushConfirmed && { unconfirmedTextIds: [] }),
        ...(!response.hasMore && { lastSyncedAt: now.toISOString() }),
      },
    };
  });
  return response.hasMore;
}

/** Queues every record and resets the cursor, for a server whose database was restored from a backup. */
export function resetSyncHistory(app: AppContext): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const { identity, library } = app.store.getState();
    if (identity?.type !== 'account') {
      return;
    }
    const profileStore = openProfileStore(app, identity);
    for (const batch of splitIntoBatches(listEntries(listRecords(library)))) {
      await commitWrite(profileStore, app.store, {
        changes: groupEntries(batch),
      });
    }
    // Last, so that the expired cursor repeats an interrupted reset.
    await commitWrite(profileStore, app.store, {
      values: { syncCursor: null },
    });
  });
}
