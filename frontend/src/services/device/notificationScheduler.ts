import type { Reminder } from '@reading-focus/domain/reminders';
import type { PermissionStatus, Unsubscribe } from './common';

export interface NotificationStatus {
  permission: PermissionStatus;
  /** False when Android may delay a reminder because exact alarms are not allowed. */
  isTimingExact: boolean;
}

export interface NotificationScheduler {
  getStatus(): Promise<NotificationStatus>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  openExactTimingSettings(): Promise<void>;
  /** Makes `reminders` the only pending notifications. Idempotent. */
  replaceSchedule(reminders: Reminder[]): Promise<void>;
  /** Removes delivered notifications from the notification centre. */
  clearDelivered(): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
