import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { createHttpBackendClient } from '../services/api/httpBackendClient';
import type { AppServices } from '../services/appServices';
import type { Credentials } from '../services/device/credentialStore';
import { createAndroidAppBlocker } from './blocking/androidAppBlocker';
import { AndroidAppPicker } from './blocking/AndroidAppPicker';
import { createIosAppBlocker } from './blocking/iosAppBlocker';
import { IosAppPicker } from './blocking/IosAppPicker';
import type { BuildConfig } from './buildConfig';
import { fileSharing } from './fileSharing';
import { haptics } from './haptics';
import { createIdentityProvider } from './identity/identityProvider';
import { createKeychainItem } from './identity/keychainItem';
import { createNetworkMonitor } from './networkMonitor';
import { createNotificationScheduler } from './notificationScheduler';
import { premiumAds } from './premiumAds';
import { barcodeScanner } from './scanner/barcodeScanner';
import { createStoreBilling } from './storeBilling';
import { systemClock } from './systemClock';
import { TimePicker } from './TimePicker';
import { createTimeZoneReloader } from './timeZoneReload';

export function createDeviceServices(config: BuildConfig): AppServices {
  const isIos = Platform.OS === 'ios';
  return {
    ads: premiumAds,
    appBlocker: isIos ? createIosAppBlocker() : createAndroidAppBlocker(),
    backend: createHttpBackendClient({
      baseUrl: config.apiUrl,
      credentialStore: createKeychainItem<Credentials>('credentials'),
    }),
    barcodeScanner,
    billing: createStoreBilling(config.premiumProductId),
    clock: systemClock,
    fileSharing,
    haptics,
    identityProvider: createIdentityProvider(config),
    networkMonitor: createNetworkMonitor(),
    notificationScheduler: createNotificationScheduler(
      createAsyncStorage('permissions'),
    ),
    reloadIfTimeZoneChanged: createTimeZoneReloader(systemClock),
    createId: randomUUID,
    openKeyValueStore: createAsyncStorage,
    AppPicker: isIos ? IosAppPicker : AndroidAppPicker,
    TimePicker,
  };
}
