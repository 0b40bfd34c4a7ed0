import { sortNewestFirst } from './ordering';
import type { Note } from './records';
import { normalizeSearchText } from './searchText';
import { sanitizeText } from './text';

type NewNote = Pick<Note, 'id' | 'bookId' | 'kind' | 'text'> &
  Partial<Pick<Note, 'chapterId' | 'sessionId' | 'aiSummary'>>;

export function createNote({ text, ...fields }: NewNote, now: Date): Note {
  return {
    chapterId: null,
    sessionId: null,
    aiSummary: null,
    ...fields,
    text: sanitizeText(text),
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    baseUpdatedAt: null,
  };
}

/** The accepted rewrite if there is one, else the user's own text. */
export function getDisplayText(note: Note): string {
  return note.aiSummary ?? note.text;
}

/** Newest first. */
export function listBookNotes(notes: Iterable<Note>, bookId: string): Note[] {
  return sortNewestFirst(
    [...notes].filter(note => note.bookId === bookId),
    note => note.createdAt,
  );
}

// A note object never changes, so its normalized text is computed once.
const searchTextCache = new WeakMap<Note, string[]>();

function getSearchTexts(note: Note): string[] {
  let searchTexts = searchTextCache.get(note);
  if (!searchTexts) {
    searchTexts = (
      note.aiSummary ? [note.text, note.aiSummary] : [note.text]
    ).map(normalizeSearchText);
    searchTextCache.set(note, searchTexts);
  }
  return searchTexts;
}

/** Does the slow part of the first `searchNotes` call in advance. */
export function indexNotes(notes: Iterable<Note>): void {
  for (const note of notes) {
    getSearchTexts(note);
  }
}

/** The notes that contain every word of `query`, ignoring case, accents and punctuation. Newest first. */
export function searchNotes(notes: Iterable<Note>, query: string): Note[] {
  const normalizedQuery = normalizeSearchText(query);
  const words = normalizedQuery.split(' ');
  // Normalizing removes emoji and symbols, so a query of nothing else is matched as typed.
  const matches = [...notes].filter(note =>
    normalizedQuery === ''
      ? note.text.includes(query.trim())
      : getSearchTexts(note).some(text =>
          words.every(word => text.includes(word)),
        ),
  );
  return sortNewestFirst(matches, note => note.createdAt);
}

/** Whether `text` is one of `notes` again, apart from case, accents, punctuation and spacing. */
export function repeatsEarlierNote(text: string, notes: Note[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return (
    normalizedText !== '' &&
    notes.some(note => getSearchTexts(note).includes(normalizedText))
  );
}
