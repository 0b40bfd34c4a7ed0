import { z } from 'zod';
import type { Changes } from '../changes';
import {
  bookSchema,
  chapterSchema,
  deletionSchema,
  noteSchema,
  readingWindowSchema,
  reviewSchema,
  sessionSchema,
  settingsSchema,
} from '../records';

export const MAX_SYNC_RECORD_COUNT = 500;
export const MAX_SYNC_BYTES = 1_000_000;

export const changesSchema: z.ZodType<Changes> = z.object({
  books: z.array(bookSchema),
  chapters: z.array(chapterSchema),
  notes: z.array(noteSchema),
  readingWindows: z.array(readingWindowSchema),
  sessions: z.array(sessionSchema),
  reviews: z.array(reviewSchema),
  deletions: z.array(deletionSchema),
  settings: settingsSchema.nullable(),
});

export const syncResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  changes: changesSchema,
  rejectedRecords: z.array(
    z.object({
      recordType: z.string(),
      id: z.string().nullable(),
      code: z.string(),
    }),
  ),
});

export interface SyncRequest {
  since: string | null;
  changes: Partial<Changes>;
}

export type SyncResponse = z.infer<typeof syncResponseSchema>;
