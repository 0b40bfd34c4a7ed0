import { groupEntries, listEntries } from '@reading-focus/domain/changeEntries';
import type { Changes } from '@reading-focus/domain/changes';
import { mergeChanges } from '@reading-focus/domain/merge';
import { splitIntoBatches, writeEntries } from '../services/storage/entry';
import {
  MAX_KEYS_PER_CALL,
  type KeyValueStore,
} from '../services/storage/keyValueStore';
import {
  encodeRecords,
  flattenChanges,
  removeDeletedKeys,
} from '../services/storage/storedRecords';
import { encodeValues } from '../services/storage/storedValues';
import type { AppContext } from './appContext';
import type { AppState, ProfileState } from './appState';
import type { DeviceValues, Identity, ProfileValues } from './persistedValues';
import { applyRecords } from './recordState';

export interface ProfileWrite {
  /** Records to queue for sync. */
  changes?: Partial<Changes>;
  /** Records as the server has them. */
  syncedChanges?: Partial<Changes>;
  /** Records that the server refused. */
  rejectedChanges?: Partial<Changes>;
  values?: Partial<ProfileValues>;
}

/** A profile's state in memory: the app's store, or a temporary one for a profile that is not shown yet. */
interface ProfileCache {
  getState(): ProfileState;
  setState(state: Partial<ProfileState>): void;
}

export function openDeviceStore(app: AppContext): KeyValueStore {
  return app.services.openKeyValueStore('device');
}

/** The guest and each account have separate stores, so one never shows or uploads another's data. */
export function openProfileStore(
  app: AppContext,
  identity: Identity,
): KeyValueStore {
  return app.services.openKeyValueStore(
    identity.type === 'guest' ? 'guest' : `account-${identity.user.id}`,
  );
}

/** Stores `write` in one transaction, and then applies it to `cache`. */
export async function commitWrite(
  profileStore: KeyValueStore,
  cache: ProfileCache,
  write: ProfileWrite,
): Promise<void> {
  const records = [
    ...flattenChanges(write.syncedChanges, 'synced'),
    ...flattenChanges(write.rejectedChanges, 'rejected'),
    ...flattenChanges(write.changes, 'unsent'),
  ];
  await writeEntries(profileStore, {
    ...encodeRecords(records),
    ...encodeValues(write.values ?? {}),
  });

  const { deletedKeys, ...recordState } = applyRecords(
    cache.getState(),
    records,
  );
  cache.setState({ ...recordState, ...write.values });
  await removeDeletedKeys(profileStore, deletedKeys);
}

/** Merges `incoming` into a profile as unsent records, in batches. Repeating an interrupted merge completes it. */
export async function commitMerge(
  profileStore: KeyValueStore,
  cache: ProfileCache,
  incoming: Partial<Changes>,
): Promise<void> {
  // A note can take a second key, for its conflict copy.
  for (const batch of splitIntoBatches(
    listEntries(incoming),
    MAX_KEYS_PER_CALL / 2,
  )) {
    const changes = mergeChanges(cache.getState().library, groupEntries(batch));
    await commitWrite(profileStore, cache, { changes });
  }
}

/**
 * Calls `buildWrite` with the latest state, stores its result in one transaction, and then updates the state.
 * If the write fails, it rejects with a `StorageWriteError` and the state is unchanged.
 * Resolves with false when `buildWrite` returned null or nobody is signed in.
 */
export function writeProfile(
  app: AppContext,
  buildWrite: (state: AppState, now: Date) => ProfileWrite | null | undefined,
): Promise<boolean> {
  return app.mutexes.storage.runExclusive(async () => {
    const state = app.store.getState();
    const write =
      state.identity && buildWrite(state, app.services.clock.getCurrentTime());
    if (!state.identity || !write) {
      return false;
    }
    await commitWrite(openProfileStore(app, state.identity), app.store, write);
    return true;
  });
}

/** Runs `commitMerge` on the current profile, with the records that `buildIncoming` returns for the latest state. */
export function mergeIntoProfile(
  app: AppContext,
  buildIncoming: (state: AppState) => Partial<Changes>,
): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    const state = app.store.getState();
    if (state.identity) {
      await commitMerge(
        openProfileStore(app, state.identity),
        app.store,
        buildIncoming(state),
      );
    }
  });
}

/** Stores `values` and then updates the state. */
export function writeDeviceValues(
  app: AppContext,
  values: Partial<DeviceValues>,
): Promise<void> {
  return app.mutexes.storage.runExclusive(async () => {
    await writeEntries(openDeviceStore(app), encodeValues(values));
    app.store.setState(values);
  });
}
