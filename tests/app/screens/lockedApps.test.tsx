import { screen } from '@testing-library/react-native';
import { Button } from 'react-native';
import { createFakeAppBlocker } from '../../../dev/app/fakes/fakeAppBlocker';
import {
  createTestServices,
  pressButtons,
  pressControl,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

/** Opens Locked Apps on a phone whose picker returns `appCount` apps. */
async function openLockedApps(
  mechanism,
  { appCount = 1, blockingPermission = 'notDetermined' } = {},
) {
  const { device, services } = createTestServices({ blockingPermission });
  const selection = {
    selectionToken: 'token',
    appCount,
    categoryCount: 0,
    webCount: 0,
  };
  await renderApp({
    ...services,
    appBlocker: createFakeAppBlocker(device, mechanism),
    AppPicker: ({ onClose }) => (
      <Button title="Confirm selection" onPress={() => onClose(selection)} />
    ),
  });
  await pressControl('tab', 'Locked apps');
  await pressButtons('Add apps and websites');
  return device;
}

test('with Screen Time, Add leads straight to the picker', async () => {
  await openLockedApps('screenTime', { appCount: 50 });

  await pressButtons(/Confirm selection/i);

  expect(screen.getByLabelText('Apps: 50')).toBeOnTheScreen();
});

test('a selection over the limit is refused with the reason', async () => {
  await openLockedApps('screenTime', { appCount: 51 });

  await pressButtons(/Confirm selection/i);

  expect(
    screen.getByText(/more than 50 .* would lock nothing/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Apps: 0')).toBeOnTheScreen();
});

test('a refused permission shows the banner instead of the picker', async () => {
  await openLockedApps('screenTime', { blockingPermission: 'denied' });

  expect(
    screen.getByText('Blocking off — reading still tracked'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Confirm selection/i)).toBeNull();
});

test('declining the accessibility disclosure requests no permission', async () => {
  const device = await openLockedApps('accessibility');

  await pressButtons('No thanks');

  expect(device.getState().blockingPermission).toBe('notDetermined');
});
