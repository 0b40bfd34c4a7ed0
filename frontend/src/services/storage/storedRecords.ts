import {
  getEntryKey,
  listEntries,
  type ChangeEntry,
} from '@reading-focus/domain/changeEntries';
import { RECORD_SCHEMAS, type Changes } from '@reading-focus/domain/changes';
import type { Library } from '@reading-focus/domain/library';
import { settingsSchema } from '@reading-focus/domain/records';
import type { z } from 'zod';
import {
  decodeEntry,
  encodeEntry,
  readEntries,
  splitIntoBatches,
  type SyncStatus,
} from './entry';
import type { KeyValueStore } from './keyValueStore';

/** Its storage key is `getEntryKey`. */
export type StoredRecord = ChangeEntry & { syncStatus: SyncStatus };

/** Small enough that a tap is handled between two batches. */
const READ_BATCH_SIZE = 250;

const SCHEMAS = new Map<string, z.ZodType>(
  Object.entries({ ...RECORD_SCHEMAS, settings: settingsSchema }),
);

/** Children come first, so that an interrupted removal leaves nothing that the next launch cannot trace to a tombstone. */
const DELETABLE_COLLECTIONS = [
  'reviews',
  'notes',
  'chapters',
  'books',
] as const;

function getCollectionName(storageKey: string): string {
  return storageKey.replace(/\/.*/, '');
}

export function flattenChanges(
  changes: Partial<Changes> = {},
  syncStatus: SyncStatus,
): StoredRecord[] {
  return listEntries(changes).map(entry => ({ ...entry, syncStatus }));
}

export function encodeRecords(records: StoredRecord[]): Record<string, string> {
  return Object.fromEntries(
    records.map(stored => [
      getEntryKey(stored),
      encodeEntry({ value: stored.record, syncStatus: stored.syncStatus }),
    ]),
  );
}

/** Reads the records among `keys`. An unreadable one stays in the store and is listed in `unreadableKeys`. */
export async function readRecords(
  store: KeyValueStore,
  keys: string[],
): Promise<{ records: StoredRecord[]; unreadableKeys: string[] }> {
  const records: StoredRecord[] = [];
  const unreadableKeys: string[] = [];
  for (const batch of splitIntoBatches(keys, READ_BATCH_SIZE)) {
    for (const [key, json] of await readEntries(store, batch)) {
      const collection = getCollectionName(key);
      const schema = SCHEMAS.get(collection);
      const entry = schema && decodeEntry(json, schema);
      if (entry) {
        records.push({
          collection,
          record: entry.value,
          syncStatus: entry.syncStatus ?? 'unsent',
        } as StoredRecord);
      } else if (schema) {
        unreadableKeys.push(key);
      }
    }
  }
  return { records, unreadableKeys };
}

/** The storage keys of those `candidates` that a tombstone has removed from `library`. */
export function listDeletedKeys(
  candidates: Changes,
  library: Library,
): string[] {
  return DELETABLE_COLLECTIONS.flatMap(collection =>
    candidates[collection]
      .filter(({ id }) => !library[collection].has(id))
      .map(({ id }) => `${collection}/${id}`),
  );
}

export async function removeDeletedKeys(
  store: KeyValueStore,
  keys: string[],
): Promise<void> {
  try {
    for (const batch of splitIntoBatches(keys)) {
      await store.removeMany(batch);
    }
  } catch {
    // The tombstone is stored, so the deletion holds and the next launch removes these keys.
  }
}
