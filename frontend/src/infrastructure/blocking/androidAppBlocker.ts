import {
  decodeBlockRules,
  hasBlockRules,
  listBlockedDomains,
} from '@reading-focus/domain/blockRules';
import { AppState } from 'react-native';
import {
  getAppBlockerModule,
  type NativeBlockerStatus,
} from '../../../modules/app-blocker';
import type {
  AppBlocker,
  BlockerStatus,
  BlockRequest,
} from '../../services/device/appBlocker';
import type {
  PermissionStatus,
  Unsubscribe,
} from '../../services/device/common';

function getPermissionStatus(status: NativeBlockerStatus): PermissionStatus {
  if (status.isServiceConnected) return 'approved';
  if (status.isRestrictedByAdvancedProtection) return 'denied';
  if (status.isServiceEnabled) return 'approved';
  // Android has no prompt to refuse: leaving Settings with the switch off is the refusal.
  return status.hasOpenedSettings ? 'denied' : 'notDetermined';
}

async function getStatus(): Promise<BlockerStatus> {
  const status = await getAppBlockerModule().getStatus();
  const permission = getPermissionStatus(status);
  return {
    permission,
    isServiceStopped: permission === 'approved' && !status.isServiceConnected,
    isBlocking: status.isServiceConnected && status.hasStoredBlock,
  };
}

function openSettings(): Promise<void> {
  return getAppBlockerModule().openAccessibilitySettings();
}

function subscribeToStatusChange(listener: () => void): Unsubscribe {
  const subscription = getAppBlockerModule().addListener(
    'onStatusChange',
    listener,
  );
  return () => subscription.remove();
}

function subscribeToForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

async function requestPermission(): Promise<void> {
  const { isServiceConnected } = await getAppBlockerModule().getStatus();
  if (isServiceConnected) return;

  const subscriptions: Unsubscribe[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      // In split screen the app stays in the foreground, so a status change also ends the wait.
      subscriptions.push(
        subscribeToForeground(resolve),
        subscribeToStatusChange(resolve),
      );
      openSettings().catch(reject);
    });
  } finally {
    subscriptions.forEach(unsubscribe => unsubscribe());
  }
}

function unblockApps(): Promise<void> {
  return getAppBlockerModule().clearBlock();
}

function blockApps({
  blockedSelection,
  allowedSelection,
  endsAt,
}: BlockRequest): Promise<void> {
  const rules = decodeBlockRules(blockedSelection.selectionToken);
  const allowedPackages = allowedSelection
    ? decodeBlockRules(allowedSelection.selectionToken).packageNames
    : [];
  const packageNames = rules.packageNames.filter(
    packageName => !allowedPackages.includes(packageName),
  );
  // A stored block that covers nothing would make `getStatus` report `isBlocking`.
  if (!hasBlockRules({ ...rules, packageNames })) return unblockApps();
  return getAppBlockerModule().saveBlock({
    blockedPackages: packageNames,
    blockedCategories: rules.appCategories,
    blockedDomains: listBlockedDomains(rules),
    allowedPackages,
    endsAtMs: Date.parse(endsAt),
  });
}

export function createAndroidAppBlocker(): AppBlocker {
  return {
    mechanism: 'accessibility',
    maxSelectionCount: Infinity,
    getStatus,
    requestPermission,
    openSettings,
    blockApps,
    unblockApps,
    subscribeToStatusChange,
  };
}
