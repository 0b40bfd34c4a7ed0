import {
  MAX_DAILY_TARGET_MIN,
  MIN_DAILY_TARGET_MIN,
} from '@reading-focus/domain/limits';
import { getWindowError } from '@reading-focus/domain/readingWindows';
import type { ReadingWindow } from '@reading-focus/domain/records';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { SwitchRow } from '../../components/ListRow';
import { MinutesPicker } from '../../components/MinutesPicker';
import { SettingsGroup } from '../../components/SettingsGroup';
import { useAction } from '../../hooks/useAction';
import { useApp, useAppState } from '../../hooks/useApp';
import type { ReadingTargetForm } from './useReadingTargetForm';
import { WindowRow } from './WindowRow';

function NotificationBanner(): ReactElement | null {
  const { notificationScheduler } = useApp().services;
  const status = useAppState(state => state.notificationStatus);
  const settings = useAction(() => notificationScheduler.openSettings());
  const timingSettings = useAction(() =>
    notificationScheduler.openExactTimingSettings(),
  );
  if (status?.permission === 'denied') {
    return (
      <Banner
        icon={BellOff}
        title="Notifications are off"
        description="Reminders can't reach you."
        action={{ label: 'Settings', onPress: settings.run }}
      />
    );
  }
  if (status?.permission === 'approved' && !status.isTimingExact) {
    return (
      <Banner
        icon={AlarmClock}
        tone="neutral"
        title="Reminders may arrive late"
        description="Allow alarms to get them on time."
        action={{ label: 'Allow', onPress: timingSettings.run }}
      />
    );
  }
  return null;
}

export function ReadingTargetFields({
  form,
}: {
  form: ReadingTargetForm;
}): ReactElement {
  const { values, updateValues } = form;

  function replaceWindow(edited: ReadingWindow): void {
    updateValues({
      windows: values.windows.map(window =>
        window.id === edited.id ? edited : window,
      ),
    });
  }

  return (
    <>
      <MinutesPicker
        unitLabel="minutes a day"
        value={values.dailyTargetMin}
        minimum={MIN_DAILY_TARGET_MIN}
        maximum={MAX_DAILY_TARGET_MIN}
        onChange={dailyTargetMin => updateValues({ dailyTargetMin })}
      />
      <SettingsGroup title="Reading windows">
        {values.windows.map(window => (
          <WindowRow
            key={window.id}
            window={window}
            error={getWindowError(window, values.windows)}
            onChange={replaceWindow}
          />
        ))}
      </SettingsGroup>
      <SettingsGroup
        title="Reminders"
        footnote="No window reminders once you have met the day's target."
      >
        <SwitchRow
          icon={Bell}
          title="When a window starts"
          isChecked={values.isWindowReminderEnabled}
          onChange={isWindowReminderEnabled =>
            updateValues({ isWindowReminderEnabled })
          }
        />
        <SwitchRow
          icon={Timer}
          title="When a session ends"
          isChecked={values.isCheckInReminderEnabled}
          onChange={isCheckInReminderEnabled =>
            updateValues({ isCheckInReminderEnabled })
          }
        />
      </SettingsGroup>
      <NotificationBanner />
    </>
  );
}
