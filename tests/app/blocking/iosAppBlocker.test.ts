import { createIosAppBlocker } from '../../../frontend/src/infrastructure/blocking/iosAppBlocker';
import { screenTimeControls, userDefaultsGet } from './deviceActivityMock';

jest.mock('react-native-device-activity', () =>
  jest.requireActual('./deviceActivityMock'),
);

function createSelection({ apps = [], categories = [] }) {
  return {
    selectionToken: screenTimeControls.createSelectionToken({
      apps,
      categories,
    }),
    appCount: apps.length,
    categoryCount: categories.length,
    webCount: 0,
  };
}

const blocker = createIosAppBlocker();
const request = {
  blockedSelection: createSelection({
    apps: ['Reddit'],
    categories: ['Entertainment'],
  }),
  allowedSelection: createSelection({ apps: ['Kindle'] }),
  endsAt: '2027-01-08T14:30:00.000Z',
};

beforeEach(async () => {
  screenTimeControls.reset();
  await blocker.requestPermission();
});

test('an allowed app stays open inside a blocked category', async () => {
  await blocker.blockApps(request);

  expect(screenTimeControls.isAppShielded('Kindle', 'Entertainment')).toBe(
    false,
  );
  expect(screenTimeControls.isAppShielded('Netflix', 'Entertainment')).toBe(
    true,
  );
});

test('an app that is no longer allowed is blocked again', async () => {
  await blocker.blockApps(request);
  await blocker.blockApps({ ...request, allowedSelection: null });

  expect(screenTimeControls.isAppShielded('Kindle', 'Entertainment')).toBe(
    true,
  );
});

test('an app that is no longer selected is unblocked', async () => {
  await blocker.blockApps(request);
  await blocker.blockApps({
    ...request,
    blockedSelection: createSelection({ apps: ['TikTok'] }),
  });

  expect(screenTimeControls.isAppShielded('Reddit')).toBe(false);
});

test('the shield receives the end time in milliseconds', async () => {
  await blocker.blockApps(request);

  expect(userDefaultsGet('sessionEndsAtMs')).toBe(Date.UTC(2027, 0, 8, 14, 30));
});

test('a token that is not base64 blocks nothing instead of crashing', async () => {
  await blocker.blockApps({
    ...request,
    blockedSelection: { ...request.blockedSelection, selectionToken: '{"a"}' },
  });

  expect(await blocker.getStatus()).toMatchObject({ isBlocking: false });
});

test('a block is reported while the authorization status is still loading', async () => {
  await blocker.blockApps(request);
  screenTimeControls.relaunchApp();

  expect(await blocker.getStatus()).toMatchObject({
    permission: 'approved',
    isBlocking: true,
  });
});

test('approval with data access counts as approved', async () => {
  screenTimeControls.setAuthorizationStatus(3);

  expect(await blocker.getStatus()).toMatchObject({ permission: 'approved' });
});
