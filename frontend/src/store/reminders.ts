import {
  listReminders,
  type ReminderInputs,
} from '@reading-focus/domain/reminders';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../services/device/common';
import type { AppContext } from './appContext';
import type { AppState } from './appState';
import {
  selectDailyTarget,
  selectReadingDays,
  selectWindows,
} from './selectors';

function selectReminderInputs(state: AppState): ReminderInputs {
  return {
    windows: selectWindows(state),
    readingDays: selectReadingDays(state),
    dailyTargetMin: selectDailyTarget(state),
    openSession:
      state.openSession?.state === 'active' ? state.openSession : null,
    isWindowReminderEnabled: state.isWindowReminderEnabled,
    isCheckInReminderEnabled: state.isCheckInReminderEnabled,
  };
}

/** Makes the pending notifications match the state. Idempotent, and never rejects. */
export function reconcileReminders(app: AppContext): Promise<void> {
  const { notificationScheduler, clock } = app.services;
  return app.mutexes.reminders.runExclusive(async () => {
    try {
      app.store.setState({
        notificationStatus: await notificationScheduler.getStatus(),
      });
      const reminders = listReminders(
        selectReminderInputs(app.store.getState()),
        clock.getCurrentTime(),
      );
      await notificationScheduler.replaceSchedule(reminders);
    } catch {
      // The next launch, foreground or change schedules everything again.
    }
  });
}

/** Reconciles whenever an action or a sync changes what the reminders depend on. */
export function watchReminderInputs(app: AppContext): Unsubscribe {
  let previousInputs = selectReminderInputs(app.store.getState());
  return app.store.subscribe(state => {
    const inputs = selectReminderInputs(state);
    if (!shallow(inputs, previousInputs)) {
      previousInputs = inputs;
      void reconcileReminders(app);
    }
  });
}

export async function requestNotificationPermission(
  app: AppContext,
): Promise<void> {
  await app.services.notificationScheduler.requestPermission();
  await reconcileReminders(app);
}
