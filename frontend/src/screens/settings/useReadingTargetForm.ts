import { getWindowError } from '@reading-focus/domain/readingWindows';
import type { ReadingWindow } from '@reading-focus/domain/records';
import { useState } from 'react';
import { useApp } from '../../hooks/useApp';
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

export interface ReadingTargetForm {
  values: ReadingTargetValues;
  hasChanges: boolean;
  isValid: boolean;
  updateValues: (values: Partial<ReadingTargetValues>) => void;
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
  const [values, setValues] = useState(initialValues);
  const { dailyTargetMin, windows, ...reminders } = values;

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
    values,
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    isValid: windows.every(window => !getWindowError(window, windows)),
    updateValues: changedValues =>
      setValues(previous => ({ ...previous, ...changedValues })),
    saveValues,
  };
}
