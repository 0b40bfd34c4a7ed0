import type { NotificationScheduler } from '../../../frontend/src/services/device/notificationScheduler';
import { answerPrompt, watchDevice, type FakeDevice } from './fakeDevice';

export function createFakeNotificationScheduler(
  device: FakeDevice,
): NotificationScheduler {
  return {
    async getStatus() {
      return {
        permission: device.getState().notificationPermission,
        isTimingExact: true,
      };
    },
    async requestPermission() {
      device.setState(state => ({
        notificationPermission: answerPrompt(state.notificationPermission),
      }));
    },
    async openSettings() {
      device.setState({ notificationPermission: 'approved' });
    },
    async openExactTimingSettings() {},
    async replaceSchedule(reminders) {
      device.setState({
        pendingNotifications: reminders.map(({ title, fireAt }) => ({
          title,
          fireAt: fireAt.toISOString(),
        })),
      });
    },
    async clearDelivered() {},
    subscribeToPress: listener =>
      watchDevice(device, ['notificationPressCount'], listener),
  };
}
