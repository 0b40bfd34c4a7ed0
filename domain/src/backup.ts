import { z } from 'zod';
import { changesSchema, closedSessionSchema } from './api/sync';
import { listRecords, type Library } from './library';

export const MAX_BACKUP_BYTES = 100_000_000;

const BACKUP_FORMAT = 'reading-focus-backup';
const BACKUP_VERSION = 1;
const FILE_PREFIX = `{"format":"${BACKUP_FORMAT}"`;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

// Without tombstones, because a restore never removes a record.
const bodySchema = z.object({
  records: changesSchema
    .omit({ deletions: true })
    .extend({ sessions: z.array(closedSessionSchema) }),
});

export type BackupRecords = z.infer<typeof bodySchema>['records'];

export type BackupErrorCause =
  'truncated' | 'foreign' | 'newerVersion' | 'invalidRecord';

type ParsedBackup =
  | { records: BackupRecords; cause?: undefined }
  | { records?: undefined; cause: BackupErrorCause };

export function serializeBackup(library: Library, now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    records: { ...listRecords(library), deletions: undefined },
  });
}

/** Validates the whole file, so that one invalid record refuses it before anything is restored. */
export function parseBackup(fileText: string): ParsedBackup {
  // `trim` also removes a byte order mark.
  const json = fileText.trim();
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    const isBackup =
      json.includes(BACKUP_FORMAT) || FILE_PREFIX.startsWith(json);
    return { cause: isBackup ? 'truncated' : 'foreign' };
  }

  const { data: header } = headerSchema.safeParse(content);
  if (!header) {
    return { cause: 'foreign' };
  }
  if (header.version > BACKUP_VERSION) {
    return { cause: 'newerVersion' };
  }
  return bodySchema.safeParse(content).data ?? { cause: 'invalidRecord' };
}
