import moment from 'moment';
import { z } from 'zod';

/** ISO 8601 in UTC with milliseconds, so that string order is time order. */
export type Timestamp = string;

/** A calendar day, `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const CANONICAL_TIMESTAMP_LENGTH = '1970-01-01T00:00:00.000Z'.length;

function isAfterEpoch(dateOrTimestamp: string): boolean {
  return dateOrTimestamp >= '1970';
}

function normalizeTimestamp(value: string): Timestamp {
  return value.length === CANONICAL_TIMESTAMP_LENGTH
    ? value
    : new Date(value).toISOString();
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timestampSchema = z.iso
  .datetime({ abort: true })
  .refine(isAfterEpoch, 'must be in 1970 or later')
  .overwrite(normalizeTimestamp);

export const localDateSchema = z.iso
  .date()
  .refine(isAfterEpoch, 'must be in 1970 or later');

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isTimeZone, 'must be an IANA time zone');

/** The calendar day of `time` in the time zone of the process. */
export function getLocalDate(time: Date | Timestamp): LocalDate {
  return moment(time).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment
    .utc(Date.parse(date))
    .add(dayCount, 'days')
    .format(LOCAL_DATE_FORMAT);
}

/** Calendar days from `from` to `to`; negative when `to` is earlier. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  // A date without a time parses as UTC, where every day has 24 hours.
  return (Date.parse(to) - Date.parse(from)) / (24 * 60 * MINUTE_MS);
}

/** The version of an edit made at `now`: later than `previous` even if the clock moved back. */
export function getNextTimestamp(previous: Timestamp, now: Date): Timestamp {
  return new Date(
    Math.max(now.getTime(), Date.parse(previous) + 1),
  ).toISOString();
}

/** Applies a user's edit to `record` and advances its `updatedAt`. */
export function editRecord<T extends { updatedAt: Timestamp }>(
  record: T,
  fields: Partial<T>,
  now: Date,
): T {
  return {
    ...record,
    ...fields,
    updatedAt: getNextTimestamp(record.updatedAt, now),
  };
}
