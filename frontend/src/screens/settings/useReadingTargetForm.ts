import { getWindowError } from '@reading-focus/domain/readingWindows';
import type { ReadingWindow } from '@reading-focus/domain/records';
import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
import { useFormValues, type FormValues } from '../../hooks/useFormValues';
import type { AppState } from '../../store/appState';
import { requestNotificationPermission } from '../../store/reminders';
import { selectDailyTarget, selectWindows } from '../../store/selectors';
import { savePreferences, saveReadingTarget } from '../../store/settings';

interface ReadingTargetValues {
  dailyTargetMin: number;
  windows: ReadingWindow[];
  isWindowReminderEnabled: boolean;
  isCheckInReminderEnabled: boolean;
}

export interface ReadingTargetForm extends FormValues<ReadingTargetValues> {
  isValid: boolean;
  /** Stores the changes, and asks for notification permission if a reminder needs it. */
  saveValues: () => Promise<void>;
}

function selectValues(state: AppState): ReadingTargetValues {
  return {
    dailyTargetMin: selectDailyTarget(state),
    windows: selectWindows(state),
    isWindowReminderEnabled: state.isWindowReminderEnabled,
    isCheckInReminderEnabled: state.isCheckInReminderEnabled,
  };
}

export function useReadingTargetForm(): ReadingTargetForm {
  const app = useApp();
  const [initialValues] = useState(() => selectValues(app.store.getState()));
  const form = useFormValues(initialValues);
  const { dailyTargetMin, windows, ...reminders } = form.values;

  async function saveValues(): Promise<void> {
    await saveReadingTarget(app, {
      dailyTargetMin:
        dailyTargetMin === initialValues.dailyTargetMin
          ? undefined
          : dailyTargetMin,
      windows: windows.filter(
        window => !initialValues.windows.includes(window),
      ),
    });
    await savePreferences(app, reminders);
    const hasReminder = Object.values(reminders).includes(true);
    if (
      hasReminder &&
      app.store.getState().notificationStatus?.permission === 'notDetermined'
    ) {
      await requestNotificationPermission(app);
    }
  }

  return {
    ...form,
    isValid: windows.every(window => !getWindowError(window, windows)),
    saveValues,
  };
}
