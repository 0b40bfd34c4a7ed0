import { sumNumbers } from './numbers';
import type { Book, Session } from './records';
import { countPagesRead, getCreditedMinutes } from './session';
import { addDays, type LocalDate } from './time';

/** With less reading than this, a pace would be a guess. */
export const MIN_MINUTES_FOR_PACE = 20;

export interface Pace {
  totalMinutes: number;
  /** Null when there is too little data. */
  pagesPerHour: number | null;
  /** At the daily target, starting tomorrow. Null without a pace, or for a book that is not being read. */
  finishDate: LocalDate | null;
}

export function getPace(
  book: Book,
  bookSessions: Session[],
  dailyTargetMin: number,
  today: LocalDate,
): Pace {
  // A session of under a minute adds pages but no time, and would inflate the pace.
  const timedSessions = bookSessions.filter(
    session => getCreditedMinutes(session) > 0,
  );
  const totalMinutes = sumNumbers(timedSessions.map(getCreditedMinutes));
  const pageCount = sumNumbers(timedSessions.map(countPagesRead));
  if (totalMinutes < MIN_MINUTES_FOR_PACE || pageCount === 0) {
    return { totalMinutes, pagesPerHour: null, finishDate: null };
  }
  const remainingMinutes =
    ((book.totalPages - book.currentPage) * totalMinutes) / pageCount;
  const isInProgress = book.status === 'reading' && remainingMinutes > 0;
  return {
    totalMinutes,
    pagesPerHour: Math.round((pageCount * 60) / totalMinutes),
    finishDate: isInProgress
      ? addDays(today, Math.ceil(remainingMinutes / dailyTargetMin))
      : null,
  };
}
