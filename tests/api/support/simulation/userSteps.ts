import {
  addBook,
  completeChapter,
  deleteBook,
  updateBook,
  updateProgress,
} from '../../../../frontend/src/store/books';
import { deleteNote, saveNote } from '../../../../frontend/src/store/notes';
import { startSession } from '../../../../frontend/src/store/session';
import { saveReadingTarget } from '../../../../frontend/src/store/settings';
import { buildWindow } from '@reading-focus/domain/testing/recordBuilders';
import { completeCheckIn, editNote } from '../phoneActions';
import { selectItem, type StepContext, type Steps } from './simulation';

function buildBookDetails(choice: number) {
  return {
    fields: {
      title: `Title ${choice}`,
      authors: [],
      totalPages: 100 + choice,
      format: 'paperback' as const,
      category: '',
    },
    progress: { page: 0, percent: null },
    chapterTitles: Array(choice % 3).fill(`Chapter ${choice}`),
  };
}

/** A step that acts on one record of `collection`, and does nothing when the phone has none. */
function withRecord(collection: string, runStep) {
  return (context: StepContext) => {
    const records = context.phone.getState().library[collection].values();
    const record = selectItem(records, context.choice);
    return record && runStep(context, record);
  };
}

/** Calls `saveText` with a new text, which must then survive until a user replaces or deletes it. */
async function writeText({ simulation, phone }: StepContext, saveText) {
  const text = simulation.createText();
  await saveText(text);
  const notes = [...phone.getState().library.notes.values()];
  simulation.expectedNotes.set(
    text,
    notes.find(note => note.text === text),
  );
}

async function closeSession(context: StepContext) {
  const { simulation, phone } = context;
  const { openSession, library } = phone.getState();
  if (openSession) {
    const { totalPages } = library.books.get(openSession.bookId);
    await writeText(context, text => completeCheckIn(phone, totalPages, text));
    simulation.expectedSessionIds.push(openSession.id);
  }
}

export const USER_STEPS: Steps = {
  addBook: ({ phone, choice }) =>
    addBook(phone.app, buildBookDetails(choice), {
      isbn: null,
      coverUrl: null,
    }),

  editBook: withRecord('books', async ({ phone, choice }, book) => {
    if (phone.getState().openSession?.bookId !== book.id) {
      await updateBook(
        phone.app,
        book.id,
        buildBookDetails(0),
        buildBookDetails(choice),
      );
    }
  }),

  updateProgress: withRecord('books', ({ phone, choice }, book) =>
    updateProgress(phone.app, book.id, { page: choice, percent: null }),
  ),

  deleteBook: withRecord('books', async ({ simulation, phone }, book) => {
    if (await deleteBook(phone.app, book.id)) {
      simulation.deletedIds.add(book.id);
    }
  }),

  toggleChapter: withRecord('chapters', ({ phone }, chapter) =>
    completeChapter(phone.app, chapter.id, !chapter.completed),
  ),

  addNote: withRecord('books', (context, book) =>
    writeText(context, text =>
      saveNote(context.phone.app, {
        bookId: book.id,
        chapterId: null,
        kind: 'takeaway',
        text,
        aiSummary: null,
      }),
    ),
  ),

  editNote: withRecord('notes', async (context, note) => {
    await writeText(context, text => editNote(context.phone, note.id, text));
    context.simulation.expectedNotes.delete(note.text);
  }),

  deleteNote: withRecord('notes', async ({ simulation, phone }, note) => {
    await deleteNote(phone.app, note.id);
    simulation.expectedNotes.delete(note.text);
    simulation.deletedIds.add(note.id);
  }),

  editSettings: ({ phone, choice }) =>
    saveReadingTarget(phone.app, {
      dailyTargetMin: 5 + choice,
      windows: [buildWindow({ startMin: choice })],
    }),

  startSession: withRecord('books', ({ phone }, book) =>
    startSession(phone.app, book.id, 20),
  ),

  closeSession,
};
