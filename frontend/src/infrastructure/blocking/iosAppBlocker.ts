import { Linking } from 'react-native';
import {
  addSelectionToWhitelistAndUpdateBlock,
  AuthorizationStatus,
  blockSelection,
  clearWhitelist,
  getAuthorizationStatus,
  isShieldActive,
  onAuthorizationStatusChange,
  pollAuthorizationStatus,
  requestAuthorization,
  resetBlocks,
  userDefaultsSet,
} from 'react-native-device-activity';
import type {
  AppBlocker,
  BlockerStatus,
  BlockRequest,
} from '../../services/device/appBlocker';
import type { PermissionStatus } from '../../services/device/common';
import { getValidToken } from './iosSelectionToken';

/** Above this many tokens of one kind, iOS shields nothing. */
const MAX_SHIELD_TOKEN_COUNT = 50;

/** ShieldConfigurationExtension.swift reads this key from the app group. */
const SESSION_END_KEY = 'sessionEndsAtMs';

function getPermissionStatus(authorizationStatus: number): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.notDetermined:
      return 'notDetermined';
    case AuthorizationStatus.denied:
      return 'denied';
    default:
      // Includes `approvedWithDataAccess` of iOS 26.4, which the library does not name.
      return 'approved';
  }
}

async function getStatus(): Promise<BlockerStatus> {
  // iOS reports "not determined" for a moment after launch. Polling takes 2.5 s when that is
  // the true status, so poll only when an active shield shows that it is not.
  const permission = getPermissionStatus(
    isShieldActive()
      ? await pollAuthorizationStatus()
      : getAuthorizationStatus(),
  );
  return {
    permission,
    isServiceStopped: false,
    isBlocking: permission === 'approved' && isShieldActive(),
  };
}

function clearSelections(): void {
  clearWhitelist();
  resetBlocks();
}

async function blockApps({
  blockedSelection,
  allowedSelection,
  endsAt,
}: BlockRequest): Promise<void> {
  const allowedToken = getValidToken(allowedSelection);
  const blockedToken = getValidToken(blockedSelection);
  userDefaultsSet(SESSION_END_KEY, Date.parse(endsAt));
  // Both calls below add to what is already stored.
  clearSelections();
  if (allowedToken) {
    addSelectionToWhitelistAndUpdateBlock({
      activitySelectionToken: allowedToken,
    });
  }
  if (blockedToken) {
    blockSelection({ activitySelectionToken: blockedToken });
  }
}

export function createIosAppBlocker(): AppBlocker {
  return {
    mechanism: 'screenTime',
    maxSelectionCount: MAX_SHIELD_TOKEN_COUNT,
    getStatus,
    async requestPermission() {
      try {
        await requestAuthorization('individual');
      } catch {
        // iOS rejects on a refusal; `getStatus` reports the result.
      }
    },
    openSettings: () => Linking.openSettings(),
    blockApps,
    unblockApps: async () => clearSelections(),
    subscribeToStatusChange(listener) {
      const subscription = onAuthorizationStatusChange(() => listener());
      return () => subscription.remove();
    },
  };
}
