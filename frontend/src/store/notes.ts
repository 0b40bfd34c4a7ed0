import { createNote, getDisplayText } from '@reading-focus/domain/notes';
import { noteTextSchema, type Note } from '@reading-focus/domain/records';
import { recordReview, type ReviewAnswer } from '@reading-focus/domain/review';
import { editRecord } from '@reading-focus/domain/time';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import { writeProfile } from './persistence';
import { selectBookNotes, selectDueTakeaways } from './selectors';

export type NoteFields = Pick<
  Note,
  'bookId' | 'chapterId' | 'kind' | 'text' | 'aiSummary'
>;

/**
 * Creates a note, or edits `original`: the note as it was when the editor opened. If a sync has since
 * deleted that note or changed its text, the edit becomes a second note, so that neither text is lost.
 * Resolves with false when the book has been deleted.
 */
export function saveNote(
  app: AppContext,
  fields: NoteFields,
  original?: Note,
): Promise<boolean> {
  return writeProfile(app, (state, now) => {
    const { books, notes } = state.library;
    if (!books.has(fields.bookId)) {
      return null;
    }
    const validFields = { ...fields, text: noteTextSchema.parse(fields.text) };
    const storedNote = original && notes.get(original.id);
    const note =
      storedNote && storedNote.text === original.text
        ? editRecord(storedNote, validFields, now)
        : createNote(
            {
              ...validFields,
              id: app.services.createId(),
              sessionId: original?.sessionId ?? null,
            },
            now,
          );
    return { changes: { notes: [note] } };
  });
}

export async function deleteNote(app: AppContext, id: string): Promise<void> {
  await writeProfile(app, (_state, now) => ({
    changes: {
      deletions: [{ recordType: 'note', id, deletedAt: now.toISOString() }],
    },
  }));
}

export function selectHasTakeaway(state: AppState, sessionNote: Note): boolean {
  return selectBookNotes(state, sessionNote.bookId).some(
    note =>
      note.kind === 'takeaway' && note.sessionId === sessionNote.sessionId,
  );
}

/** Copies a check-in note to a takeaway, once. */
export async function keepAsTakeaway(
  app: AppContext,
  sessionNote: Note,
): Promise<void> {
  await writeProfile(app, (state, now) => {
    if (
      selectHasTakeaway(state, sessionNote) ||
      !state.library.notes.has(sessionNote.id)
    ) {
      return null;
    }
    const { bookId, sessionId } = sessionNote;
    const text = getDisplayText(sessionNote);
    return {
      changes: {
        notes: [
          createNote(
            {
              id: app.services.createId(),
              bookId,
              sessionId,
              kind: 'takeaway',
              text,
            },
            now,
          ),
        ],
      },
    };
  });
}

/** Ignores a takeaway that is not due, so that a second tap does not advance its schedule twice. */
export async function answerReview(
  app: AppContext,
  noteId: string,
  answer: ReviewAnswer,
): Promise<void> {
  await writeProfile(app, (state, now) => {
    const isDue = selectDueTakeaways(state).some(note => note.id === noteId);
    return isDue
      ? {
          changes: {
            reviews: [
              recordReview(
                noteId,
                state.library.reviews.get(noteId),
                answer,
                now,
              ),
            ],
          },
        }
      : null;
  });
}
