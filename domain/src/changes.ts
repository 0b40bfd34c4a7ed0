import type { z } from 'zod';
import {
  bookSchema,
  chapterSchema,
  deletionSchema,
  noteSchema,
  readingWindowSchema,
  reviewSchema,
  sessionSchema,
  type Book,
  type Chapter,
  type Deletion,
  type Note,
  type ReadingWindow,
  type Review,
  type Session,
  type Settings,
} from './records';

/** The record type of each collection. */
export interface RecordTypes {
  books: Book;
  chapters: Chapter;
  notes: Note;
  readingWindows: ReadingWindow;
  sessions: Session;
  reviews: Review;
  deletions: Deletion;
}

export type CollectionName = keyof RecordTypes;

export const RECORD_SCHEMAS: {
  [Name in CollectionName]: z.ZodType<RecordTypes[Name]>;
} = {
  books: bookSchema,
  chapters: chapterSchema,
  notes: noteSchema,
  readingWindows: readingWindowSchema,
  sessions: sessionSchema,
  reviews: reviewSchema,
  deletions: deletionSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordLists = { [Name in CollectionName]: RecordTypes[Name][] };

/** Records to insert or replace: the result of a user's action, a sync call or a restore. */
export type Changes = RecordLists & { settings: Settings | null };

/** Completes `changes` with an empty value for each missing key. */
export function createChanges(changes: Partial<Changes> = {}): Changes {
  return {
    books: [],
    chapters: [],
    notes: [],
    readingWindows: [],
    sessions: [],
    reviews: [],
    deletions: [],
    settings: null,
    ...changes,
  };
}
