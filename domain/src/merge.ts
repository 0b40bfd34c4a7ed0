import {
  findEntry,
  getEntryKey,
  groupEntries,
  hasEqualContent,
  listEntries,
  type ChangeEntry,
} from './changeEntries';
import type { Changes } from './changes';
import { getRecordKey, type Library } from './library';
import { mergeBook } from './mergeBook';
import { mergeNote } from './mergeNote';
import type { Deletion } from './records';
import type { Timestamp } from './time';

function getVersion({ collection, record }: ChangeEntry): Timestamp {
  return collection === 'deletions' ? record.deletedAt : record.updatedAt;
}

/** The tombstone in `library` for `entry`'s record or for its parent. Sessions outlive their book. */
export function findTombstone(
  library: Library,
  { collection, record }: ChangeEntry,
): Deletion | undefined {
  function getTombstone(
    recordType: Deletion['recordType'],
    id: string,
  ): Deletion | undefined {
    return library.deletions.get(getRecordKey({ recordType, id }));
  }

  switch (collection) {
    case 'books':
      return getTombstone('book', record.id);
    case 'chapters':
      return (
        getTombstone('chapter', record.id) ??
        getTombstone('book', record.bookId)
      );
    case 'notes':
      return (
        getTombstone('note', record.id) ?? getTombstone('book', record.bookId)
      );
    case 'reviews': {
      const note = library.notes.get(record.id);
      return (
        getTombstone('note', record.id) ??
        (note && getTombstone('book', note.bookId))
      );
    }
    default:
      return undefined;
  }
}

/** Several versions of a record in one batch are one device's successive edits, so the newest replaces the rest. */
function removeOlderDuplicates(entries: ChangeEntry[]): ChangeEntry[] {
  const newestEntries = new Map<string, ChangeEntry>();
  for (const entry of entries) {
    const key = getEntryKey(entry);
    const duplicate = newestEntries.get(key);
    if (!duplicate || getVersion(entry) >= getVersion(duplicate)) {
      newestEntries.set(key, entry);
    }
  }
  return [...newestEntries.values()];
}

function mergeEntry(
  stored: ChangeEntry,
  incoming: ChangeEntry,
): { merged: ChangeEntry; conflictCopy?: ChangeEntry } {
  if (stored.collection === 'books' && incoming.collection === 'books') {
    const book = mergeBook(stored.record, incoming.record);
    return { merged: { collection: 'books', record: book } };
  }
  if (stored.collection === 'notes' && incoming.collection === 'notes') {
    const { note, conflictCopy } = mergeNote(stored.record, incoming.record);
    return {
      merged: { collection: 'notes', record: note },
      conflictCopy: conflictCopy && {
        collection: 'notes',
        record: conflictCopy,
      },
    };
  }
  const isReplaced =
    stored.collection !== 'deletions' &&
    getVersion(incoming) > getVersion(stored);
  return { merged: isReplaced ? incoming : stored };
}

/**
 * The records to write so that `library` includes `incoming`. Merging the same records again
 * returns nothing to write.
 *
 * `library` may be partial. It must hold the stored versions and tombstones of the incoming
 * records, of their parents and of their conflict copies.
 */
export function mergeChanges(
  library: Library,
  incoming: Partial<Changes>,
): Changes {
  const deletions = new Map(library.deletions);
  incoming.deletions?.forEach(tombstone =>
    deletions.set(getRecordKey(tombstone), tombstone),
  );
  const libraryWithTombstones = { ...library, deletions };
  const isLive = (entry: ChangeEntry): boolean =>
    deletions.size === 0 || !findTombstone(libraryWithTombstones, entry);

  const writes: ChangeEntry[] = [];
  const conflictCopies: ChangeEntry[] = [];
  for (const entry of removeOlderDuplicates(listEntries(incoming)).filter(
    isLive,
  )) {
    const stored = findEntry(library, entry);
    if (!stored) {
      writes.push(entry);
      continue;
    }
    const { merged, conflictCopy } = mergeEntry(stored, entry);
    if (!hasEqualContent(merged.record, stored.record)) {
      writes.push(merged);
    }
    // A copy from an earlier merge may have been edited or deleted since.
    if (
      conflictCopy &&
      isLive(conflictCopy) &&
      !findEntry(library, conflictCopy)
    ) {
      conflictCopies.push(conflictCopy);
    }
  }
  return groupEntries(
    conflictCopies.length > 0
      ? removeOlderDuplicates([...conflictCopies, ...writes])
      : writes,
  );
}
