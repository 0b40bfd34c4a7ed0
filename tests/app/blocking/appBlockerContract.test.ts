import {
  createFakeAppBlocker,
  isShieldActive,
} from '../../../dev/app/fakes/fakeAppBlocker';
import { createFakeDevice } from '../../../dev/app/fakes/fakeDevice';
import { createAndroidAppBlocker } from '../../../frontend/src/infrastructure/blocking/androidAppBlocker';
import { createIosAppBlocker } from '../../../frontend/src/infrastructure/blocking/iosAppBlocker';
import type { AppBlocker } from '../../../frontend/src/services/device/appBlocker';
import {
  accessibilityControls,
  createAndroidSelection,
} from './appBlockerModuleMock';
import { screenTimeControls } from './deviceActivityMock';

jest.mock('../../../frontend/modules/app-blocker', () =>
  jest.requireActual('./appBlockerModuleMock'),
);
jest.mock('react-native-device-activity', () =>
  jest.requireActual('./deviceActivityMock'),
);

/** A blocker on a fresh device whose user approves the permission request. */
interface Fixture {
  blocker: AppBlocker;
  createToken(app: string): string;
  denyNextRequest(): void;
  revokePermission(): void;
  isAppShielded(app: string): boolean;
}

function createAndroidToken(app: string) {
  return createAndroidSelection({ packageNames: [app] }).selectionToken;
}

function createFakeFixture(): Fixture {
  const device = createFakeDevice();
  return {
    blocker: createFakeAppBlocker(device),
    createToken: createAndroidToken,
    denyNextRequest: () => device.setState({ blockingPermission: 'denied' }),
    revokePermission: () => device.setState({ blockingPermission: 'denied' }),
    isAppShielded(app) {
      const state = device.getState();
      return (
        isShieldActive(state) &&
        state.activeBlock.blockedSelection.selectionToken.includes(app)
      );
    },
  };
}

function createAndroidFixture(): Fixture {
  const controls = accessibilityControls;
  controls.reset();
  controls.setSettingsHandler(() => {
    controls.setServiceEnabled(true);
    controls.returnToApp();
  });
  return {
    blocker: createAndroidAppBlocker(),
    createToken: createAndroidToken,
    denyNextRequest: () => controls.setSettingsHandler(controls.returnToApp),
    revokePermission: () => controls.setServiceEnabled(false),
    isAppShielded: controls.isAppShielded,
  };
}

function createIosFixture(): Fixture {
  const controls = screenTimeControls;
  controls.reset();
  return {
    blocker: createIosAppBlocker(),
    createToken: app => controls.createSelectionToken({ apps: [app] }),
    denyNextRequest: () => controls.setUserAnswer('denied'),
    revokePermission: controls.revokeAuthorization,
    isAppShielded: controls.isAppShielded,
  };
}

let fixture: Fixture;

function createSelection(selectionToken: string) {
  return { selectionToken, appCount: 1, categoryCount: 0, webCount: 0 };
}

function blockApp(app: string, overrides = {}) {
  return fixture.blocker.blockApps({
    blockedSelection: createSelection(fixture.createToken(app)),
    allowedSelection: null,
    endsAt: '2100-01-01T00:00:00.000Z',
    ...overrides,
  });
}

async function expectBlockState(app: string, expected: boolean) {
  const { isBlocking } = await fixture.blocker.getStatus();
  expect({ isBlocking, isShielded: fixture.isAppShielded(app) }).toEqual({
    isBlocking: expected,
    isShielded: expected,
  });
}

async function expectPermission(permission: string) {
  expect(await fixture.blocker.getStatus()).toEqual({
    permission,
    isServiceStopped: false,
    isBlocking: false,
  });
}

const ADAPTERS = [
  { name: 'the Android adapter', createFixture: createAndroidFixture },
  { name: 'the iOS adapter', createFixture: createIosFixture },
];
const FAKE = { name: 'the fake', createFixture: createFakeFixture };

describe.each([FAKE, ...ADAPTERS])('$name', ({ createFixture }) => {
  beforeEach(() => {
    fixture = createFixture();
  });

  test('permission starts as not determined', async () => {
    await expectPermission('notDetermined');
  });

  test('an approved request grants permission', async () => {
    await fixture.blocker.requestPermission();

    await expectPermission('approved');
  });

  test('a refused request resolves with permission denied', async () => {
    fixture.denyNextRequest();
    await fixture.blocker.requestPermission();

    await expectPermission('denied');
  });

  test('block has no effect without permission', async () => {
    await blockApp('Reddit');

    await expectBlockState('Reddit', false);
  });

  test('unblock resolves without permission', async () => {
    await expect(fixture.blocker.unblockApps()).resolves.toBeUndefined();
  });

  describe('with permission', () => {
    beforeEach(() => fixture.blocker.requestPermission());

    test('block shields the selected app', async () => {
      await blockApp('Reddit');

      await expectBlockState('Reddit', true);
    });

    test('a block holds after endsAt', async () => {
      await blockApp('Reddit', { endsAt: '2000-01-01T00:00:00.000Z' });

      await expectBlockState('Reddit', true);
    });

    test('block replaces the previous selection', async () => {
      await blockApp('Reddit');
      await blockApp('TikTok');

      expect(fixture.isAppShielded('Reddit')).toBe(false);
      expect(fixture.isAppShielded('TikTok')).toBe(true);
    });

    test('one unblock removes a repeated block', async () => {
      await blockApp('Reddit');
      await blockApp('Reddit');
      await fixture.blocker.unblockApps();

      await expectBlockState('Reddit', false);
    });

    test('block works after a repeated unblock', async () => {
      await fixture.blocker.unblockApps();
      await fixture.blocker.unblockApps();
      await blockApp('Reddit');

      await expectBlockState('Reddit', true);
    });

    test('a revocation ends the block', async () => {
      await blockApp('Reddit');
      fixture.revokePermission();

      await expectPermission('denied');
    });

    test('a revocation notifies a subscriber', () => {
      const listener = jest.fn();
      fixture.blocker.subscribeToStatusChange(listener);
      fixture.revokePermission();

      expect(listener).toHaveBeenCalledTimes(1);
    });

    test('an unsubscribed listener is not notified', () => {
      const listener = jest.fn();
      const unsubscribe = fixture.blocker.subscribeToStatusChange(listener);
      unsubscribe();
      fixture.revokePermission();

      expect(listener).not.toHaveBeenCalled();
    });
  });
});

// The fake does not decode selection tokens.
describe.each(ADAPTERS)('token decoding in $name', ({ createFixture }) => {
  beforeEach(() => {
    fixture = createFixture();
    return fixture.blocker.requestPermission();
  });

  test('an unreadable token replaces the block with none', async () => {
    await blockApp('Reddit');
    await blockApp('Reddit', { blockedSelection: createSelection('{?') });

    await expectBlockState('Reddit', false);
  });

  test('nothing is blocked when every selected app is allowed', async () => {
    await blockApp('Kindle', {
      allowedSelection: createSelection(fixture.createToken('Kindle')),
    });

    await expectBlockState('Kindle', false);
  });
});
