import type { BookDetails } from '@reading-focus/domain/bookForm';
import type { CheckInDraft } from '@reading-focus/domain/checkIn';
import { continueAsGuest } from '../../../frontend/src/store/account';
import { saveSelection } from '../../../frontend/src/store/blocking';
import { addBook } from '../../../frontend/src/store/books';
import { scoreCheckIn, updateDraft } from '../../../frontend/src/store/checkIn';
import type { NoteFields } from '../../../frontend/src/store/notes';
import { startSession } from '../../../frontend/src/store/session';
import { TestPhone } from './testPhone';

export const NOTE =
  'Dorothea accepts Casaubon, to the dismay of her sister. 驚いた 😮';
export const SELECTION = {
  selectionToken: 'social',
  appCount: 1,
  categoryCount: 0,
  webCount: 0,
};
const MANUAL_SOURCE = { isbn: null, coverUrl: null };

export function buildDetails(title: string): BookDetails {
  return {
    fields: {
      title,
      authors: ['George Eliot'],
      totalPages: 300,
      format: 'paperback',
      category: 'Fiction',
    },
    progress: { page: 10, percent: null },
    chapterTitles: ['One', 'Two'],
  };
}

/** The id of the first book. */
export function getBookId(phone: TestPhone) {
  return [...phone.state.library.books.keys()][0];
}

export function listNotes(phone: TestPhone) {
  return [...phone.state.library.notes.values()];
}

export function listSessions(phone: TestPhone) {
  return [...phone.state.library.sessions.values()];
}

export function buildNoteFields(phone: TestPhone, text: string): NoteFields {
  return {
    bookId: getBookId(phone),
    chapterId: null,
    kind: 'takeaway',
    text,
    aiSummary: null,
  };
}

export function addManualBook(phone: TestPhone, title: string) {
  return addBook(phone.app, buildDetails(title), MANUAL_SOURCE);
}

export function startReading(phone: TestPhone, plannedMin = 20) {
  return startSession(phone.app, getBookId(phone), plannedMin);
}

/** Types a valid page and note, unless `fields` replaces them. */
export function fillDraft(
  phone: TestPhone,
  fields: Partial<CheckInDraft> = {},
) {
  return updateDraft(phone.app, phone.state.openSession?.id ?? 'none', {
    progressInput: { text: '40', unit: 'pages' },
    note: NOTE,
    ...fields,
  });
}

/** A guest with one book, permission to block and a selection. */
export async function launchWithBook() {
  const phone = new TestPhone();
  await phone.launchApp();
  await continueAsGuest(phone.app);
  await saveSelection(phone.app, 'block', SELECTION);
  await addManualBook(phone, 'Middlemarch');
  return phone;
}

export async function launchWithSession() {
  const phone = await launchWithBook();
  await startReading(phone);
  return phone;
}

/** The 20 minutes have run out, and the check-in has a page, a note and the first chapter ticked. */
export async function launchWithDraft() {
  const phone = await launchWithSession();
  await phone.moveClock(20);
  await fillDraft(phone, {
    chapterIds: [...phone.state.library.chapters.keys()].slice(0, 1),
  });
  return phone;
}

export async function launchWithScore() {
  const phone = await launchWithDraft();
  await scoreCheckIn(phone.app);
  return phone;
}
