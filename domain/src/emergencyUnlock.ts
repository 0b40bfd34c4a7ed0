import { EMERGENCY_UNLOCKS_PER_MONTH } from './limits';
import type { Session } from './records';
import type { LocalDate } from './time';

/** The unlocks left in the calendar month of `date`. An unlock belongs to the month in which its session started. */
export function countEmergencyUnlocksLeft(
  sessions: Iterable<Session>,
  date: LocalDate,
): number {
  const month = date.slice(0, 'YYYY-MM'.length);
  const usedCount = [...sessions].filter(
    session =>
      session.state === 'emergencyUnlocked' &&
      session.localDate.startsWith(month),
  ).length;
  return Math.max(0, EMERGENCY_UNLOCKS_PER_MONTH - usedCount);
}
