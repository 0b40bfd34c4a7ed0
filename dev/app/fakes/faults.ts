import { ApiError } from '../../../frontend/src/services/api/apiError';
import type { BackendClient } from '../../../frontend/src/services/api/backendClient';
import type { KeyValueStore } from '../../../frontend/src/services/storage/keyValueStore';
import type { FakeDevice } from './fakeDevice';

/** Makes writes fail, as on a full disk, while `storageBehavior` says so. */
export function addStorageFaults(
  store: KeyValueStore,
  device: FakeDevice,
): KeyValueStore {
  return {
    getAllKeys: () => store.getAllKeys(),
    getMany: keys => store.getMany(keys),
    removeMany: keys => store.removeMany(keys),
    clear: () => store.clear(),
    async setMany(entries) {
      if (device.getState().storageBehavior === 'fails') {
        throw new Error('Fake storage failed: storageBehavior=fails');
      }
      await store.setMany(entries);
    },
  };
}

/** Makes calls fail while the device is offline, and AI calls while `aiBehavior` says so. */
export function addNetworkFaults(
  backend: BackendClient,
  device: FakeDevice,
): BackendClient {
  function assertOnline(): void {
    if (!device.getState().isOnline) {
      throw new ApiError(
        'network_unreachable',
        'Fake network failed: isOnline=false',
      );
    }
  }

  function assertAiReachable(): void {
    assertOnline();
    const { aiBehavior } = device.getState();
    if (aiBehavior !== 'works') {
      throw new ApiError(
        aiBehavior === 'timesOut' ? 'request_timeout' : 'invalid_model_reply',
        `Fake AI failed: aiBehavior=${aiBehavior}`,
      );
    }
  }

  function guardMethod<Args extends unknown[], Result>(
    method: (...args: Args) => Promise<Result>,
    assertReachable = assertOnline,
  ): typeof method {
    return async (...args) => {
      assertReachable();
      return method(...args);
    };
  }

  return {
    ...backend,
    signIn: guardMethod(backend.signIn),
    fetchUser: guardMethod(backend.fetchUser),
    deleteAccount: guardMethod(backend.deleteAccount),
    syncChanges: guardMethod(backend.syncChanges),
    linkGuestChanges: guardMethod(backend.linkGuestChanges),
    mirrorSubscription: guardMethod(backend.mirrorSubscription),
    searchBooks: guardMethod(backend.searchBooks),
    lookUpIsbn: guardMethod(backend.lookUpIsbn),
    sendEvent: guardMethod(backend.sendEvent),
    scoreNote: guardMethod(backend.scoreNote, assertAiReachable),
    summarizeNote: guardMethod(backend.summarizeNote, assertAiReachable),
  };
}
