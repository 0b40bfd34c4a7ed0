import {
  groupByCategory,
  listReadingBooks,
  type CategoryGroup,
} from '@reading-focus/domain/books';
import { listBookChapters } from '@reading-focus/domain/chapters';
import type { CheckIn } from '@reading-focus/domain/checkIn';
import { countEmergencyUnlocksLeft } from '@reading-focus/domain/emergencyUnlock';
import { canAddBook } from '@reading-focus/domain/freeTier';
import { listBookNotes } from '@reading-focus/domain/notes';
import { sortNewestFirst } from '@reading-focus/domain/ordering';
import { listWindows } from '@reading-focus/domain/readingWindows';
import type {
  Book,
  Chapter,
  Note,
  ReadingWindow,
  Session,
} from '@reading-focus/domain/records';
import { listDueTakeaways } from '@reading-focus/domain/review';
import { clampPlannedMinutes } from '@reading-focus/domain/session';
import { getSettings } from '@reading-focus/domain/settings';
import {
  getDayMinutes,
  getReadingDays,
  getStreak,
  type ReadingDays,
  type Streak,
} from '@reading-focus/domain/streak';
import memoizeOne from 'memoize-one';
import type { AppState } from './appState';

/**
 * Caches `compute` for each version of a collection and each `key`. Selectors run on every state change,
 * a keystroke included, and must return the same object until the collection itself changes.
 */
function memoizeByCollection<T, Result>(
  compute: (records: Iterable<T>, key: string) => Result,
): (collection: ReadonlyMap<string, T>, key?: string) => Result {
  const cache = new WeakMap<object, Map<string, Result>>();
  return (collection, key = '') => {
    const results = cache.get(collection) ?? new Map<string, Result>();
    const result = results.get(key) ?? compute(collection.values(), key);
    cache.set(collection, results.set(key, result));
    return result;
  };
}

function sortSessions(sessions: Iterable<Session>): Session[] {
  return sortNewestFirst(sessions, session => session.startedAt);
}

const memoized = {
  countEmergencyUnlocksLeft: memoizeByCollection(countEmergencyUnlocksLeft),
  getReadingDays: memoizeByCollection(getReadingDays),
  listBookChapters: memoizeByCollection(listBookChapters),
  listBookNotes: memoizeByCollection(listBookNotes),
  listReadingBooks: memoizeByCollection(listReadingBooks),
  listBookSessions: memoizeByCollection((sessions: Iterable<Session>, bookId) =>
    sortSessions([...sessions].filter(session => session.bookId === bookId)),
  ),
  groupByCategory: memoizeByCollection(groupByCategory),
  sortSessions: memoizeByCollection(sortSessions),
  getStreak: memoizeOne(getStreak),
  listDueTakeaways: memoizeOne(listDueTakeaways),
  listWindows: memoizeOne(listWindows),
};

export function selectHasOpenSession(state: AppState): boolean {
  return state.openSession !== null;
}

export function selectDailyTarget(state: AppState): number {
  return getSettings(state.library).dailyTargetMin;
}

export function selectReadingDays(state: AppState): ReadingDays {
  return memoized.getReadingDays(state.library.sessions);
}

export function selectTodayMinutes(state: AppState): number {
  return (
    state.cachedTotals?.todayMinutes ??
    getDayMinutes(selectReadingDays(state), state.today)
  );
}

/** What is left of today's target, within the limits of a session. */
export function selectSuggestedMinutes(state: AppState): number {
  return clampPlannedMinutes(
    selectDailyTarget(state) - selectTodayMinutes(state),
  );
}

export function selectStreak(state: AppState): Streak {
  return (
    state.cachedTotals?.streak ??
    memoized.getStreak(selectReadingDays(state), state.today)
  );
}

export function selectEmergencyUnlocksLeft(state: AppState): number {
  return memoized.countEmergencyUnlocksLeft(
    state.library.sessions,
    state.openSession?.localDate ?? state.today,
  );
}

/** Closed sessions, newest first. */
export function selectSessions(state: AppState): Session[] {
  return memoized.sortSessions(state.library.sessions);
}

export function selectReadingBooks(state: AppState): Book[] {
  return memoized.listReadingBooks(state.library.books);
}

export function selectBookChapters(state: AppState, bookId: string): Chapter[] {
  return memoized.listBookChapters(state.library.chapters, bookId);
}

export function selectBookNotes(state: AppState, bookId: string): Note[] {
  return memoized.listBookNotes(state.library.notes, bookId);
}

/** Newest first. */
export function selectBookSessions(state: AppState, bookId: string): Session[] {
  return memoized.listBookSessions(state.library.sessions, bookId);
}

/** The latest check-in note on a book, else its latest note of any kind. */
export function selectPreviousNote(
  state: AppState,
  bookId: string,
): Note | undefined {
  const notes = selectBookNotes(state, bookId);
  return notes.find(({ kind }) => kind === 'session') ?? notes[0];
}

export function selectCategoryGroups(state: AppState): CategoryGroup[] {
  return memoized.groupByCategory(state.library.books);
}

export function selectDueTakeaways({ library, today }: AppState): Note[] {
  return memoized.listDueTakeaways(library.notes, library.reviews, today);
}

export function selectWindows(state: AppState): ReadingWindow[] {
  return memoized.listWindows(state.library.readingWindows);
}

export function selectIsPremium({
  hasStoreSubscription,
  identity,
}: AppState): boolean {
  return (
    hasStoreSubscription ||
    (identity?.type === 'account' && identity.user.isPremium)
  );
}

/** True from sign-in until the whole account has been pulled once. */
export function selectIsAwaitingLibrary({
  identity,
  lastSyncedAt,
}: AppState): boolean {
  return identity?.type === 'account' && lastSyncedAt === null;
}

export function selectCanAddBook(state: AppState): boolean {
  return canAddBook(state.library.books.values(), {
    isPremium: selectIsPremium(state),
  });
}

/** Null without an open session. The result is a new object each time, so compare it shallowly. */
export function selectCheckIn(state: AppState): CheckIn | null {
  const { openSession: session, checkInDraft: draft } = state;
  const book = session && state.library.books.get(session.bookId);
  return session && book && draft
    ? { session, book, draft, chapters: selectBookChapters(state, book.id) }
    : null;
}
