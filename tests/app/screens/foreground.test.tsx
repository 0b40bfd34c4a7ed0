import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { pressNotification } from '../../../dev/app/fakes/fakeDevice';
import {
  advanceTime,
  createTestServices,
  NOTE,
  pressButtons,
  renderApp,
  typeText,
} from '../support/renderApp';

jest.useFakeTimers();

beforeEach(() => AppState.addEventListener.mockClear());

async function leaveAndReturn() {
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener(state),
      ),
    );
    await advanceTime();
  }
}

async function renderWithReloadSpy() {
  const reloadIfTimeZoneChanged = jest.fn();
  await renderApp({
    ...createTestServices().services,
    reloadIfTimeZoneChanged,
  });
  return reloadIfTimeZoneChanged.mockClear();
}

test('a return to the app, as from the shield, opens the running session', async () => {
  await renderApp();
  await pressButtons(/^Start session/, 'Start reading', 'Back');

  await leaveAndReturn();

  expect(screen.getByRole('button', { name: 'End early' })).toBeOnTheScreen();
});

test('a press on a window reminder opens a new session', async () => {
  const { device, services } = createTestServices();
  await renderApp(services);

  act(() => pressNotification(device));
  await advanceTime();

  expect(screen.getByText('New session')).toBeOnTheScreen();
});

test('a return to the app picks up a new time zone', async () => {
  const reloadIfTimeZoneChanged = await renderWithReloadSpy();

  await leaveAndReturn();

  expect(reloadIfTimeZoneChanged).toHaveBeenCalledTimes(1);
});

test('a new time zone does not reload over an unsaved form', async () => {
  const reloadIfTimeZoneChanged = await renderWithReloadSpy();
  await pressButtons(/Jane Eyre/, 'Add note');
  await typeText('Your note', NOTE);

  await leaveAndReturn();

  expect(reloadIfTimeZoneChanged).not.toHaveBeenCalled();
});

test('leaving a session that opened over an unsaved note returns to the note', async () => {
  await renderApp();
  await pressButtons(/^Start session/, 'Start reading', 'Back');
  await pressButtons(/Jane Eyre/, 'Add note');
  await typeText('Your note', NOTE);
  await leaveAndReturn();

  await pressButtons('Back');

  expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
});
