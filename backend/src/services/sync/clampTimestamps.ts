import {
  findEntry,
  type ChangeEntry,
} from '@reading-focus/domain/changeEntries';
import type { Library } from '@reading-focus/domain/library';
import {
  getNextTimestamp,
  MINUTE_MS,
  type Timestamp,
} from '@reading-focus/domain/time';
import type { PoolClient } from 'pg';
import { findClampedTimes, saveClampedTimes } from './history.repository';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

// Without `startedAt` and `endedAt`: they decide no merge, and clamping them would erase the session's minutes.
// Without `baseUpdatedAt`: clamped, it could name a version that the editor never saw, and hide a conflict.
const CLAMPED_FIELDS = [
  'updatedAt',
  'progressUpdatedAt',
  'lastOpenedAt',
  'createdAt',
  'completedAt',
  'deletedAt',
] as const;

type TimestampFields = Partial<
  Record<(typeof CLAMPED_FIELDS)[number], Timestamp | null>
>;

function listTimestamps({ record }: { record: TimestampFields }): Timestamp[] {
  return CLAMPED_FIELDS.map(field => record[field]).filter(
    time => typeof time === 'string',
  );
}

function replaceTimestamps<T extends { record: TimestampFields }>(
  entry: T,
  replacements: Map<Timestamp, Timestamp>,
): T {
  const record: TimestampFields = { ...entry.record };
  for (const field of CLAMPED_FIELDS) {
    record[field] &&= replacements.get(record[field]) ?? record[field];
  }
  return { ...entry, record };
}

/** Dates the edits of a device whose clock is too far ahead as if they were made on arrival. */
export async function clampTimestamps(
  client: PoolClient,
  userId: string,
  entries: ChangeEntry[],
  stored: Library,
  now: Date,
): Promise<ChangeEntry[]> {
  const limit = new Date(now.getTime() + MAX_CLOCK_SKEW_MS).toISOString();
  const isAhead = (time: Timestamp): boolean => time > limit;
  const futureEntries = entries.filter(entry =>
    listTimestamps(entry).some(isAhead),
  );
  if (futureEntries.length > 0) {
    // An edit must not lose to the version that it replaces, which may be slightly ahead of `now`.
    const clampedTime = futureEntries
      .flatMap(entry => findEntry(stored, entry) ?? [])
      .flatMap(listTimestamps)
      .reduce(
        (latest, storedTime) => getNextTimestamp(storedTime, new Date(latest)),
        now.toISOString(),
      );
    const futureTimes = futureEntries.flatMap(listTimestamps).filter(isAhead);
    await saveClampedTimes(client, userId, futureTimes, clampedTime);
  }

  // A replay is clamped as its first push was, even once its timestamps are no longer ahead.
  const possibleReplays = entries.filter(entry => findEntry(stored, entry));
  const replacements = await findClampedTimes(
    client,
    userId,
    [...futureEntries, ...possibleReplays].flatMap(listTimestamps),
  );
  return replacements.size === 0
    ? entries
    : entries.map(entry => replaceTimestamps(entry, replacements));
}
