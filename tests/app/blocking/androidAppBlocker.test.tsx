import { render, screen } from '@testing-library/react-native';
import { createAndroidAppBlocker } from '../../../frontend/src/infrastructure/blocking/androidAppBlocker';
import { AndroidAppPicker } from '../../../frontend/src/infrastructure/blocking/AndroidAppPicker';
import {
  accessibilityControls as controls,
  createAndroidSelection,
} from './appBlockerModuleMock';

jest.mock('../../../frontend/modules/app-blocker', () =>
  jest.requireActual('./appBlockerModuleMock'),
);

const blocker = createAndroidAppBlocker();
const request = {
  blockedSelection: createAndroidSelection({
    packageNames: ['com.instagram.android'],
    appCategories: ['news'],
    websiteCategories: ['video'],
    domains: ['reddit.com'],
  }),
  allowedSelection: createAndroidSelection({
    packageNames: ['com.amazon.kindle'],
  }),
  endsAt: '2027-01-08T14:30:00.000Z',
};

beforeEach(() => controls.reset());

test('block stores everything that the service needs', async () => {
  await blocker.blockApps(request);

  expect(controls.getStoredBlock()).toEqual({
    blockedPackages: ['com.instagram.android'],
    blockedCategories: ['news'],
    blockedDomains: expect.arrayContaining(['reddit.com', 'youtube.com']),
    allowedPackages: ['com.amazon.kindle'],
    endsAtMs: Date.UTC(2027, 0, 8, 14, 30),
  });
});

test('a stopped service is approved but not blocking', async () => {
  controls.setServiceEnabled(true);
  await blocker.blockApps(request);
  controls.stopService();

  expect(await blocker.getStatus()).toEqual({
    permission: 'approved',
    isServiceStopped: true,
    isBlocking: false,
  });
});

test('Advanced Protection reads as a denied permission', async () => {
  controls.setServiceEnabled(true);
  await blocker.blockApps(request);
  controls.enableAdvancedProtection();

  expect(await blocker.getStatus()).toEqual({
    permission: 'denied',
    isServiceStopped: false,
    isBlocking: false,
  });
});

test('requestPermission stays pending while the user is in Settings', async () => {
  const onResolved = jest.fn();
  void blocker.requestPermission().then(onResolved);
  await new Promise(setImmediate);

  expect(controls.getSettingsOpenCount()).toBe(1);
  expect(onResolved).not.toHaveBeenCalled();
});

test('requestPermission resolves when the service connects in split screen', async () => {
  controls.setSettingsHandler(() => controls.setServiceEnabled(true));

  await expect(blocker.requestPermission()).resolves.toBeUndefined();
});

test('requestPermission removes its listeners', async () => {
  controls.setSettingsHandler(controls.returnToApp);
  await blocker.requestPermission();

  expect(controls.getListenerCount()).toBe(0);
});

test('requestPermission skips Settings when the service is connected', async () => {
  controls.setServiceEnabled(true);
  await blocker.requestPermission();

  expect(controls.getSettingsOpenCount()).toBe(0);
});

test('requestPermission rejects when Settings cannot open', async () => {
  controls.setSettingsHandler(() => {
    throw new Error('ActivityNotFoundException');
  });

  await expect(blocker.requestPermission()).rejects.toThrow(
    'ActivityNotFoundException',
  );
});

test('the picker lists the apps of the native module', async () => {
  render(
    <AndroidAppPicker
      purpose="block"
      initialSelection={null}
      onClose={jest.fn()}
    />,
  );

  expect(
    await screen.findByRole('checkbox', { name: 'Reddit' }),
  ).toBeOnTheScreen();
});
