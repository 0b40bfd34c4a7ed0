import {
  COLLECTION_NAMES,
  createChanges,
  type Changes,
  type RecordTypes,
} from './changes';
import { getRecordKey, type Library } from './library';
import type { Settings } from './records';

export type EntryTypes = RecordTypes & { settings: Settings };

/** One record of a `Changes` value, with the name of its collection. */
export type ChangeEntry = {
  [Name in keyof EntryTypes]: { collection: Name; record: EntryTypes[Name] };
}[keyof EntryTypes];

export function listEntries(changes: Partial<Changes>): ChangeEntry[] {
  const entries: ChangeEntry[] = changes.settings
    ? [{ collection: 'settings', record: changes.settings }]
    : [];
  for (const collection of COLLECTION_NAMES) {
    for (const record of changes[collection] ?? []) {
      entries.push({ collection, record } as ChangeEntry);
    }
  }
  return entries;
}

export function groupEntries(entries: ChangeEntry[]): Changes {
  const changes = createChanges();
  for (const { collection, record } of entries) {
    if (collection === 'settings') {
      changes.settings = record;
    } else {
      (changes[collection] as (typeof record)[]).push(record);
    }
  }
  return changes;
}

/** Identifies a record among all of one user's: `settings`, or `<collection>/<record key>`. */
export function getEntryKey({ collection, record }: ChangeEntry): string {
  return collection === 'settings'
    ? collection
    : `${collection}/${getRecordKey(record)}`;
}

/** The `entries` for other records than those of `excludedEntries`. */
export function excludeEntries<T extends ChangeEntry>(
  entries: T[],
  excludedEntries: ChangeEntry[],
): T[] {
  if (excludedEntries.length === 0) {
    return entries;
  }
  const excludedKeys = new Set(excludedEntries.map(getEntryKey));
  return entries.filter(entry => !excludedKeys.has(getEntryKey(entry)));
}

/** The version of `entry`'s record that `library` holds. */
export function findEntry(
  library: Library,
  entry: ChangeEntry,
): ChangeEntry | undefined {
  const record =
    entry.collection === 'settings'
      ? library.settings
      : library[entry.collection].get(getRecordKey(entry.record));
  return record
    ? ({ collection: entry.collection, record } as ChangeEntry)
    : undefined;
}

/** Compares two versions of a record, ignoring `baseUpdatedAt`. `second` may omit its null fields. */
export function hasEqualContent<T extends object>(
  first: T,
  second: T,
): boolean {
  return (
    first === second ||
    (Object.keys(first) as (keyof T)[]).every(
      field =>
        field === 'baseUpdatedAt' ||
        first[field] === (second[field] ?? null) ||
        JSON.stringify(first[field]) === JSON.stringify(second[field]),
    )
  );
}
