import { premiumAds } from '../../../frontend/src/infrastructure/premiumAds';
import type { AppServices } from '../../../frontend/src/services/appServices';
import type { Ads } from '../../../frontend/src/services/device/ads';
import { FakeAppPicker } from './FakeAppPicker';
import { createFakeBarcodeScanner } from './fakeBarcodeScanner';
import type { FakeDevice } from './fakeDevice';
import { FakeTimePicker } from './FakeTimePicker';
import {
  createHeadlessServices,
  type FakeServiceOptions,
} from './headlessServices';

function createFakeAds(device: FakeDevice): Ads {
  return {
    loadInterstitial() {
      switch (device.getState().adBehavior) {
        case 'works':
          return premiumAds.loadInterstitial();
        case 'fails':
          return Promise.reject(new Error('Fake ad failed: adBehavior=fails'));
        case 'hangs':
          return new Promise(() => {});
      }
    },
  };
}

export function createFakeServices(options: FakeServiceOptions): AppServices {
  return {
    ...createHeadlessServices(options),
    ads: createFakeAds(options.device),
    barcodeScanner: createFakeBarcodeScanner(options.device),
    AppPicker: FakeAppPicker,
    TimePicker: FakeTimePicker,
  };
}
