import type { AppServices } from '../../../frontend/src/services/appServices';
import type { FileSharing } from '../../../frontend/src/services/device/fileSharing';
import type { NetworkMonitor } from '../../../frontend/src/services/device/networkMonitor';
import { createFakeAppBlocker } from './fakeAppBlocker';
import { createFakeBilling } from './fakeBilling';
import { getDeviceTime, watchDevice, type FakeDevice } from './fakeDevice';
import {
  createFakeIdentityProvider,
  type IdentityTokenIssuer,
} from './fakeIdentity';
import { createFakeNotificationScheduler } from './fakeNotificationScheduler';
import { addNetworkFaults, addStorageFaults } from './faults';

export interface FakeServiceOptions extends Pick<
  AppServices,
  'backend' | 'createId' | 'openKeyValueStore'
> {
  device: FakeDevice;
  issueIdentityToken: IdentityTokenIssuer;
}

function createFakeFileSharing(device: FakeDevice): FileSharing {
  return {
    shareFile: async sharedFile => device.setState({ sharedFile }),
    async pickFile() {
      const { sharedFile } = device.getState();
      return (
        sharedFile && {
          byteCount: new TextEncoder().encode(sharedFile.content).length,
          readText: async () => sharedFile.content,
        }
      );
    },
  };
}

function createFakeNetworkMonitor(device: FakeDevice): NetworkMonitor {
  return {
    subscribe(listener) {
      listener(device.getState().isOnline);
      return watchDevice(device, ['isOnline'], () =>
        listener(device.getState().isOnline),
      );
    },
  };
}

/** The fakes that render nothing. They import no React Native, so the store runs on them in plain Node. */
export function createHeadlessServices({
  device,
  backend,
  createId,
  openKeyValueStore,
  issueIdentityToken,
}: FakeServiceOptions): Omit<
  AppServices,
  'ads' | 'barcodeScanner' | 'AppPicker' | 'TimePicker'
> {
  return {
    appBlocker: createFakeAppBlocker(device),
    backend: addNetworkFaults(backend, device),
    billing: createFakeBilling(device, createId),
    clock: {
      getCurrentTime: () => getDeviceTime(device.getState()),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    fileSharing: createFakeFileSharing(device),
    haptics: { play() {} },
    identityProvider: createFakeIdentityProvider(device, issueIdentityToken),
    networkMonitor: createFakeNetworkMonitor(device),
    notificationScheduler: createFakeNotificationScheduler(device),
    async reloadIfTimeZoneChanged() {},
    createId,
    openKeyValueStore: name =>
      addStorageFaults(openKeyValueStore(name), device),
  };
}
