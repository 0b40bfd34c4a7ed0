import {
  AppRegistry,
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
} from 'react-native';

// Only notifee's native module is mocked, so its own validators check every argument.
const pendingTriggers = new Map();
const settings = {};
const nativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  openNotificationSettings: jest.fn(),
  getNotificationSettings: async () => settings,
  requestPermission: async () => settings,
  getTriggerNotificationIds: async () => [...pendingTriggers.keys()],
  createTriggerNotification: async ({ id }, trigger) =>
    pendingTriggers.set(id, trigger),
  cancelTriggerNotificationsWithIds: cancelTriggers,
  cancelAllNotificationsWithIds: cancelTriggers,
};
NativeModules.NotifeeApiModule = nativeModule;

const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

const {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} = jest.requireActual('@notifee/react-native');
const { createNotificationScheduler } = jest.requireActual(
  './notificationScheduler',
);
const { createAsyncStorage } = jest.requireActual(
  '@react-native-async-storage/async-storage/jest',
);

const FUTURE_TIME = new Date('2100-01-01T08:00:00Z');
const permissionStore = createAsyncStorage('permissions');
let scheduler;

async function cancelTriggers(ids) {
  ids.forEach(id => pendingTriggers.delete(id));
}

function createReminder(id, fireAt = FUTURE_TIME) {
  return { id, title: 'Time to read', body: '20 minutes to go', fireAt };
}

function emitEvent(type) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {},
  });
}

/** Android delivers these to a headless task, also on a cold start. */
async function emitBackgroundEvent(type) {
  const event = { type, detail: {} };
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  } else {
    await headlessTasks.get('app.notifee.notification-event')()(event);
  }
}

beforeEach(async () => {
  pendingTriggers.clear();
  await permissionStore.clear();
  settings.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  settings.android = { alarm: AndroidNotificationSetting.ENABLED };
  scheduler = createNotificationScheduler(permissionStore);
});

test('schedules a reminder as an exact alarm', async () => {
  await scheduler.replaceSchedule([createReminder('morning')]);

  expect(pendingTriggers.get('morning')).toMatchObject({
    timestamp: FUTURE_TIME.getTime(),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('keeps only the last of two concurrent schedules', async () => {
  await Promise.all([
    scheduler.replaceSchedule([createReminder('a'), createReminder('b')]),
    scheduler.replaceSchedule([createReminder('b'), createReminder('c')]),
  ]);

  expect([...pendingTriggers.keys()]).toEqual(['b', 'c']);
});

test('skips a reminder whose time has passed and schedules the rest', async () => {
  await scheduler.replaceSchedule([
    createReminder('past', new Date(0)),
    createReminder('future'),
  ]);

  expect([...pendingTriggers.keys()]).toEqual(['future']);
});

test('schedules nothing without permission', async () => {
  settings.authorizationStatus = AuthorizationStatus.DENIED;
  await scheduler.replaceSchedule([createReminder('morning')]);

  expect(pendingTriggers.size).toBe(0);
});

test('reports notDetermined before the first prompt', async () => {
  settings.authorizationStatus = Platform.select({
    ios: AuthorizationStatus.NOT_DETERMINED,
    android: AuthorizationStatus.DENIED,
  });

  expect((await scheduler.getStatus()).permission).toBe('notDetermined');
});

test('reports denied after a refused prompt', async () => {
  settings.authorizationStatus = AuthorizationStatus.DENIED;
  await scheduler.requestPermission();

  expect((await scheduler.getStatus()).permission).toBe('denied');
});

test('opens the system notification settings', async () => {
  await scheduler.openSettings();

  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: nativeModule.openNotificationSettings,
    }),
  ).toHaveBeenCalled();
});

test('reports a press but not a delivery', () => {
  const listener = jest.fn();
  scheduler.subscribeToPress(listener);
  emitEvent(EventType.DELIVERED);
  emitEvent(EventType.PRESS);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the press that launched the app once', () => {
  const listener = jest.fn();
  emitEvent(EventType.PRESS);
  const unsubscribe = scheduler.subscribeToPress(listener);
  unsubscribe();
  scheduler.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a press that arrives while the app is in the background', async () => {
  const listener = jest.fn();
  await emitBackgroundEvent(EventType.PRESS);
  scheduler.subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('falls back to an inexact alarm when exact alarms are not allowed', async () => {
    settings.android.alarm = AndroidNotificationSetting.DISABLED;
    await scheduler.replaceSchedule([createReminder('morning')]);

    expect(pendingTriggers.get('morning').alarmManager.type).toBe(
      AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    );
  });
}
