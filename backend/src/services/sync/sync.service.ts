import {
  MAX_SYNC_RECORD_COUNT,
  takeSyncBatch,
  type SyncResponse,
} from '@reading-focus/domain/api/sync';
import {
  excludeEntries,
  groupEntries,
} from '@reading-focus/domain/changeEntries';
import type { Queryable } from '../../database/pool';
import { withTransaction } from '../../database/transaction';
import type { AppDependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import { encodeCursor, type Cursor } from './cursor';
import { isInHistory, lockHead, readHead } from './history.repository';
import { applyPush, type PushResult } from './push';
import { readChangeFeed } from './records.repository';
import type { ParsedSyncRequest } from './syncRequest';

export type SyncDependencies = Pick<AppDependencies, 'pool' | 'clock'>;

async function validateCursor(
  database: Queryable,
  userId: string,
  since: Cursor,
  head: Cursor,
): Promise<void> {
  if (!(await isInHistory(database, userId, since, head))) {
    throw new HttpError(
      'cursor_expired',
      "since is not in this account's history; push every record with since set to null",
    );
  }
}

/** The corrections come first, and the change feed fills the rest of the response. */
async function buildResponse(
  database: Queryable,
  userId: string,
  { since, rejectedRecords }: ParsedSyncRequest,
  { head, corrections, lastUnseenChangeNumber }: PushResult,
): Promise<SyncResponse> {
  const feed = await readChangeFeed(database, userId, {
    after: since.changeNumber,
    through: lastUnseenChangeNumber,
    // One more than fits, to learn where the next page starts.
    limit: MAX_SYNC_RECORD_COUNT + 1,
  });
  const unseenEntries = excludeEntries(feed, corrections);
  const page = takeSyncBatch([...corrections, ...unseenEntries]);
  const nextEntry = unseenEntries[page.length - corrections.length];
  return {
    cursor: encodeCursor(
      nextEntry
        ? { ...head, changeNumber: Number(nextEntry.changeNumber) - 1 }
        : head,
    ),
    hasMore: nextEntry !== undefined,
    changes: groupEntries(page),
    rejectedRecords,
  };
}

export async function syncChanges(
  { pool, clock }: SyncDependencies,
  userId: string,
  request: ParsedSyncRequest,
): Promise<SyncResponse> {
  if (request.entries.length === 0) {
    // A pull needs no lock: a record that changes after `head` was read gets a number beyond it.
    const head = await readHead(pool, userId);
    await validateCursor(pool, userId, request.since, head);
    return buildResponse(pool, userId, request, {
      head,
      corrections: [],
      lastUnseenChangeNumber: head.changeNumber,
    });
  }

  return withTransaction(pool, async client => {
    const head = await lockHead(client, userId);
    if (!head) {
      throw new HttpError('unauthorized', 'the account was deleted');
    }
    await validateCursor(client, userId, request.since, head);
    const result = await applyPush(
      client,
      userId,
      head,
      request.entries,
      clock.getCurrentTime(),
    );
    return buildResponse(client, userId, request, result);
  });
}
