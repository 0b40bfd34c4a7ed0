import {
  closedSessionSchema,
  MAX_SYNC_RECORD_COUNT,
  RECORD_TYPE_NAMES,
  type RejectedRecord,
} from '@reading-focus/domain/api/sync';
import type { ChangeEntry } from '@reading-focus/domain/changeEntries';
import {
  COLLECTION_NAMES,
  RECORD_SCHEMAS,
} from '@reading-focus/domain/changes';
import { settingsSchema } from '@reading-focus/domain/records';
import { z } from 'zod';
import { cursorSchema, type Cursor } from './cursor';

/** `sentRecord` is the record as the client holds it, before its text and timestamps were normalized. */
export type PushedEntry = ChangeEntry & { sentRecord: object };

export interface ParsedSyncRequest {
  since: Cursor;
  entries: PushedEntry[];
  rejectedRecords: RejectedRecord[];
}

const ENTRY_SCHEMAS = {
  ...RECORD_SCHEMAS,
  sessions: closedSessionSchema,
  settings: settingsSchema,
};

const rejectedIdSchema = z.object({ id: z.string().max(100) });
const recordListSchema = z.array(z.unknown()).nullish();

// Records are validated one by one afterwards, so that an invalid one does not fail the request.
const unvalidatedChangesSchema = z
  .object({
    books: recordListSchema,
    chapters: recordListSchema,
    notes: recordListSchema,
    readingWindows: recordListSchema,
    sessions: recordListSchema,
    reviews: recordListSchema,
    deletions: recordListSchema,
    settings: z.unknown().optional(),
  })
  .superRefine((changes, context) => {
    const recordCount = COLLECTION_NAMES.reduce(
      (count, collection) => count + (changes[collection]?.length ?? 0),
      0,
    );
    if (recordCount > MAX_SYNC_RECORD_COUNT) {
      context.addIssue(
        `must have at most ${MAX_SYNC_RECORD_COUNT} records, but has ${recordCount}`,
      );
    }
  });

export const syncRequestSchema = z
  .object({ since: cursorSchema, changes: unvalidatedChangesSchema.nullish() })
  .transform(({ since, changes }): ParsedSyncRequest => {
    const entries: PushedEntry[] = [];
    const rejectedRecords: RejectedRecord[] = [];

    function validateRecord(
      collection: ChangeEntry['collection'],
      sentRecord: unknown,
    ): void {
      const { data: record } = ENTRY_SCHEMAS[collection].safeParse(sentRecord);
      if (record) {
        entries.push({ collection, record, sentRecord } as PushedEntry);
      } else {
        rejectedRecords.push({
          recordType: RECORD_TYPE_NAMES[collection],
          id: rejectedIdSchema.safeParse(sentRecord).data?.id ?? null,
          code: 'invalid_record',
        });
      }
    }

    for (const collection of COLLECTION_NAMES) {
      changes?.[collection]?.forEach(record =>
        validateRecord(collection, record),
      );
    }
    if (changes?.settings !== undefined && changes.settings !== null) {
      validateRecord('settings', changes.settings);
    }
    return { since, entries, rejectedRecords };
  });
