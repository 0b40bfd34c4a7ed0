import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import type { Reminder } from '@reading-focus/domain/reminders';
import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';
import type { PermissionStatus } from '../services/device/common';
import type {
  NotificationScheduler,
  NotificationStatus,
} from '../services/device/notificationScheduler';
import type { KeyValueStore } from '../services/storage/keyValueStore';
import { COLORS } from '../theme/colors';

const CHANNEL = {
  id: 'reminders',
  name: 'Reading reminders',
  sound: 'default',
};
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

async function getPermissionStatus(
  status: AuthorizationStatus,
  permissionStore: KeyValueStore,
): Promise<PermissionStatus> {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'notDetermined';
  }
  if (status !== AuthorizationStatus.DENIED) {
    return 'approved';
  }
  if (Platform.OS === 'ios') {
    return 'denied';
  }
  // Android also reports DENIED before the first prompt.
  const entries = await permissionStore.getMany([PERMISSION_REQUESTED_KEY]);
  return entries[PERMISSION_REQUESTED_KEY] ? 'denied' : 'notDetermined';
}

async function scheduleReminder(
  { id, title, body, fireAt }: Reminder,
  isTimingExact: boolean,
): Promise<void> {
  // notifee throws for a time that passed after the schedule was computed.
  if (fireAt.getTime() <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      ios: { sound: 'default' },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: COLORS.light.primary,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt.getTime(),
      // Android silently drops an exact alarm that the user has not allowed.
      alarmManager: {
        type: isTimingExact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

/** Cancels by id: on Android, cancelling everything finishes late and can remove new reminders. */
async function cancelRemindersExcept(reminders: Reminder[]): Promise<void> {
  const retainedIds = new Set(reminders.map(reminder => reminder.id));
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    pendingIds.filter(id => !retainedIds.has(id)),
  );
}

/** Listens from start-up, because the press that launches the app precedes the first render. */
function observePresses(): NotificationScheduler['subscribeToPress'] {
  const listeners = new Set<() => void>();
  let hasUnreportedPress = false;

  async function handleEvent({ type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      hasUnreportedPress = listeners.size === 0;
      listeners.forEach(listener => listener());
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (hasUnreportedPress) {
      hasUnreportedPress = false;
      listener();
    }
    return () => void listeners.delete(listener);
  };
}

/** Call once, outside React: notifee requires its background handler at start-up. */
export function createNotificationScheduler(
  permissionStore: KeyValueStore,
): NotificationScheduler {
  const scheduleMutex = new Mutex();

  async function getStatus(): Promise<NotificationStatus> {
    const { authorizationStatus, android } =
      await notifee.getNotificationSettings();
    return {
      permission: await getPermissionStatus(
        authorizationStatus,
        permissionStore,
      ),
      isTimingExact: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  }

  return {
    getStatus,
    async requestPermission() {
      await notifee.requestPermission();
      await permissionStore.setMany({ [PERMISSION_REQUESTED_KEY]: 'true' });
    },
    // `openNotificationSettings` does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    openExactTimingSettings: () => notifee.openAlarmPermissionSettings(),
    replaceSchedule: reminders =>
      scheduleMutex.runExclusive(async () => {
        await cancelRemindersExcept(reminders);
        const { permission, isTimingExact } = await getStatus();
        if (permission !== 'approved') {
          return;
        }
        await notifee.createChannel(CHANNEL);
        for (const reminder of reminders) {
          await scheduleReminder(reminder, isTimingExact);
        }
      }),
    clearDelivered: () => notifee.cancelDisplayedNotifications(),
    subscribeToPress: observePresses(),
  };
}
