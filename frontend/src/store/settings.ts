import type { ReadingWindow } from '@reading-focus/domain/records';
import { editSettings } from '@reading-focus/domain/settings';
import { editRecord } from '@reading-focus/domain/time';
import { selectAnalyticsOptIn, trackEvent } from './analytics';
import type { AppContext } from './appContext';
import type { DeviceValues } from './persistedValues';
import { writeDeviceValues, writeProfile } from './persistence';
import { persistOpenSession } from './session';

type Preferences = Pick<
  DeviceValues,
  | 'appearance'
  | 'isHapticsEnabled'
  | 'isWindowReminderEnabled'
  | 'isCheckInReminderEnabled'
>;

/** Only what the user changed, so that untouched defaults never overwrite an account's values. */
export interface ReadingTargetEdit {
  dailyTargetMin?: number;
  windows: ReadingWindow[];
}

export async function saveReadingTarget(
  app: AppContext,
  { dailyTargetMin, windows }: ReadingTargetEdit,
): Promise<void> {
  const timezone = app.services.clock.getTimeZone();
  await writeProfile(app, (state, now) => ({
    changes: {
      ...(dailyTargetMin !== undefined &&
        editSettings(
          state.library,
          {
            dailyTargetMin,
            timezone,
            analyticsOptIn: selectAnalyticsOptIn(state),
          },
          now,
        )),
      readingWindows: windows.map(window =>
        editRecord(
          state.library.readingWindows.get(window.id) ?? window,
          window,
          now,
        ),
      ),
    },
  }));
  const { openSession, today } = app.store.getState();
  if (dailyTargetMin !== undefined && openSession?.localDate === today) {
    app.store.setState({ openSession: { ...openSession, dailyTargetMin } });
    await persistOpenSession(app);
  }
}

export async function setAnalyticsOptIn(
  app: AppContext,
  analyticsOptIn: boolean,
): Promise<void> {
  const timezone = app.services.clock.getTimeZone();
  await writeProfile(app, ({ library }, now) => ({
    changes: editSettings(library, { analyticsOptIn, timezone }, now),
  }));
}

export function savePreferences(
  app: AppContext,
  preferences: Partial<Preferences>,
): Promise<void> {
  return writeDeviceValues(app, preferences);
}

/** Strict mode can be turned on during a session, but not off. */
export async function setStrictMode(
  app: AppContext,
  isStrictModeEnabled: boolean,
): Promise<void> {
  if (isStrictModeEnabled || !app.store.getState().openSession) {
    await writeDeviceValues(app, { isStrictModeEnabled });
  }
}

/** Takes effect in memory first, so that a failed write does not keep the user in onboarding. */
export async function completeOnboarding(app: AppContext): Promise<void> {
  if (!app.store.getState().isOnboarded) {
    trackEvent(app, 'onboarding_completed');
    app.store.setState({ isOnboarded: true });
    await writeDeviceValues(app, { isOnboarded: true });
  }
}
