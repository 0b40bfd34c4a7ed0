import { deriveId } from './derivedId';
import type { Note } from './records';
import { getNextTimestamp } from './time';

interface MergedNote {
  note: Note;
  /** The text that lost a conflict, as a new note. */
  conflictCopy?: Note;
}

/** Identifies one text of one note. */
export function getNoteTextId({ id, text }: Note): string {
  return deriveId(id, text);
}

function createConflictCopy(loser: Note): Note {
  return { ...loser, id: getNoteTextId(loser), baseUpdatedAt: null };
}

/** Keeps the newest version. Unless `incoming` started from `stored`, a different losing text is kept too. */
export function mergeNote(stored: Note, incoming: Note): MergedNote {
  // On a device the result is pushed next, and must name the server version that `stored` names.
  const replacement = { ...incoming, baseUpdatedAt: stored.baseUpdatedAt };
  const [winner, loser] =
    incoming.updatedAt > stored.updatedAt
      ? [replacement, stored]
      : [stored, incoming];

  if (incoming.text === stored.text) {
    return { note: winner };
  }
  if (incoming.baseUpdatedAt === stored.updatedAt) {
    // Two texts must never share a version, even if the editor did not advance `updatedAt`.
    const updatedAt = getNextTimestamp(
      stored.updatedAt,
      new Date(incoming.updatedAt),
    );
    return { note: { ...replacement, updatedAt } };
  }
  return { note: winner, conflictCopy: createConflictCopy(loser) };
}
