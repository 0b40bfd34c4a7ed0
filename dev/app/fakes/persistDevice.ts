import type { KeyValueStore } from '../../../frontend/src/services/storage/keyValueStore';
import type { FakeDevice } from './fakeDevice';

/** Restores `device` from `store` and saves each later change, so that the phone outlives a reload. */
export async function persistDevice(
  device: FakeDevice,
  store: KeyValueStore,
): Promise<void> {
  const { state } = await store.getMany(['state']);
  device.setState(JSON.parse(state ?? '{}'));
  device.subscribe(newState =>
    store.setMany({ state: JSON.stringify(newState) }),
  );
}
