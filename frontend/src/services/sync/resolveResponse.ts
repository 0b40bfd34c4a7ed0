import {
  RECORD_TYPE_NAMES,
  type SyncResponse,
} from '@reading-focus/domain/api/sync';
import {
  getEntryKey,
  groupEntries,
  listEntries,
  type ChangeEntry,
} from '@reading-focus/domain/changeEntries';
import type { Changes } from '@reading-focus/domain/changes';
import type { Library } from '@reading-focus/domain/library';
import { findTombstone } from '@reading-focus/domain/merge';
import { getNoteTextId } from '@reading-focus/domain/mergeNote';
import { mergeFreshSettings } from '@reading-focus/domain/mergeSettings';
import type { Session } from '@reading-focus/domain/records';
import type { Timestamp } from '@reading-focus/domain/time';

/** The profile when the response arrives, which may have been edited since the request. */
interface LocalState {
  library: Library;
  pendingRecords: ReadonlyMap<string, ChangeEntry>;
  openSession: Session | null;
  lastSyncedAt: Timestamp | null;
  unconfirmedTextIds: string[];
  deferredChanges: Changes | null;
}

interface Resolution {
  syncedChanges: Changes;
  rejectedChanges: Changes;
  /** Unsent edits that were rebased onto the server's version. */
  changes: Changes;
  deferredChanges: Changes | null;
}

function isRejected(
  { collection, record }: ChangeEntry,
  response: SyncResponse,
): boolean {
  return response.rejectedRecords.some(
    ({ recordType, id }) =>
      recordType === RECORD_TYPE_NAMES[collection] &&
      (collection === 'settings' || id === record.id),
  );
}

/** A check-in needs its book, with at least the pages that it had. */
function preventsCheckIn(
  { library, openSession }: LocalState,
  { collection, record }: ChangeEntry,
): boolean {
  const book = openSession && library.books.get(openSession.bookId);
  if (!book || collection === 'settings' || record.id !== book.id) {
    return false;
  }
  return (
    collection === 'deletions' ||
    (collection === 'books' && record.totalPages < book.totalPages)
  );
}

/** The next edit of a note starts from the version that the server has. */
function adoptEntry(entry: ChangeEntry): ChangeEntry {
  return entry.collection === 'notes'
    ? {
        collection: 'notes',
        record: { ...entry.record, baseUpdatedAt: entry.record.updatedAt },
      }
    : entry;
}

/** Most unsent edits need no rebase: the server merges them with its version when they are pushed. */
function rebaseEdit(
  local: LocalState,
  edit: ChangeEntry,
  server: ChangeEntry,
): ChangeEntry[] {
  // The server holds this device's own earlier text, which the edit replaced knowingly.
  if (
    edit.collection === 'notes' &&
    server.collection === 'notes' &&
    local.unconfirmedTextIds.includes(getNoteTextId(server.record))
  ) {
    return [
      {
        collection: 'notes',
        record: { ...edit.record, baseUpdatedAt: server.record.updatedAt },
      },
    ];
  }
  if (
    edit.collection === 'settings' &&
    server.collection === 'settings' &&
    local.lastSyncedAt === null
  ) {
    return [
      {
        collection: 'settings',
        record: mergeFreshSettings(server.record, edit.record),
      },
    ];
  }
  return [];
}

/** Decides what to store after `pushedEntries` were answered with `response`. */
export function resolveResponse(
  local: LocalState,
  pushedEntries: ChangeEntry[],
  response: SyncResponse,
): Resolution {
  const pushedRecords = new Set(pushedEntries.map(entry => entry.record));
  function findUnpushedEdit(entry: ChangeEntry): ChangeEntry | undefined {
    const pending = local.pendingRecords.get(getEntryKey(entry));
    return pending && !pushedRecords.has(pending.record) ? pending : undefined;
  }
  const isLive = (entry: ChangeEntry): boolean =>
    !findTombstone(local.library, entry);

  // Oldest first. The server stored each accepted record as pushed, unless the response has another version.
  const serverEntries = [
    ...listEntries(local.deferredChanges ?? {}),
    ...pushedEntries.filter(entry => !isRejected(entry, response)),
    ...listEntries(response.changes),
  ];
  const synced = new Map<string, ChangeEntry>();
  const rebased = new Map<string, ChangeEntry[]>();
  const deferred = new Map<string, ChangeEntry>();
  for (const entry of serverEntries.filter(isLive)) {
    const key = getEntryKey(entry);
    const edit = findUnpushedEdit(entry);
    deferred.delete(key);
    if (edit) {
      rebased.set(key, rebaseEdit(local, edit, entry));
    } else if (preventsCheckIn(local, entry)) {
      deferred.set(key, entry);
    } else {
      synced.set(key, adoptEntry(entry));
    }
  }

  return {
    syncedChanges: groupEntries([...synced.values()]),
    rejectedChanges: groupEntries(
      pushedEntries.filter(
        entry =>
          isRejected(entry, response) &&
          isLive(entry) &&
          !findUnpushedEdit(entry),
      ),
    ),
    changes: groupEntries([...rebased.values()].flat()),
    deferredChanges:
      deferred.size > 0 ? groupEntries([...deferred.values()]) : null,
  };
}
