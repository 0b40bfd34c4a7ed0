import { createBook } from '@reading-focus/domain/books';
import type { Changes } from '@reading-focus/domain/changes';
import { deriveId } from '@reading-focus/domain/derivedId';
import {
  DEFAULT_DAILY_TARGET_MIN,
  MIN_SESSION_MIN,
} from '@reading-focus/domain/limits';
import { createNote } from '@reading-focus/domain/notes';
import type {
  Book,
  Chapter,
  Note,
  Session,
} from '@reading-focus/domain/records';
import { getLocalDate } from '@reading-focus/domain/time';
import moment from 'moment';
import { SAMPLE_BOOKS } from './sampleBooks';

export interface LibrarySize {
  bookCount: number;
  sessionCount: number;
  /** Each session has a note; the rest are takeaways and chapter notes. */
  noteCount: number;
  dayCount: number;
}

export const LIBRARY_SIZES = {
  Sample: { bookCount: 5, sessionCount: 90, noteCount: 100, dayCount: 100 },
  'Five years': {
    bookCount: 300,
    sessionCount: 2_000,
    noteCount: 3_000,
    dayCount: 1_825,
  },
  'Ten times that': {
    bookCount: 3_000,
    sessionCount: 20_000,
    noteCount: 30_000,
    dayCount: 1_825,
  },
} satisfies Record<string, LibrarySize>;

const CHAPTERS_PER_BOOK = 10;
const READING_BOOK_COUNT = 4;
/** The latest sessions fall on consecutive days, ending yesterday. */
const STREAK_LENGTH = 12;

/** The same for the same arguments, so that loading a library twice adds nothing. */
function createSampleId(collection: string, index: number): string {
  return deriveId(`sample-${collection}`, String(index));
}

/** Varies from `minimum` to `maximum` with `index`, the same on every run. */
function varyNumber(index: number, minimum: number, maximum: number): number {
  return (
    minimum +
    Math.floor(
      ((Math.abs(Math.sin(index + 1)) * 10_000) % 1) * (maximum - minimum + 1),
    )
  );
}

function getCyclicItem<T>(items: T[], index: number): T {
  return items[index % items.length] as T;
}

function createList<T>(length: number, createItem: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => createItem(index));
}

function createSampleBook(index: number, now: Date): Book {
  const { title, authors, category, format, totalPages } = getCyclicItem(
    SAMPLE_BOOKS,
    index,
  );
  const isReading = index < READING_BOOK_COUNT;
  const page = isReading
    ? Math.floor((totalPages * (index + 2)) / 6)
    : totalPages;
  const book = createBook(
    { id: createSampleId('book', index), isbn: null, coverUrl: null },
    {
      fields: {
        title: index < SAMPLE_BOOKS.length ? title : `${title} ${index}`,
        authors,
        category,
        format,
        totalPages,
      },
      progress: { page, percent: null },
      chapterTitles: [],
    },
    moment(now)
      .subtract(index + 1, 'days')
      .toDate(),
  );
  return { ...book, status: isReading ? 'reading' : 'finished' };
}

function createSampleChapters(book: Book): Chapter[] {
  return createList(CHAPTERS_PER_BOOK, index => {
    const completed =
      (index + 1) / CHAPTERS_PER_BOOK <= book.currentPage / book.totalPages;
    return {
      id: createSampleId(book.id, index),
      bookId: book.id,
      index,
      title: '',
      completed,
      completedAt: completed ? book.updatedAt : null,
      updatedAt: book.updatedAt,
    };
  });
}

function createSampleSession(
  index: number,
  book: Book,
  size: LibrarySize,
  now: Date,
): Session {
  const isInStreak = index < STREAK_LENGTH;
  const daysAgo = isInStreak
    ? index + 1
    : varyNumber(index, STREAK_LENGTH + 2, size.dayCount);
  const start = moment(now)
    .subtract(daysAgo, 'days')
    .hour(20)
    .minute(index % 60);
  const plannedMin = varyNumber(
    index * 3,
    isInStreak ? DEFAULT_DAILY_TARGET_MIN : MIN_SESSION_MIN,
    36,
  );
  const endedAt = start.clone().add(plannedMin, 'minutes').toISOString();
  const pageCount = Math.round(plannedMin / 2);
  const endPage = Math.max(
    pageCount,
    Math.round(book.currentPage * (1 - (daysAgo - 1) / size.dayCount)),
  );
  const isScored = index % 9 !== 1;
  return {
    id: createSampleId('session', index),
    bookId: book.id,
    plannedMin,
    startedAt: start.toISOString(),
    endedAt,
    startPage: endPage - pageCount,
    endPage,
    state: 'confirmed',
    focusScore: isScored ? varyNumber(index * 5, 68, 94) : null,
    comprehensionScore: isScored ? varyNumber(index * 7, 52, 84) : null,
    aiFeedback: isScored
      ? 'Sample feedback: specific, and in your own words.'
      : null,
    noteId: createSampleId('note', index),
    localDate: getLocalDate(start.toDate()),
    dailyTargetMin: DEFAULT_DAILY_TARGET_MIN,
    updatedAt: endedAt,
  };
}

function createSampleNote(index: number, sessions: Session[]): Note {
  const session = getCyclicItem(sessions, index);
  const { noteTexts } = getCyclicItem(SAMPLE_BOOKS, index);
  const fields = {
    id: createSampleId('note', index),
    bookId: session.bookId,
    text: getCyclicItem(noteTexts, Math.floor(index / SAMPLE_BOOKS.length)),
  };
  const createdAt = new Date(session.updatedAt);
  return index < sessions.length
    ? createNote(
        { ...fields, kind: 'session', sessionId: session.id },
        createdAt,
      )
    : createNote(
        { ...fields, kind: index % 2 === 0 ? 'chapter' : 'takeaway' },
        createdAt,
      );
}

export function createSampleLibrary(
  size: LibrarySize,
  now: Date,
): Partial<Changes> {
  const books = createList(size.bookCount, index =>
    createSampleBook(index, now),
  );
  const sessions = createList(size.sessionCount, index =>
    createSampleSession(index, getCyclicItem(books, index), size, now),
  );
  return {
    books,
    chapters: books.flatMap(createSampleChapters),
    sessions,
    notes: createList(size.noteCount, index =>
      createSampleNote(index, sessions),
    ),
  };
}
