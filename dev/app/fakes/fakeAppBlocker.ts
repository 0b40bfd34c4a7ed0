import type { AppBlocker } from '../../../frontend/src/services/device/appBlocker';
import {
  answerPrompt,
  watchDevice,
  type FakeDevice,
  type FakeDeviceState,
} from './fakeDevice';

/** Whether opening a selected app would show the shield. */
export function isShieldActive({
  activeBlock,
  blockingPermission,
  blockerBehavior,
}: FakeDeviceState): boolean {
  return (
    activeBlock !== null &&
    blockingPermission === 'approved' &&
    blockerBehavior !== 'stopped'
  );
}

export function createFakeAppBlocker(
  device: FakeDevice,
  mechanism: AppBlocker['mechanism'] = 'accessibility',
): AppBlocker {
  return {
    mechanism,
    maxSelectionCount: 50,
    async getStatus() {
      const state = device.getState();
      return {
        permission: state.blockingPermission,
        isServiceStopped:
          state.blockingPermission === 'approved' &&
          state.blockerBehavior === 'stopped',
        isBlocking: isShieldActive(state),
      };
    },
    async requestPermission() {
      device.setState(state => ({
        blockingPermission: answerPrompt(state.blockingPermission),
      }));
    },
    async openSettings() {
      device.setState({
        blockingPermission: 'approved',
        blockerBehavior: 'works',
      });
    },
    async blockApps(request) {
      if (device.getState().blockerBehavior !== 'fails') {
        device.setState({ activeBlock: request });
      }
    },
    async unblockApps() {
      if (device.getState().blockerBehavior !== 'ignoresUnblock') {
        device.setState({ activeBlock: null });
      }
    },
    subscribeToStatusChange: listener =>
      watchDevice(device, ['blockingPermission', 'blockerBehavior'], listener),
  };
}
