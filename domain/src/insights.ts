import moment from 'moment';
import type { Score } from './api/ai';
import { sumNumbers } from './numbers';
import type { Session } from './records';
import { getSessionScore } from './session';
import { getDayMinutes, isDayQualified, type ReadingDays } from './streak';
import { addDays, countDaysBetween, type LocalDate } from './time';

export const CONSISTENCY_DAY_COUNT = 30;
export const MIN_TREND_SCORE_COUNT = 3;
const MAX_TREND_SCORE_COUNT = 20;
const CHARTED_WEEK_COUNT = 8;

export interface WeeklyMinutes {
  weekStart: LocalDate;
  minutes: number;
}

/** 0: no reading. 1: under half of the target. 2: more. 3: the day qualified. */
export type HeatLevel = 0 | 1 | 2 | 3;

function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** The Monday of the week that lies `weeksAgo` weeks before the week of `date`. */
export function getWeekStart(date: LocalDate, weeksAgo = 0): LocalDate {
  return addDays(
    date,
    1 - moment.utc(Date.parse(date)).isoWeekday() - 7 * weeksAgo,
  );
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return listDates(weekStart, 7);
}

/** The weeks from the first reading day to `today`, both included. */
export function countWeeksOfHistory(
  days: ReadingDays,
  today: LocalDate,
): number {
  const firstDate = [...days.keys()].reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today,
  );
  return countDaysBetween(getWeekStart(firstDate), getWeekStart(today)) / 7 + 1;
}

export function getHeatLevel(days: ReadingDays, date: LocalDate): HeatLevel {
  const day = days.get(date);
  if (!day || day.minutes === 0) {
    return 0;
  }
  if (isDayQualified(days, date)) {
    return 3;
  }
  return day.minutes < day.targetMin / 2 ? 1 : 2;
}

export function getTotalMinutes(days: ReadingDays): number {
  return sumNumbers([...days.values()].map(day => day.minutes));
}

export function countRecentQualifiedDays(
  days: ReadingDays,
  today: LocalDate,
): number {
  const dates = listDates(
    addDays(today, 1 - CONSISTENCY_DAY_COUNT),
    CONSISTENCY_DAY_COUNT,
  );
  return dates.filter(date => isDayQualified(days, date)).length;
}

/** Oldest first, ending with the current week. */
export function listWeeklyMinutes(
  days: ReadingDays,
  today: LocalDate,
): WeeklyMinutes[] {
  return Array.from({ length: CHARTED_WEEK_COUNT }, (_, weeksAgo) => {
    const weekStart = getWeekStart(today, weeksAgo);
    return {
      weekStart,
      minutes: sumNumbers(
        listWeekDates(weekStart).map(date => getDayMinutes(days, date)),
      ),
    };
  }).reverse();
}

/** The latest scores, oldest first. An unscored session is left out, not counted as zero. */
export function listScoreTrend(sessionsNewestFirst: Session[]): Score[] {
  return sessionsNewestFirst
    .map(getSessionScore)
    .filter(score => score !== null)
    .slice(0, MAX_TREND_SCORE_COUNT)
    .reverse();
}
