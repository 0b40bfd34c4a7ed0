import { NativeModules } from 'react-native';

// Only the native module is mocked, so the library's own reachability check is in effect.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(),
};
global.fetch = jest.fn();

const { createNetworkMonitor } = jest.requireActual('./networkMonitor');

function readOnlineState(isConnected) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
  return new Promise(resolve => createNetworkMonitor().subscribe(resolve));
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'isConnected %s is reported as isOnline %s',
  async (isConnected, isOnline) => {
    expect(await readOnlineState(isConnected)).toBe(isOnline);
  },
);

test('sends no reachability request to a third party', async () => {
  await readOnlineState(true);

  expect(fetch).not.toHaveBeenCalled();
});
