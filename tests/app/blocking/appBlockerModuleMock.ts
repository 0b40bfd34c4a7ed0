/**
 * frontend/modules/app-blocker, as its Kotlin behaves.
 *
 *     jest.mock('../../../frontend/modules/app-blocker', () =>
 *       jest.requireActual('./appBlockerModuleMock'),
 *     );
 */
import {
  EMPTY_BLOCK_RULES,
  type BlockRules,
} from '@reading-focus/domain/blockRules';
import { AppState } from 'react-native';
import type {
  AppBlockerModule,
  NativeBlock,
} from '../../../frontend/modules/app-blocker';
import { createSelection } from '../../../frontend/src/screens/blocking/picker/createSelection';

function createState() {
  return {
    isServiceEnabled: false,
    isServiceConnected: false,
    isRestrictedByAdvancedProtection: false,
    settingsOpenCount: 0,
    storedBlock: null as NativeBlock | null,
    onSettingsOpened: () => {},
    statusListeners: new Set<() => void>(),
    appStateListeners: new Set<(state: 'active') => void>(),
  };
}

let state = createState();

function setServiceConnected(isConnected: boolean) {
  if (state.isServiceConnected === isConnected) return;
  state.isServiceConnected = isConnected;
  state.statusListeners.forEach(listener => listener());
}

function setServiceEnabled(isEnabled: boolean) {
  state.isServiceEnabled = isEnabled;
  setServiceConnected(isEnabled);
}

function returnToApp() {
  state.appStateListeners.forEach(listener => listener('active'));
}

const appBlockerModule: AppBlockerModule = {
  async getStatus() {
    return {
      isServiceEnabled: state.isServiceEnabled,
      isServiceConnected: state.isServiceConnected,
      isRestrictedByAdvancedProtection: state.isRestrictedByAdvancedProtection,
      hasOpenedSettings: state.settingsOpenCount > 0,
      hasStoredBlock: state.storedBlock !== null,
    };
  },
  async getInstalledApps() {
    return [
      {
        packageName: 'com.reddit.frontpage',
        label: 'Reddit',
        category: 'social',
        iconUri: 'file:///cache/reddit.png',
      },
    ];
  },
  async openAccessibilitySettings() {
    state.onSettingsOpened();
    state.settingsOpenCount += 1;
  },
  /** Stores the block whether or not the service is enabled. */
  async saveBlock(block) {
    state.storedBlock = block;
  },
  async clearBlock() {
    state.storedBlock = null;
  },
  addListener(_eventName, listener) {
    state.statusListeners.add(listener);
    return { remove: () => state.statusListeners.delete(listener) };
  },
};

export function getAppBlockerModule() {
  return appBlockerModule;
}

export function createAndroidSelection(rules: Partial<BlockRules>) {
  return createSelection({ ...EMPTY_BLOCK_RULES, ...rules }, null);
}

/** The user's and the system's side of the accessibility service. */
export const accessibilityControls = {
  reset() {
    state = createState();
    jest
      .spyOn(AppState, 'addEventListener')
      .mockImplementation((_, listener) => {
        state.appStateListeners.add(listener);
        return { remove: () => state.appStateListeners.delete(listener) };
      });
  },
  setSettingsHandler(handler: () => void) {
    state.onSettingsOpened = handler;
  },
  setServiceEnabled,
  returnToApp,
  /** A vendor's battery manager stops the service and leaves its switch on. */
  stopService: () => setServiceConnected(false),
  enableAdvancedProtection() {
    state.isRestrictedByAdvancedProtection = true;
    setServiceConnected(false);
  },
  getSettingsOpenCount: () => state.settingsOpenCount,
  getListenerCount: () =>
    state.statusListeners.size + state.appStateListeners.size,
  getStoredBlock: () => state.storedBlock,
  isAppShielded(packageName: string) {
    const block = state.storedBlock;
    return (
      state.isServiceConnected &&
      block !== null &&
      block.blockedPackages.includes(packageName) &&
      !block.allowedPackages.includes(packageName)
    );
  },
};
