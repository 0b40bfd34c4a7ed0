import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BlockRequest } from '../../../frontend/src/services/device/appBlocker';
import type { PermissionStatus } from '../../../frontend/src/services/device/common';
import type { Credentials } from '../../../frontend/src/services/device/credentialStore';
import type { TextFile } from '../../../frontend/src/services/device/fileSharing';

/** The simulated phone. The fakes read and write it; the dev panel and the tests control it. */
export interface FakeDeviceState {
  clockOffsetMs: number;
  isOnline: boolean;
  storageBehavior: 'works' | 'fails';
  aiBehavior: 'works' | 'fails' | 'timesOut';
  blockerBehavior: 'works' | 'fails' | 'stopped' | 'ignoresUnblock';
  signInBehavior: 'works' | 'fails' | 'cancelled';
  purchaseBehavior: 'works' | 'fails' | 'cancelled' | 'pending';
  adBehavior: 'works' | 'fails' | 'hangs';
  blockingPermission: PermissionStatus;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The test account that the sign-in sheets return. */
  signInSubject: string;
  activeBlock: BlockRequest | null;
  pendingNotifications: { title: string; fireAt: string }[];
  notificationPressCount: number;
  credentials: Credentials | null;
  purchaseToken: string | null;
  /** The last file given to the share sheet, which is also the one that the document picker returns. */
  sharedFile: TextFile | null;
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export const INITIAL_DEVICE_STATE: FakeDeviceState = {
  clockOffsetMs: 0,
  isOnline: true,
  storageBehavior: 'works',
  aiBehavior: 'works',
  blockerBehavior: 'works',
  signInBehavior: 'works',
  purchaseBehavior: 'works',
  adBehavior: 'works',
  blockingPermission: 'notDetermined',
  cameraPermission: 'notDetermined',
  notificationPermission: 'notDetermined',
  signInSubject: 'reader',
  activeBlock: null,
  pendingNotifications: [],
  notificationPressCount: 0,
  credentials: null,
  purchaseToken: null,
  sharedFile: null,
};

export function createFakeDevice(
  overrides: Partial<FakeDeviceState> = {},
): FakeDevice {
  return createStore(() => ({ ...INITIAL_DEVICE_STATE, ...overrides }));
}

/** The simulated user approves a first prompt. A permission that was denied stays denied. */
export function answerPrompt(permission: PermissionStatus): PermissionStatus {
  return permission === 'notDetermined' ? 'approved' : permission;
}

export function getDeviceTime(state: FakeDeviceState): Date {
  return new Date(Date.now() + state.clockOffsetMs);
}

export function advanceClock(device: FakeDevice, minutes: number): void {
  device.setState(state => ({
    clockOffsetMs: state.clockOffsetMs + minutes * 60_000,
  }));
}

export function pressNotification(device: FakeDevice): void {
  device.setState(state => ({
    notificationPressCount: state.notificationPressCount + 1,
  }));
}

/** Calls `listener` whenever one of `keys` changes. */
export function watchDevice(
  device: FakeDevice,
  keys: (keyof FakeDeviceState)[],
  listener: () => void,
): () => void {
  return device.subscribe((state, previous) => {
    if (keys.some(key => state[key] !== previous[key])) {
      listener();
    }
  });
}
