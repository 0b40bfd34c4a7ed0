import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createFakeDevice,
  type FakeDeviceState,
} from '../../../dev/app/fakes/fakeDevice';
import { createFakeServices } from '../../../dev/app/fakes/fakeServices';
import { createMemoryBackend } from '../../../dev/app/fakes/memoryBackend';
import { createMemoryStorage } from '../../../dev/app/fakes/memoryStorage';
import {
  createSampleLibrary,
  LIBRARY_SIZES,
} from '../../../dev/app/sample/sampleLibrary';
import { App } from '../../../frontend/src/App';
import { continueAsGuest } from '../../../frontend/src/store/account';
import { createAppContext } from '../../../frontend/src/store/appContext';
import { mergeIntoProfile } from '../../../frontend/src/store/persistence';
import { completeOnboarding } from '../../../frontend/src/store/settings';

export const NOTE = 'Jane leaves Thornfield at dawn with twenty shillings.';

/** Runs the timers and promises that fall within `milliseconds`. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function createTestServices(deviceState: Partial<FakeDeviceState> = {}) {
  const device = createFakeDevice(deviceState);
  const services = createFakeServices({
    device,
    backend: createMemoryBackend(),
    createId: randomUUID,
    openKeyValueStore: createMemoryStorage(),
    issueIdentityToken: async () => 'identity-token',
  });
  return { device, services };
}

/** Opens Home for a guest who has the sample library. The test file must use fake timers. */
export async function renderApp(services = createTestServices().services) {
  const app = createAppContext(services);
  await continueAsGuest(app);
  await completeOnboarding(app);
  await mergeIntoProfile(app, () =>
    createSampleLibrary(LIBRARY_SIZES.Sample, new Date()),
  );
  render(<App services={services} />);
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: {} });
  await advanceTime();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl('button', name);
  }
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** From Home to a completed, unscored check-in. */
export async function openCheckIn() {
  await pressButtons(
    /^Start session/,
    'Start reading',
    'End early',
    'End and check in',
  );
  await typeText('Page reached', '200');
  await typeText('Your note', NOTE);
}
