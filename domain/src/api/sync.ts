import { z } from 'zod';
import type { ChangeEntry } from '../changeEntries';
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
import { isSessionOpen } from '../session';

export const MAX_SYNC_RECORD_COUNT = 500;
const MAX_SYNC_BYTES = 1_000_000;

/** The `recordType` of a rejected record, by collection. */
export const RECORD_TYPE_NAMES: Record<ChangeEntry['collection'], string> = {
  books: 'book',
  chapters: 'chapter',
  notes: 'note',
  readingWindows: 'readingWindow',
  sessions: 'session',
  reviews: 'review',
  deletions: 'deletion',
  settings: 'settings',
};

/** An open session stays on its device. */
export const closedSessionSchema = sessionSchema.refine(
  session => !isSessionOpen(session),
);

export const changesSchema = z.object({
  books: z.array(bookSchema),
  chapters: z.array(chapterSchema),
  notes: z.array(noteSchema),
  readingWindows: z.array(readingWindowSchema),
  sessions: z.array(sessionSchema),
  reviews: z.array(reviewSchema),
  deletions: z.array(deletionSchema),
  settings: settingsSchema.nullable(),
}) satisfies z.ZodType<Changes>;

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
export type RejectedRecord = SyncResponse['rejectedRecords'][number];

/** The leading `entries` that fit in one sync request or response. */
export function takeSyncBatch<T extends ChangeEntry>(entries: T[]): T[] {
  const encoder = new TextEncoder();
  const batch: T[] = [];
  let byteCount = 0;
  for (const entry of entries.slice(0, MAX_SYNC_RECORD_COUNT)) {
    byteCount += encoder.encode(JSON.stringify(entry.record)).length;
    if (byteCount > MAX_SYNC_BYTES && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
