import { windowSlotSchema } from '@reading-focus/domain/records';
import { isStreakAlive } from '@reading-focus/domain/streak';
import type { LocalDate } from '@reading-focus/domain/time';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../services/device/common';
import { readRecords } from '../services/storage/storedRecords';
import { readValues } from '../services/storage/storedValues';
import type { AppContext } from './appContext';
import { EMPTY_PROFILE, type AppState } from './appState';
import {
  profileValuesSchema,
  type HomeCache,
  type Identity,
} from './persistedValues';
import { openProfileStore, writeProfile } from './persistence';
import { applyRecords } from './recordState';
import {
  selectPreviousNote,
  selectReadingBooks,
  selectStreak,
  selectTodayMinutes,
} from './selectors';

/** Keeps the write out of the way of the action that caused it. */
const WRITE_DELAY_MS = 1_000;

function selectHomeCache(state: AppState): HomeCache | null {
  const [book] = selectReadingBooks(state);
  if (!book) {
    return null;
  }
  return {
    ...selectStreak(state),
    bookId: book.id,
    noteId: selectPreviousNote(state, book.id)?.id ?? null,
    date: state.today,
    minutes: selectTodayMinutes(state),
  };
}

/** Keeps `homeCache` current. The next change repeats a failed write. */
export function watchHomeCache(app: AppContext): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function writeCache(): void {
    writeProfile(app, state => {
      const homeCache = selectHomeCache(state);
      return shallow(homeCache, state.homeCache)
        ? null
        : { values: { homeCache } };
    }).catch(() => {});
  }

  function scheduleWrite(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(writeCache, WRITE_DELAY_MS);
  }

  writeCache();
  const unsubscribe = app.store.subscribe(scheduleWrite);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}

function getCachedTotals(
  cache: HomeCache,
  today: LocalDate,
): AppState['cachedTotals'] {
  const { current, longest, lastQualifiedDate } = cache;
  // `current` already reflects every session, so only the passing of days can end the streak.
  const isAlive = isStreakAlive(new Map(), lastQualifiedDate, today);
  return {
    todayMinutes: cache.date === today ? cache.minutes : 0,
    streak: {
      current: isAlive ? current : 0,
      longest,
      lastQualifiedDate,
    },
  };
}

/**
 * Reads only what Home shows, which takes the same time at every library size.
 * Null without a usable cache, or when the launch opens on a session instead of Home.
 */
export async function readHomeState(
  app: AppContext,
  identity: Identity,
): Promise<Partial<AppState> | null> {
  const profileStore = openProfileStore(app, identity);
  const { values } = await readValues(profileStore, profileValuesSchema);
  const { homeCache, openSession } = values;
  if (!homeCache || openSession) {
    return null;
  }
  const { records, unreadableKeys } = await readRecords(profileStore, [
    'settings',
    `books/${homeCache.bookId}`,
    `notes/${homeCache.noteId}`,
    ...windowSlotSchema.options.map(slot => `readingWindows/${slot}`),
  ]);
  const { library } = applyRecords(EMPTY_PROFILE, records);
  const cachedTotals = getCachedTotals(homeCache, app.store.getState().today);
  return library.books.get(homeCache.bookId)?.status === 'reading'
    ? { ...values, library, unreadableKeys, cachedTotals }
    : null;
}
