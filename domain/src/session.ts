import type { Score } from './api/ai';
import { MAX_SESSION_MIN, MIN_SESSION_MIN } from './limits';
import { clampNumber } from './numbers';
import type { Book, Session } from './records';
import { editRecord, getLocalDate, MINUTE_MS } from './time';

const EXTENSION_MIN = 10;
export const STRICT_MODE_DELAY_SECONDS = 60;

/** How long after the timer ran out the user may still extend the session. */
const RESUME_WINDOW_MS = 5 * MINUTE_MS;

export type SessionEvent =
  | {
      type:
        | 'tick'
        | 'end'
        | 'extend'
        | 'startScoring'
        | 'finishScoring'
        | 'abandon'
        | 'emergencyUnlock';
    }
  | { type: 'confirm'; endPage: number; noteId: string; score: Score | null };

interface SessionPlan {
  id: string;
  book: Book;
  plannedMin: number;
  dailyTargetMin: number;
}

export function clampPlannedMinutes(minutes: number): number {
  return clampNumber(minutes, MIN_SESSION_MIN, MAX_SESSION_MIN);
}

export function createSession(
  { id, book, plannedMin, dailyTargetMin }: SessionPlan,
  now: Date,
): Session {
  return {
    id,
    bookId: book.id,
    plannedMin: clampPlannedMinutes(plannedMin),
    startedAt: now.toISOString(),
    endedAt: null,
    startPage: book.currentPage,
    endPage: null,
    state: 'active',
    focusScore: null,
    comprehensionScore: null,
    aiFeedback: null,
    noteId: null,
    localDate: getLocalDate(now),
    dailyTargetMin,
    updatedAt: now.toISOString(),
  };
}

/** Apps are blocked for as long as a session is open. */
export function isSessionOpen({ state }: Session): boolean {
  return (
    state === 'active' || state === 'awaitingCheckin' || state === 'scoring'
  );
}

export function getPlannedEnd(session: Session): Date {
  return new Date(
    Date.parse(session.startedAt) + session.plannedMin * MINUTE_MS,
  );
}

/** `now`, held between the start and the planned end whatever happens to the clock. */
function clampToSession(session: Session, now: Date): Date {
  return new Date(
    clampNumber(
      now.getTime(),
      Date.parse(session.startedAt),
      getPlannedEnd(session).getTime(),
    ),
  );
}

export function getRemainingSeconds(session: Session, now: Date): number {
  return Math.ceil(
    (getPlannedEnd(session).getTime() -
      clampToSession(session, now).getTime()) /
      1000,
  );
}

/** What is left of the wait that strict mode puts before End Early. */
export function getStrictDelaySeconds(requestedAt: Date, now: Date): number {
  const elapsedSeconds = Math.floor(
    (now.getTime() - requestedAt.getTime()) / 1000,
  );
  return clampNumber(
    STRICT_MODE_DELAY_SECONDS - elapsedSeconds,
    0,
    STRICT_MODE_DELAY_SECONDS,
  );
}

export function getDurationMinutes({ startedAt, endedAt }: Session): number {
  return endedAt
    ? Math.max(
        0,
        Math.floor((Date.parse(endedAt) - Date.parse(startedAt)) / MINUTE_MS),
      )
    : 0;
}

/** The minutes that count toward the daily target. */
export function getCreditedMinutes(session: Session): number {
  return session.state === 'confirmed' ? getDurationMinutes(session) : 0;
}

export function countPagesRead({ startPage, endPage }: Session): number {
  return endPage === null ? 0 : endPage - startPage;
}

/** Null for an unscored session. */
export function getSessionScore({
  focusScore,
  comprehensionScore,
  aiFeedback,
}: Session): Score | null {
  return focusScore === null || comprehensionScore === null
    ? null
    : {
        focus: focusScore,
        comprehension: comprehensionScore,
        feedback: aiFeedback ?? '',
      };
}

/** The minutes that an `extend` event would add at `now`; 0 when the session cannot be extended. */
export function getExtensionMinutes(session: Session, now: Date): number {
  const plannedEnd = getPlannedEnd(session);
  const minutes = Math.min(EXTENSION_MIN, MAX_SESSION_MIN - session.plannedMin);
  const overtimeMs = now.getTime() - plannedEnd.getTime();
  const hasTimerRunOut =
    session.state === 'awaitingCheckin' &&
    session.endedAt === plannedEnd.toISOString();
  const isRecent =
    overtimeMs <= RESUME_WINDOW_MS && overtimeMs < minutes * MINUTE_MS;
  return (session.state === 'active' || hasTimerRunOut) && isRecent
    ? minutes
    : 0;
}

/** The fields that `event` changes, or null when it does not apply in the session's state. */
function getTransitionFields(
  session: Session,
  event: SessionEvent,
  now: Date,
): Partial<Session> | null {
  const { state } = session;
  const endedAt = session.endedAt ?? clampToSession(session, now).toISOString();
  switch (event.type) {
    case 'tick':
      return state === 'active' && now >= getPlannedEnd(session)
        ? { state: 'awaitingCheckin', endedAt }
        : null;
    case 'end':
      return state === 'active' ? { state: 'awaitingCheckin', endedAt } : null;
    case 'extend': {
      const minutes = getExtensionMinutes(session, now);
      return minutes > 0
        ? {
            state: 'active',
            endedAt: null,
            plannedMin: session.plannedMin + minutes,
          }
        : null;
    }
    case 'startScoring':
      return state === 'awaitingCheckin' ? { state: 'scoring' } : null;
    case 'finishScoring':
      return state === 'scoring' ? { state: 'awaitingCheckin' } : null;
    case 'confirm':
      return state === 'awaitingCheckin'
        ? {
            state: 'confirmed',
            endPage: event.endPage,
            noteId: event.noteId,
            focusScore: event.score?.focus ?? null,
            comprehensionScore: event.score?.comprehension ?? null,
            aiFeedback: event.score?.feedback ?? null,
          }
        : null;
    case 'abandon':
      return isSessionOpen(session) ? { state: 'abandoned', endedAt } : null;
    case 'emergencyUnlock':
      return isSessionOpen(session)
        ? { state: 'emergencyUnlocked', endedAt }
        : null;
  }
}

/** The state machine. An event that does not apply, such as a second tap, returns `session` itself. */
export function transitionSession(
  session: Session,
  event: SessionEvent,
  now: Date,
): Session {
  const fields = getTransitionFields(session, event, now);
  return fields ? editRecord(session, fields, now) : session;
}
