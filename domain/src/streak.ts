import type { Session } from './records';
import { getCreditedMinutes } from './session';
import { addDays, countDaysBetween, type LocalDate } from './time';

export interface ReadingDay {
  minutes: number;
  /** The lowest target among the day's sessions. */
  targetMin: number;
  hasEmergencyUnlock: boolean;
}

export type ReadingDays = ReadonlyMap<LocalDate, ReadingDay>;

export interface Streak {
  current: number;
  longest: number;
  lastQualifiedDate: LocalDate | null;
}

/** Totals `sessions` by the local date that each one stores, so travel never moves a session to another day. */
export function getReadingDays(sessions: Iterable<Session>): ReadingDays {
  const days = new Map<LocalDate, ReadingDay>();
  for (const session of sessions) {
    const day = days.get(session.localDate) ?? {
      minutes: 0,
      targetMin: Infinity,
      hasEmergencyUnlock: false,
    };
    days.set(session.localDate, {
      minutes: day.minutes + getCreditedMinutes(session),
      targetMin: Math.min(day.targetMin, session.dailyTargetMin),
      hasEmergencyUnlock:
        day.hasEmergencyUnlock || session.state === 'emergencyUnlocked',
    });
  }
  return days;
}

export function getDayMinutes(days: ReadingDays, date: LocalDate): number {
  return days.get(date)?.minutes ?? 0;
}

export function isDayQualified(days: ReadingDays, date: LocalDate): boolean {
  const day = days.get(date);
  return (
    day !== undefined && day.minutes >= day.targetMin && !day.hasEmergencyUnlock
  );
}

/** Yesterday's run stays alive for as long as today can still qualify. */
export function isStreakAlive(
  days: ReadingDays,
  lastQualifiedDate: LocalDate | null,
  today: LocalDate,
): boolean {
  const earliestLiveDate = addDays(
    today,
    days.get(today)?.hasEmergencyUnlock ? 1 : -1,
  );
  return lastQualifiedDate !== null && lastQualifiedDate >= earliestLiveDate;
}

export function getStreak(days: ReadingDays, today: LocalDate): Streak {
  // After a flight across the date line, the last reading day can be tomorrow. Later dates come from a wrong clock.
  const tomorrow = addDays(today, 1);
  const qualifiedDates = [...days.keys()]
    .filter(date => date <= tomorrow && isDayQualified(days, date))
    .sort();

  let runLength = 0;
  let longest = 0;
  let lastQualifiedDate: LocalDate | null = null;
  for (const date of qualifiedDates) {
    const isConsecutive =
      lastQualifiedDate !== null &&
      countDaysBetween(lastQualifiedDate, date) === 1;
    runLength = isConsecutive ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    lastQualifiedDate = date;
  }

  const isAlive = isStreakAlive(days, lastQualifiedDate, today);
  return { current: isAlive ? runLength : 0, longest, lastQualifiedDate };
}
