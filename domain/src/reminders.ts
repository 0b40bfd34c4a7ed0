import { listOccurrences } from './readingWindows';
import type { ReadingWindow, Session } from './records';
import { getPlannedEnd } from './session';
import { getDayMinutes, isDayQualified, type ReadingDays } from './streak';
import { getLocalDate } from './time';

/** Three windows on each of these days stay under Android's limit of 50 pending notifications. */
const SCHEDULED_DAY_COUNT = 14;

export interface Reminder {
  /** Stable for one reminder, so that scheduling it again replaces it. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
}

export interface ReminderInputs {
  windows: ReadingWindow[];
  readingDays: ReadingDays;
  dailyTargetMin: number;
  openSession: Session | null;
  isWindowReminderEnabled: boolean;
  isCheckInReminderEnabled: boolean;
}

function listWindowReminders(
  { windows, readingDays, dailyTargetMin }: ReminderInputs,
  now: Date,
): Reminder[] {
  return listOccurrences(windows, getLocalDate(now), SCHEDULED_DAY_COUNT)
    .filter(({ date }) => !isDayQualified(readingDays, date))
    .map(({ slot, date, start }) => {
      const remainingMin = dailyTargetMin - getDayMinutes(readingDays, date);
      return {
        id: `window-${date}-${slot}`,
        title: `Your ${slot} reading window`,
        body:
          remainingMin > 0
            ? `${remainingMin} min with your book meets today's target.`
            : 'A good moment for a few pages.',
        fireAt: start,
      };
    });
}

/** Every notification that should be pending at `now`. */
export function listReminders(inputs: ReminderInputs, now: Date): Reminder[] {
  const { openSession } = inputs;
  const sessionEnd =
    openSession?.state === 'active' ? getPlannedEnd(openSession) : null;
  const reminders: Reminder[] = [];
  if (sessionEnd && inputs.isCheckInReminderEnabled) {
    reminders.push({
      id: 'check-in',
      title: 'Check in to unlock',
      body: 'Your session is over. Write a few lines on what you read.',
      fireAt: sessionEnd,
    });
  }
  if (inputs.isWindowReminderEnabled) {
    // A user who is already reading needs no reminder to start.
    reminders.push(
      ...listWindowReminders(inputs, now).filter(
        ({ fireAt }) => !sessionEnd || fireAt > sessionEnd,
      ),
    );
  }
  return reminders.filter(({ fireAt }) => fireAt > now);
}
