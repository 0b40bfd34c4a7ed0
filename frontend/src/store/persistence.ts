import type { Changes } from '@reading-focus/domain/changes';
import { writeEntries } from '../services/storage/entry';
import type { KeyValueStore } from '../services/storage/keyValueStore';
import {
  encodeRecords,
  flattenChanges,
  removeDeletedKeys,
} from '../services/storage/storedRecords';
import { encodeValues } from '../services/storage/storedValues';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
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
    const records = [
      ...flattenChanges(write.syncedChanges, 'synced'),
      ...flattenChanges(write.rejectedChanges, 'rejected'),
      ...flattenChanges(write.changes, 'unsent'),
    ];
    const profileStore = openProfileStore(app, state.identity);
    await writeEntries(profileStore, {
      ...encodeRecords(records),
      ...encodeValues(write.values ?? {}),
    });

    const { deletedKeys, ...recordState } = applyRecords(state, records);
    app.store.setState({ ...recordState, ...write.values });
    await removeDeletedKeys(profileStore, deletedKeys);
    return true;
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
