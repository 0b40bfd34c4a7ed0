import { z } from 'zod';
import {
  MAX_AUTHOR_COUNT,
  MAX_AUTHOR_LENGTH,
  MAX_CATEGORY_LENGTH,
  MAX_CHAPTER_COUNT,
  MAX_CHAPTER_TITLE_LENGTH,
  MAX_DAILY_TARGET_MIN,
  MAX_FEEDBACK_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SESSION_MIN,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_PAGES,
  MIN_DAILY_TARGET_MIN,
  MIN_SESSION_MIN,
} from './limits';
import { createTextSchema } from './text';
import { localDateSchema, timestampSchema, timeZoneSchema } from './time';

const idSchema = z.guid().toLowerCase();
export const pageSchema = z.int().min(0).max(MAX_TOTAL_PAGES);
export const scoreSchema = z.int().min(0).max(100);
export const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1);
export const authorsSchema = z
  .array(createTextSchema(MAX_AUTHOR_LENGTH))
  .max(MAX_AUTHOR_COUNT);
export const chapterTitleSchema = createTextSchema(MAX_CHAPTER_TITLE_LENGTH);
export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH).min(1);
export const feedbackSchema = createTextSchema(MAX_FEEDBACK_LENGTH).min(1);

const minuteOfDaySchema = z.int().min(0).max(1439);
const dailyTargetSchema = z
  .int()
  .min(MIN_DAILY_TARGET_MIN)
  .max(MAX_DAILY_TARGET_MIN);

export const bookSchema = z
  .object({
    id: idSchema,
    title: titleSchema,
    authors: authorsSchema,
    isbn: createTextSchema(32).nullable().default(null),
    coverUrl: createTextSchema(2_000).nullable().default(null),
    format: z.enum(['paperback', 'hardcover', 'ebook', 'pdf']),
    /** Empty for a book without a category. */
    category: createTextSchema(MAX_CATEGORY_LENGTH),
    totalPages: pageSchema.min(1),
    currentPage: pageSchema,
    /** The percentage as typed; a book under 100 pages cannot derive it from `currentPage`. */
    currentPercent: z.int().min(0).max(100).nullable().default(null),
    /** The version of `currentPage` and `currentPercent`. Null means `updatedAt`. */
    progressUpdatedAt: timestampSchema.nullable().default(null),
    /** Null means pages. */
    progressUnit: z.enum(['pages', 'percent']).nullable().default(null),
    status: z.enum(['reading', 'finished', 'archived']),
    lastOpenedAt: timestampSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(
    book => book.currentPage <= book.totalPages,
    'currentPage must be <= totalPages',
  );

export const chapterSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  /** Zero-based position in the book. */
  index: z.int().min(0).max(MAX_CHAPTER_COUNT),
  /** Empty for an untitled chapter. */
  title: chapterTitleSchema,
  completed: z.boolean(),
  completedAt: timestampSchema.nullable().default(null),
  updatedAt: timestampSchema,
});

export const noteSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  chapterId: idSchema.nullable().default(null),
  sessionId: idSchema.nullable().default(null),
  kind: z.enum(['chapter', 'takeaway', 'session']),
  text: noteTextSchema,
  aiSummary: noteTextSchema.nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** The server's version that this text started from. Only sync sets it. */
  baseUpdatedAt: timestampSchema.nullable().default(null),
});

export const windowSlotSchema = z.enum(['morning', 'afternoon', 'evening']);

export const readingWindowSchema = z
  .object({
    id: windowSlotSchema,
    slot: windowSlotSchema,
    startMin: minuteOfDaySchema,
    endMin: minuteOfDaySchema,
    enabled: z.boolean(),
    updatedAt: timestampSchema,
  })
  .refine(window => window.id === window.slot, 'id must equal slot');

export const sessionSchema = z.object({
  id: idSchema,
  bookId: idSchema,
  plannedMin: z.int().min(MIN_SESSION_MIN).max(MAX_SESSION_MIN),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable().default(null),
  startPage: pageSchema,
  endPage: pageSchema.nullable().default(null),
  state: z.enum([
    'active',
    'awaitingCheckin',
    'scoring',
    'confirmed',
    'abandoned',
    'emergencyUnlocked',
  ]),
  focusScore: scoreSchema.nullable().default(null),
  comprehensionScore: scoreSchema.nullable().default(null),
  aiFeedback: feedbackSchema.nullable().default(null),
  noteId: idSchema.nullable().default(null),
  /** The day on which the session started, in the time zone where it started. */
  localDate: localDateSchema,
  /** The daily target in force on `localDate`. */
  dailyTargetMin: dailyTargetSchema,
  updatedAt: timestampSchema,
});

/** The recall state of a takeaway. Its `id` is the id of that note. */
export const reviewSchema = z.object({
  id: idSchema,
  /** Consecutive "Remembered" answers. */
  recallCount: z.int().min(0).max(100),
  reviewedDate: localDateSchema,
  updatedAt: timestampSchema,
});

export const settingsSchema = z.object({
  dailyTargetMin: dailyTargetSchema,
  timezone: timeZoneSchema,
  analyticsOptIn: z.boolean(),
  updatedAt: timestampSchema,
});

/** A tombstone. */
export const deletionSchema = z.object({
  recordType: z.enum(['book', 'chapter', 'note']),
  id: idSchema,
  deletedAt: timestampSchema,
});

export type Book = z.infer<typeof bookSchema>;
export type BookFormat = Book['format'];
export type BookStatus = Book['status'];
export type ProgressUnit = NonNullable<Book['progressUnit']>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Note = z.infer<typeof noteSchema>;
export type WindowSlot = z.infer<typeof windowSlotSchema>;
export type ReadingWindow = z.infer<typeof readingWindowSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Review = z.infer<typeof reviewSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Deletion = z.infer<typeof deletionSchema>;
