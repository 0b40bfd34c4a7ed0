import { getEntryKey, groupEntries } from '@reading-focus/domain/changeEntries';
import { applyChanges, listRecords } from '@reading-focus/domain/library';
import {
  listDeletedKeys,
  type StoredRecord,
} from '../services/storage/storedRecords';
import type { RecordState } from './appState';

/** The state after `records` are added to `previous`, and the storage keys that their tombstones made obsolete. */
export function applyRecords(
  previous: RecordState,
  records: StoredRecord[],
): RecordState & { deletedKeys: string[] } {
  if (records.length === 0) {
    return {
      library: previous.library,
      pendingRecords: previous.pendingRecords,
      deletedKeys: [],
    };
  }
  const changes = groupEntries(records);
  const library = applyChanges(previous.library, changes);
  const candidates =
    changes.deletions.length > 0
      ? [listRecords(previous.library), changes]
      : [];
  const deletedKeys = candidates.flatMap(candidate =>
    listDeletedKeys(candidate, library),
  );

  const pendingRecords = new Map(previous.pendingRecords);
  for (const stored of records) {
    if (stored.syncStatus === 'synced') {
      pendingRecords.delete(getEntryKey(stored));
    } else {
      pendingRecords.set(getEntryKey(stored), stored);
    }
  }
  deletedKeys.forEach(key => pendingRecords.delete(key));
  return { library, pendingRecords, deletedKeys };
}
