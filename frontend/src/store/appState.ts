import type { ScreenName } from '@reading-focus/domain/api/events';
import { EMPTY_LIBRARY, type Library } from '@reading-focus/domain/library';
import type { Streak } from '@reading-focus/domain/streak';
import { getLocalDate, type LocalDate } from '@reading-focus/domain/time';
import type { BlockerStatus } from '../services/device/appBlocker';
import type { NotificationStatus } from '../services/device/notificationScheduler';
import type { StoredRecord } from '../services/storage/storedRecords';
import {
  deviceValuesSchema,
  profileValuesSchema,
  type DeviceValues,
  type ProfileValues,
} from './persistedValues';

export interface RecordState {
  library: Library;
  /** The unsent and rejected records, by storage key. */
  pendingRecords: ReadonlyMap<string, StoredRecord>;
}

/** Everything that is replaced when the identity changes. */
export interface ProfileState extends RecordState, ProfileValues {
  unreadableKeys: string[];
  /** True while the latest change to the open session or its draft exists in memory only. */
  hasUnsavedSession: boolean;
}

export interface AppState extends DeviceValues, ProfileState {
  /** While `partial`, `library` holds only Home's records, and every write waits for the rest. */
  loadStatus: 'loading' | 'partial' | 'ready' | 'failed';
  /** Stands in for the sessions while `loadStatus` is `partial`. */
  cachedTotals: { todayMinutes: number; streak: Streak } | null;
  today: LocalDate;
  isOnline: boolean;
  currentScreen: ScreenName;
  unsavedFormCount: number;
  /** Null until the device has answered. */
  blockerStatus: BlockerStatus | null;
  notificationStatus: NotificationStatus | null;
  syncActivity: 'idle' | 'syncing' | 'failed';
  /** True once the server has refused the refresh token; Welcome says so. */
  hasSignInExpired: boolean;
}

export const EMPTY_PROFILE: ProfileState = {
  ...profileValuesSchema.parse({}),
  library: EMPTY_LIBRARY,
  pendingRecords: new Map(),
  unreadableKeys: [],
  hasUnsavedSession: false,
};

export function createInitialState(now: Date): AppState {
  return {
    ...deviceValuesSchema.parse({}),
    ...EMPTY_PROFILE,
    loadStatus: 'loading',
    cachedTotals: null,
    today: getLocalDate(now),
    isOnline: true,
    currentScreen: 'Welcome',
    unsavedFormCount: 0,
    blockerStatus: null,
    notificationStatus: null,
    syncActivity: 'idle',
    hasSignInExpired: false,
  };
}
