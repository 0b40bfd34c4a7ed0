import type { z } from 'zod';
import { MAX_KEYS_PER_CALL, type KeyValueStore } from './keyValueStore';

const FORMAT_VERSION = 1;

/** `unsent` and `rejected` records are the sync queue. */
export type SyncStatus = 'unsent' | 'synced' | 'rejected';

/** What one key holds. Only records that sync have a `syncStatus`. */
interface Entry<T> {
  value: T;
  syncStatus?: SyncStatus;
}

export class StorageWriteError extends Error {
  constructor(keyCount: number, cause: unknown) {
    super(`setMany failed for ${keyCount} keys`, { cause });
    this.name = 'StorageWriteError';
  }
}

export function encodeEntry(entry: Entry<unknown>): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry });
}

/** Null when `json` is malformed, has another format version or does not match `schema`. */
export function decodeEntry<T>(
  json: string,
  schema: z.ZodType<T>,
): Entry<T> | null {
  try {
    const { formatVersion, value, syncStatus } = JSON.parse(json);
    return formatVersion === FORMAT_VERSION
      ? { value: schema.parse(value), syncStatus }
      : null;
  } catch {
    return null;
  }
}

export function splitIntoBatches<T>(
  items: T[],
  batchSize = MAX_KEYS_PER_CALL,
): T[][] {
  const batchCount = Math.ceil(items.length / batchSize);
  return Array.from({ length: batchCount }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** The `[key, json]` pairs of those `keys` that exist. `keys.length` must be <= `MAX_KEYS_PER_CALL`. */
export async function readEntries(
  store: KeyValueStore,
  keys: string[],
): Promise<[string, string][]> {
  return Object.entries(await store.getMany(keys)).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
}

/** Writes all of `entries`, or rejects with a `StorageWriteError` and writes none. */
export async function writeEntries(
  store: KeyValueStore,
  entries: Record<string, string>,
): Promise<void> {
  const keyCount = Object.keys(entries).length;
  if (keyCount === 0) {
    return;
  }
  try {
    await store.setMany(entries);
  } catch (cause) {
    throw new StorageWriteError(keyCount, cause);
  }
}
