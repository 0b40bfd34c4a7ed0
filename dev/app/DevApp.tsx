import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { App } from '../../frontend/src/App';
import { createHttpBackendClient } from '../../frontend/src/services/api/httpBackendClient';
import { createFakeDevice, INITIAL_DEVICE_STATE } from './fakes/fakeDevice';
import {
  createDevTokenIssuer,
  createFakeCredentialStore,
} from './fakes/fakeIdentity';
import { createFakeServices } from './fakes/fakeServices';
import { persistDevice } from './fakes/persistDevice';
import { DevPanel } from './panel/DevPanel';

const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3001';

const device = createFakeDevice();
const deviceRestoration = persistDevice(
  device,
  createAsyncStorage('fake-device'),
);
const openedStoreNames = new Set(['guest']);

const services = createFakeServices({
  device,
  backend: createHttpBackendClient({
    baseUrl: API_URL,
    credentialStore: createFakeCredentialStore(device),
  }),
  issueIdentityToken: createDevTokenIssuer(API_URL),
  createId: randomUUID,
  openKeyValueStore(name) {
    openedStoreNames.add(name);
    return createAsyncStorage(name);
  },
});

/** The real app, storage and API on a simulated phone. */
export function DevApp(): ReactElement | null {
  /** Null while the app is not running. Each new value is a fresh launch. */
  const [launchId, setLaunchId] = useState<string | null>(null);
  useEffect(
    () => void deviceRestoration.then(() => setLaunchId(randomUUID())),
    [],
  );

  async function resetDevice(): Promise<void> {
    setLaunchId(null);
    await Promise.all(
      [...openedStoreNames].map(name => createAsyncStorage(name).clear()),
    );
    device.setState(INITIAL_DEVICE_STATE);
    setLaunchId(randomUUID());
  }

  return launchId === null ? null : (
    <App key={launchId} services={services}>
      <DevPanel
        device={device}
        onRelaunch={() => setLaunchId(randomUUID())}
        onReset={resetDevice}
      />
    </App>
  );
}
