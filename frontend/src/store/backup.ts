import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type BackupErrorCause,
  type BackupRecords,
} from '@reading-focus/domain/backup';
import { mergeBackup } from '@reading-focus/domain/backupRestore';
import { listEntries } from '@reading-focus/domain/changeEntries';
import { getLocalDate } from '@reading-focus/domain/time';
import type { AppContext } from './appContext';
import { mergeIntoProfile } from './persistence';

export type RestoreResult =
  | { outcome: 'cancelled' }
  | { outcome: 'restored'; changedRecordCount: number }
  | {
      outcome: 'refused';
      cause: BackupErrorCause | 'oversized' | 'sessionOpen';
    };

export async function exportBackup(app: AppContext): Promise<void> {
  const now = app.services.clock.getCurrentTime();
  await app.services.fileSharing.shareFile({
    name: `reading-focus-backup-${getLocalDate(now)}.json`,
    mimeType: 'application/json',
    content: serializeBackup(app.store.getState().library, now),
  });
}

async function restoreRecords(
  app: AppContext,
  records: BackupRecords,
): Promise<RestoreResult> {
  // A session may have started while the file was being read.
  let result: RestoreResult = { outcome: 'refused', cause: 'sessionOpen' };
  await mergeIntoProfile(app, ({ library, openSession }) => {
    if (openSession) {
      return {};
    }
    const now = app.services.clock.getCurrentTime();
    const changes = mergeBackup(library, records, now);
    const changedRecordCount = listEntries(changes).length;
    result = { outcome: 'restored', changedRecordCount };
    return changes;
  });
  return result;
}

/** Rejects if storage fails. Restoring the same file again then writes the remaining records. */
export async function restoreBackup(app: AppContext): Promise<RestoreResult> {
  if (app.store.getState().openSession) {
    return { outcome: 'refused', cause: 'sessionOpen' };
  }
  const file = await app.services.fileSharing.pickFile();
  if (!file) {
    return { outcome: 'cancelled' };
  }
  if (file.byteCount > MAX_BACKUP_BYTES) {
    return { outcome: 'refused', cause: 'oversized' };
  }
  const { records, cause } = parseBackup(await file.readText());
  return records ? restoreRecords(app, records) : { outcome: 'refused', cause };
}
