import { render, screen } from '@testing-library/react-native';
import { App } from '../../../frontend/src/App';
import {
  advanceTime,
  createTestServices,
  NOTE,
  openCheckIn,
  pressButtons,
  renderApp,
} from '../support/renderApp';

import * as todayOverview from '../../../frontend/src/screens/home/TodayOverview';
import * as checkInResult from '../../../frontend/src/screens/session/CheckInResult';

jest.useFakeTimers();

function throwRenderError(): never {
  throw new Error('Injected render failure');
}

/** Relaunches with a check-in due and `component` of `module` failing to render. */
async function relaunchWithCrash(module, component: string) {
  const { services } = createTestServices();
  await renderApp(services);
  await openCheckIn();
  screen.unmount();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const spy = jest
    .spyOn(module, component)
    .mockImplementation(throwRenderError);
  render(<App services={services} />);
  await advanceTime();
  return spy;
}

test('a crash on Home leaves the check-in reachable', async () => {
  const spy = await relaunchWithCrash(todayOverview, 'TodayOverview');

  await pressButtons('Go to check-in');
  spy.mockRestore();

  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});

test('a crash in the check-in offers to unlock without saving', async () => {
  const spy = await relaunchWithCrash(checkInResult, 'CheckInResult');

  await pressButtons('Go to check-in', 'Unlock without saving', 'Try again');
  spy.mockRestore();

  expect(screen.getByRole('button', { name: /^Start session/ })).toBeEnabled();
});

test('storage that fails at launch can be retried', async () => {
  const { services } = createTestServices();
  jest.spyOn(services, 'openKeyValueStore').mockReturnValueOnce({
    getMany: () => Promise.reject(new Error('Injected read failure')),
  });
  render(<App services={services} />);
  await advanceTime();

  await pressButtons('Try again');

  expect(screen.getByText('Continue as guest')).toBeOnTheScreen();
});
