import moment from 'moment';
import type { ReadingWindow, WindowSlot } from './records';
import { UNEDITED_TIMESTAMP } from './settings';
import { addDays, getLocalDate, type LocalDate } from './time';

const MIN_WINDOW_MIN = 15;
const MINUTES_PER_DAY = 24 * 60;

/** A window may run past midnight until this minute. Any other end before the start is a mistake. */
const LATEST_OVERNIGHT_END_MIN = 4 * 60;

export interface WindowOccurrence {
  slot: WindowSlot;
  date: LocalDate;
  start: Date;
  end: Date;
}

function createDefaultWindow(
  slot: WindowSlot,
  startHour: number,
  endHour: number,
): ReadingWindow {
  return {
    id: slot,
    slot,
    startMin: startHour * 60,
    endMin: endHour * 60,
    enabled: false,
    updatedAt: UNEDITED_TIMESTAMP,
  };
}

const DEFAULT_WINDOWS = [
  createDefaultWindow('morning', 7, 8),
  createDefaultWindow('afternoon', 12.5, 13.5),
  createDefaultWindow('evening', 20.5, 22),
];

/** All three windows in slot order, with a disabled default for each that the user has never edited. */
export function listWindows(
  storedWindows: ReadonlyMap<string, ReadingWindow>,
): ReadingWindow[] {
  return DEFAULT_WINDOWS.map(window => storedWindows.get(window.id) ?? window);
}

/** Minutes from the midnight before the window's start to its end. */
function getEndOffset({ startMin, endMin }: ReadingWindow): number {
  return endMin < startMin && endMin <= LATEST_OVERNIGHT_END_MIN
    ? endMin + MINUTES_PER_DAY
    : endMin;
}

function hasOverlap(a: ReadingWindow, b: ReadingWindow): boolean {
  return [-MINUTES_PER_DAY, 0, MINUTES_PER_DAY].some(
    shift =>
      Math.max(a.startMin, b.startMin + shift) <
      Math.min(getEndOffset(a), getEndOffset(b) + shift),
  );
}

/** A message for the user, or null when `window` is disabled or valid among `windows`. */
export function getWindowError(
  window: ReadingWindow,
  windows: ReadingWindow[],
): string | null {
  if (!window.enabled) {
    return null;
  }
  if (getEndOffset(window) - window.startMin < MIN_WINDOW_MIN) {
    return `End at least ${MIN_WINDOW_MIN} minutes after the start.`;
  }
  const overlappingWindow = windows.find(
    other =>
      other.enabled && other.slot !== window.slot && hasOverlap(window, other),
  );
  return overlappingWindow
    ? `This overlaps your ${overlappingWindow.slot} window.`
    : null;
}

/** Sets the wall-clock time, so that 7:00 stays 7:00 on a day of 23 or 25 hours. */
function getLocalTime(date: LocalDate, minuteOffset: number): Date {
  const time = moment(date).toDate();
  // The hour is set too, because a day starts at 1:00 where daylight saving skips midnight.
  time.setHours(0, minuteOffset);
  return time;
}

/** When the enabled windows occur on `dayCount` days from `firstDate`, earliest first. */
export function listOccurrences(
  windows: ReadingWindow[],
  firstDate: LocalDate,
  dayCount: number,
): WindowOccurrence[] {
  const enabledWindows = windows
    .filter(window => window.enabled)
    .sort((a, b) => a.startMin - b.startMin);
  return Array.from({ length: dayCount }, (_, index) =>
    addDays(firstDate, index),
  ).flatMap(date =>
    enabledWindows.map(window => ({
      slot: window.slot,
      date,
      start: getLocalTime(date, window.startMin),
      end: getLocalTime(date, getEndOffset(window)),
    })),
  );
}

/** The window in progress at `now`, else the next one to start. */
export function findNextWindow(
  windows: ReadingWindow[],
  now: Date,
): WindowOccurrence | undefined {
  const yesterday = addDays(getLocalDate(now), -1);
  return listOccurrences(windows, yesterday, 3).find(
    occurrence => occurrence.end > now,
  );
}
