import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import { reloadOnTimeZoneChange } from './timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

let timeZone;

function emitAppStates(...states) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => listener(state));
}

beforeEach(() => {
  jest.clearAllMocks();
  timeZone = 'Europe/Paris';
  reloadOnTimeZoneChange({ getTimeZone: () => timeZone });
});

test('reloads on a return from the background in another time zone', () => {
  timeZone = 'Asia/Tokyo';
  emitAppStates('background', 'inactive', 'active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload in the same time zone', () => {
  emitAppStates('background', 'active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload while the app stays on screen', () => {
  emitAppStates('background', 'active');
  timeZone = 'Asia/Tokyo';
  emitAppStates('inactive', 'active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
