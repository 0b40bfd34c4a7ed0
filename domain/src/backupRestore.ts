import type { BackupRecords } from './backup';
import { excludeEntries, groupEntries, listEntries } from './changeEntries';
import type { Changes } from './changes';
import { deriveId } from './derivedId';
import { applyChanges, isDeleted, type Library } from './library';
import { mergeChanges } from './merge';
import type { Note, Session } from './records';
import { editRecord } from './time';

function deriveSuccessorId(deletedId: string): string {
  return deriveId(deletedId, 'restored');
}

/** `id`, or its first successor without a tombstone. */
function resolveBookId(library: Library, id: string): string {
  return isDeleted(library, 'book', id)
    ? resolveBookId(library, deriveSuccessorId(id))
    : id;
}

/** As `resolveBookId`. A child's id also changes with its book's, so that no id ever belongs to two books. */
function resolveChildId(
  library: Library,
  recordType: 'chapter' | 'note',
  { id, bookId }: { id: string; bookId: string },
): string {
  if (isDeleted(library, recordType, id)) {
    return resolveChildId(library, recordType, {
      id: deriveSuccessorId(id),
      bookId,
    });
  }
  if (isDeleted(library, 'book', bookId)) {
    return resolveChildId(library, recordType, {
      id: deriveId(id, bookId),
      bookId: deriveSuccessorId(bookId),
    });
  }
  return id;
}

/** A tombstone is final, so each deleted record of `backup` gets a new id, which its references follow. */
function replaceDeletedIds(
  library: Library,
  backup: BackupRecords,
): BackupRecords {
  const newIds = new Map<string, string>();
  for (const book of backup.books) {
    newIds.set(book.id, resolveBookId(library, book.id));
  }
  for (const chapter of backup.chapters) {
    newIds.set(chapter.id, resolveChildId(library, 'chapter', chapter));
  }
  for (const note of backup.notes) {
    newIds.set(note.id, resolveChildId(library, 'note', note));
  }
  const getNewId = (id: string): string => newIds.get(id) ?? id;

  return {
    ...backup,
    books: backup.books.map(book => ({ ...book, id: getNewId(book.id) })),
    chapters: backup.chapters.map(chapter => ({
      ...chapter,
      id: getNewId(chapter.id),
      bookId: getNewId(chapter.bookId),
    })),
    notes: backup.notes.map(note => ({
      ...note,
      id: getNewId(note.id),
      bookId: getNewId(note.bookId),
      chapterId: note.chapterId && getNewId(note.chapterId),
      // The file's text is not an edit of the stored text, so the merge must keep both.
      baseUpdatedAt: null,
    })),
    reviews: backup.reviews.map(review => ({
      ...review,
      id: getNewId(review.id),
    })),
    sessions: backup.sessions.map(session => ({
      ...session,
      bookId: getNewId(session.bookId),
      noteId: session.noteId && getNewId(session.noteId),
    })),
  };
}

/** A session outlives its book and note. It keeps its id, so that it counts once, and is edited to point at them. */
function relinkSessions(
  library: Library,
  restoredSessions: Session[],
  now: Date,
): Session[] {
  const noteIds = new Map(
    restoredSessions.map(({ id, noteId }) => [id, noteId]),
  );
  return [...library.sessions.values()].flatMap(session => {
    const bookId = resolveBookId(library, session.bookId);
    const note = library.notes.get(noteIds.get(session.id) ?? '');
    const noteId = note?.id ?? session.noteId;
    const hasChanged = bookId !== session.bookId || noteId !== session.noteId;
    return hasChanged && library.books.has(bookId)
      ? editRecord(session, { bookId, noteId }, now)
      : [];
  });
}

/** A note outlives its chapter in the same way. */
function relinkNotes(library: Library, now: Date): Note[] {
  return [...library.notes.values()].flatMap(note => {
    if (note.chapterId === null) {
      return [];
    }
    const chapterId = resolveChildId(library, 'chapter', {
      id: note.chapterId,
      bookId: note.bookId,
    });
    return chapterId !== note.chapterId && library.chapters.has(chapterId)
      ? editRecord(note, { chapterId }, now)
      : [];
  });
}

/** The records to write so that `library` includes `backup`. Restoring it again returns nothing to write. */
export function mergeBackup(
  library: Library,
  backup: BackupRecords,
  now: Date,
): Changes {
  const incoming = replaceDeletedIds(library, backup);
  const writes = mergeChanges(library, incoming);
  const mergedLibrary = applyChanges(library, writes);
  const relinkedEntries = listEntries({
    notes: relinkNotes(mergedLibrary, now),
    sessions: relinkSessions(mergedLibrary, incoming.sessions, now),
  });
  return groupEntries([
    ...excludeEntries(listEntries(writes), relinkedEntries),
    ...relinkedEntries,
  ]);
}
