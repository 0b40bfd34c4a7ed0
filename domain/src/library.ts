import {
  createChanges,
  type Changes,
  type CollectionName,
  type RecordTypes,
} from './changes';
import type { Deletion, Settings } from './records';

export type Collections = {
  [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]>;
};

/** Every record of one user. Each collection is keyed by `getRecordKey`. */
export type Library = Collections & {
  /** Null until the user edits a setting, so that defaults never overwrite an account's values. */
  settings: Settings | null;
};

export const EMPTY_LIBRARY: Library = {
  books: new Map(),
  chapters: new Map(),
  notes: new Map(),
  readingWindows: new Map(),
  sessions: new Map(),
  reviews: new Map(),
  deletions: new Map(),
  settings: null,
};

interface KeyedRecord {
  id: string;
  recordType?: Deletion['recordType'];
}

/** A record's key within its collection: its id, or `recordType:id` for a tombstone. */
export function getRecordKey({ id, recordType }: KeyedRecord): string {
  return recordType ? `${recordType}:${id}` : id;
}

export function isDeleted(
  library: Library,
  recordType: Deletion['recordType'],
  id: string,
): boolean {
  return library.deletions.has(getRecordKey({ recordType, id }));
}

function putRecords<T extends KeyedRecord>(
  collection: ReadonlyMap<string, T>,
  records: T[],
): ReadonlyMap<string, T> {
  if (records.length === 0) {
    return collection;
  }
  const result = new Map(collection);
  records.forEach(record => result.set(getRecordKey(record), record));
  return result;
}

function removeRecords<T extends KeyedRecord>(
  collection: ReadonlyMap<string, T>,
  shouldRemove: (record: T) => boolean,
): ReadonlyMap<string, T> {
  const removedRecords = [...collection.values()].filter(shouldRemove);
  if (removedRecords.length === 0) {
    return collection;
  }
  const result = new Map(collection);
  removedRecords.forEach(record => result.delete(getRecordKey(record)));
  return result;
}

/** Removes each record that has a tombstone or whose parent has one. Sessions outlive their book. */
function removeDeletedRecords(library: Library): Library {
  function isNoteDeleted(noteId: string): boolean {
    const note = library.notes.get(noteId);
    return (
      isDeleted(library, 'note', noteId) ||
      (note !== undefined && isDeleted(library, 'book', note.bookId))
    );
  }

  return {
    ...library,
    books: removeRecords(library.books, book =>
      isDeleted(library, 'book', book.id),
    ),
    chapters: removeRecords(
      library.chapters,
      chapter =>
        isDeleted(library, 'chapter', chapter.id) ||
        isDeleted(library, 'book', chapter.bookId),
    ),
    notes: removeRecords(library.notes, note => isNoteDeleted(note.id)),
    reviews: removeRecords(library.reviews, review => isNoteDeleted(review.id)),
  };
}

/**
 * Inserts or replaces the records in `partialChanges`, and removes what its tombstones cover.
 * An unchanged collection keeps its identity, so selectors over it need not recompute.
 */
export function applyChanges(
  library: Library,
  partialChanges: Partial<Changes>,
): Library {
  const changes = createChanges(partialChanges);
  const updatedLibrary: Library = {
    books: putRecords(library.books, changes.books),
    chapters: putRecords(library.chapters, changes.chapters),
    notes: putRecords(library.notes, changes.notes),
    readingWindows: putRecords(library.readingWindows, changes.readingWindows),
    sessions: putRecords(library.sessions, changes.sessions),
    reviews: putRecords(library.reviews, changes.reviews),
    deletions: putRecords(library.deletions, changes.deletions),
    settings: changes.settings ?? library.settings,
  };
  return changes.deletions.length > 0
    ? removeDeletedRecords(updatedLibrary)
    : updatedLibrary;
}

/** Every record of `library`. */
export function listRecords(library: Library): Changes {
  return {
    books: [...library.books.values()],
    chapters: [...library.chapters.values()],
    notes: [...library.notes.values()],
    readingWindows: [...library.readingWindows.values()],
    sessions: [...library.sessions.values()],
    reviews: [...library.reviews.values()],
    deletions: [...library.deletions.values()],
    settings: library.settings,
  };
}
