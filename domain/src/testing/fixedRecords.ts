import type { Book, Chapter, Note, Session, WindowSlot } from '../records';
import { MINUTE_MS, type LocalDate } from '../time';
import * as builders from './recordBuilders';

// The records of one book, with fixed ids so that they refer to each other.

export const BOOK_ID = '00000000-0000-4000-8000-000000000001';
export const SESSION_ID = '00000000-0000-4000-8000-000000000002';
export const NOTE_ID = '00000000-0000-4000-8000-000000000003';
export const CREATED_AT = builders.getTimestamp(0);

/** The time `minutes` after `CREATED_AT`. */
export function getTimeAfter(minutes: number) {
  return new Date(Date.parse(CREATED_AT) + minutes * MINUTE_MS);
}

export function buildBook(fields: Partial<Book> = {}) {
  return builders.buildBook({ id: BOOK_ID, ...fields });
}

export function buildChapter(index: number, fields: Partial<Chapter> = {}) {
  return builders.buildChapter({
    id: `chapter-${index}`,
    bookId: BOOK_ID,
    index,
    title: '',
    ...fields,
  });
}

export function buildNote(fields: Partial<Note> = {}) {
  return builders.buildNote({
    id: NOTE_ID,
    bookId: BOOK_ID,
    text: 'Dorothea mistakes learning for wisdom.',
    ...fields,
  });
}

/** A confirmed, unscored session of `minutes` on `localDate`, under a target of 20 minutes. */
export function buildSession(
  localDate: LocalDate,
  minutes: number,
  fields: Partial<Session> = {},
) {
  const startedAt = `${localDate}T12:00:00.000Z`;
  return builders.buildSession({
    id: SESSION_ID,
    bookId: BOOK_ID,
    plannedMin: 180,
    startedAt,
    endedAt: new Date(
      Date.parse(startedAt) + minutes * MINUTE_MS,
    ).toISOString(),
    startPage: 10,
    endPage: 20,
    localDate,
    updatedAt: startedAt,
    ...fields,
  });
}

export function buildWindow(
  slot: WindowSlot,
  startHour: number,
  endHour: number,
) {
  return builders.buildWindow({
    id: slot,
    slot,
    startMin: startHour * 60,
    endMin: endHour * 60,
  });
}
