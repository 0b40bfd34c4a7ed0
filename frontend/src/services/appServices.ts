import type { ComponentType } from 'react';
import type { BackendClient } from './api/backendClient';
import type { Ads } from './device/ads';
import type { AppBlocker, AppPickerProps } from './device/appBlocker';
import type { BarcodeScanner } from './device/barcodeScanner';
import type { Billing } from './device/billing';
import type { Clock } from './device/clock';
import type { FileSharing } from './device/fileSharing';
import type { Haptics } from './device/haptics';
import type { IdentityProvider } from './device/identityProvider';
import type { NetworkMonitor } from './device/networkMonitor';
import type { NotificationScheduler } from './device/notificationScheduler';
import type { TimePickerProps } from './device/timePicker';
import type { KeyValueStore } from './storage/keyValueStore';

/** Everything that the app needs from the phone and the network. The entry point supplies it. */
export interface AppServices {
  ads: Ads;
  appBlocker: AppBlocker;
  backend: BackendClient;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  clock: Clock;
  fileSharing: FileSharing;
  haptics: Haptics;
  identityProvider: IdentityProvider;
  networkMonitor: NetworkMonitor;
  notificationScheduler: NotificationScheduler;
  /** Restarts the JavaScript runtime, whose `Date` keeps the time zone that it started in. */
  reloadIfTimeZoneChanged: () => Promise<void>;
  /** Returns a random UUID. */
  createId: () => string;
  openKeyValueStore: (name: string) => KeyValueStore;
  AppPicker: ComponentType<AppPickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
