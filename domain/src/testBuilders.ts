import type {
  Book,
  Chapter,
  Note,
  ReadingWindow,
  Session,
  WindowSlot,
} from './records';
import { MINUTE_MS, type LocalDate } from './time';

export const BOOK_ID = '00000000-0000-4000-8000-000000000001';
export const SESSION_ID = '00000000-0000-4000-8000-000000000002';
export const NOTE_ID = '00000000-0000-4000-8000-000000000003';
export const CREATED_AT = '2025-03-01T12:00:00.000Z';

/** The time `minutes` after `CREATED_AT`. */
export function getTimeAfter(minutes: number): Date {
  return new Date(Date.parse(CREATED_AT) + minutes * MINUTE_MS);
}

export function buildBook(fields: Partial<Book> = {}): Book {
  return {
    id: BOOK_ID,
    title: 'Middlemarch',
    authors: ['George Eliot'],
    isbn: null,
    coverUrl: null,
    format: 'paperback',
    category: 'Fiction',
    totalPages: 300,
    currentPage: 10,
    currentPercent: null,
    progressUpdatedAt: CREATED_AT,
    progressUnit: null,
    status: 'reading',
    lastOpenedAt: CREATED_AT,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildChapter(
  index: number,
  fields: Partial<Chapter> = {},
): Chapter {
  return {
    id: `chapter-${index}`,
    bookId: BOOK_ID,
    index,
    title: '',
    completed: false,
    completedAt: null,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildNote(fields: Partial<Note> = {}): Note {
  return {
    id: NOTE_ID,
    bookId: BOOK_ID,
    chapterId: null,
    sessionId: null,
    kind: 'takeaway',
    text: 'Dorothea mistakes learning for wisdom.',
    aiSummary: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    baseUpdatedAt: null,
    ...fields,
  };
}

/** A confirmed, unscored session of `minutes` on `localDate`, under a target of 20 minutes. */
export function buildSession(
  localDate: LocalDate,
  minutes: number,
  fields: Partial<Session> = {},
): Session {
  const startedAt = `${localDate}T12:00:00.000Z`;
  return {
    id: SESSION_ID,
    bookId: BOOK_ID,
    plannedMin: 180,
    startedAt,
    endedAt: new Date(
      Date.parse(startedAt) + minutes * MINUTE_MS,
    ).toISOString(),
    startPage: 10,
    endPage: 20,
    state: 'confirmed',
    focusScore: null,
    comprehensionScore: null,
    aiFeedback: null,
    noteId: null,
    localDate,
    dailyTargetMin: 20,
    updatedAt: startedAt,
    ...fields,
  };
}

export function buildWindow(
  slot: WindowSlot,
  startHour: number,
  endHour: number,
): ReadingWindow {
  return {
    id: slot,
    slot,
    startMin: startHour * 60,
    endMin: endHour * 60,
    enabled: true,
    updatedAt: CREATED_AT,
  };
}
