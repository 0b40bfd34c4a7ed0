import { randomUUID } from 'node:crypto';
import type { SyncRequest, SyncResponse } from '@reading-focus/domain/api/sync';
import type { Changes } from '@reading-focus/domain/changes';
import { createFakeDevice } from '../../../dev/app/fakes/fakeDevice';
import {
  createDevTokenIssuer,
  createFakeCredentialStore,
} from '../../../dev/app/fakes/fakeIdentity';
import { createHeadlessServices } from '../../../dev/app/fakes/headlessServices';
import { createMemoryStorage } from '../../../dev/app/fakes/memoryStorage';
import { createHttpBackendClient } from '../../../frontend/src/services/api/httpBackendClient';
import type { AppServices } from '../../../frontend/src/services/appServices';
import { createAppContext } from '../../../frontend/src/store/appContext';
import { loadApp } from '../../../frontend/src/store/lifecycle';
import { mergeIntoProfile } from '../../../frontend/src/store/persistence';

const WRITE_METHODS = ['setMany', 'removeMany', 'clear'];

type SyncInterceptor = (
  sendRequest: () => Promise<SyncResponse>,
  request: SyncRequest,
) => Promise<SyncResponse>;

export interface PhoneOptions {
  /** The account that the sign-in sheet returns. Defaults to a new one. */
  subject?: string;
  services?: Partial<AppServices>;
}

/** Runs `onCall` before each asynchronous method of `service`. If it throws, the call rejects. */
function interceptCalls<T extends object>(
  service: T,
  onCall: (methodName: string) => void,
): T {
  return Object.fromEntries(
    Object.entries(service).map(([methodName, method]) => [
      methodName,
      async (...args) => {
        onCall(methodName);
        return method(...args);
      },
    ]),
  ) as T;
}

/** The app's store and HTTP client on fake device services, as after a fresh install. */
export async function createPhone(
  { baseUrl }: { baseUrl: string },
  { subject = randomUUID(), services }: PhoneOptions = {},
) {
  const device = createFakeDevice({ signInSubject: subject });
  const openMemoryStore = createMemoryStorage();
  const storeNames = new Set<string>();
  const syncInterceptors: SyncInterceptor[] = [];
  let liveProcessId = 0;

  function startProcess() {
    const processId = ++liveProcessId;
    function assertAlive() {
      if (processId !== liveProcessId) {
        throw new Error(`process ${processId} was killed`);
      }
    }
    const interceptSync = method => async (userId, request) => {
      assertAlive();
      const sendRequest = () => method(userId, request);
      const interceptor = syncInterceptors.shift();
      return interceptor ? interceptor(sendRequest, request) : sendRequest();
    };

    const backend = createHttpBackendClient({
      baseUrl,
      credentialStore: interceptCalls(
        createFakeCredentialStore(device),
        assertAlive,
      ),
    });
    const headlessServices = createHeadlessServices({
      device,
      backend: {
        ...backend,
        syncChanges: interceptSync(backend.syncChanges),
        linkGuestChanges: interceptSync(backend.linkGuestChanges),
        // The app does not await events, so real ones would outlive their test.
        sendEvent: async () => {},
      },
      createId: randomUUID,
      issueIdentityToken: createDevTokenIssuer(baseUrl),
      openKeyValueStore(name) {
        storeNames.add(name);
        return interceptCalls(openMemoryStore(name), methodName => {
          assertAlive();
          if (WRITE_METHODS.includes(methodName)) {
            phone.onStorageWrite();
          }
        });
      },
    });
    // In any other zone than the default, the first sync adds a settings record.
    const clock = { ...headlessServices.clock, getTimeZone: () => 'UTC' };
    return createAppContext({
      ...headlessServices,
      clock,
      ...services,
    } as AppServices);
  }

  const phone = {
    app: startProcess(),
    device,
    subject,
    /** Runs before each storage write. If it throws, the write fails. */
    onStorageWrite() {},
    getState: () => phone.app.store.getState(),
    /** Every stored key, as `<store name>:<key>`. */
    async listStorageKeys() {
      const storageKeys: string[] = [];
      for (const name of storeNames) {
        const keys = await openMemoryStore(name).getAllKeys();
        storageKeys.push(...keys.map(key => `${name}:${key}`));
      }
      return storageKeys;
    },
    /** Stores `changes` as unsent records. */
    addRecords: (changes: Partial<Changes>) =>
      mergeIntoProfile(phone.app, () => changes),
    /** Each call intercepts one further request to `/sync` or `/auth/link`. */
    interceptNextSync(interceptor: SyncInterceptor) {
      syncInterceptors.push(interceptor);
    },
    /** Denies the running app all further access to storage, the keychain and sync. */
    killApp() {
      liveProcessId++;
    },
    /** Kills the app and starts it again from storage. */
    async relaunchApp() {
      phone.app = startProcess();
      await loadApp(phone.app);
    },
  };
  await loadApp(phone.app);
  return phone;
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
