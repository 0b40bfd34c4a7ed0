import { randomUUID } from 'node:crypto';
import { afterEach } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { MINUTE_MS } from '@reading-focus/domain/time';
import { isShieldActive } from '../../../dev/app/fakes/fakeAppBlocker';
import { createFakeDevice } from '../../../dev/app/fakes/fakeDevice';
import { createHeadlessServices } from '../../../dev/app/fakes/headlessServices';
import { createMemoryBackend } from '../../../dev/app/fakes/memoryBackend';
import { createMemoryStorage } from '../../../dev/app/fakes/memoryStorage';
import type { AppServices } from '../../../frontend/src/services/appServices';
import {
  createAppContext,
  type AppContext,
} from '../../../frontend/src/store/appContext';
import {
  enterForeground,
  loadApp,
  pollClock,
  startWatchers,
} from '../../../frontend/src/store/lifecycle';

export interface ServiceCall {
  method: string;
  args: unknown[];
}

const runningPhones = new Set<TestPhone>();
afterEach(() => runningPhones.forEach(phone => phone.killApp()));

/** The fakes settle in microtasks, so one turn of the event loop completes every call that is not held. */
export function waitUntilIdle() {
  return setImmediate();
}

/** A fake device whose storage, clock and block outlive the app's process. */
export class TestPhone {
  readonly device = createFakeDevice({
    blockingPermission: 'approved',
    notificationPermission: 'approved',
  });
  readonly openStore = createMemoryStorage();
  readonly backend = createMemoryBackend();
  /** Every call to storage, the blocker and the backend. */
  calls: ServiceCall[] = [];
  /** Runs before each of `calls` takes effect. It may throw, hold the call or kill the app. */
  interceptCall: (call: ServiceCall) => unknown = () => {};
  now = new Date('2025-03-10T09:00');
  app: AppContext;
  private appProcess = new AbortController();

  get state() {
    return this.app.store.getState();
  }

  get isBlocked() {
    return isShieldActive(this.device.getState());
  }

  /** Kills the running app, if any, and starts it as `useAppLifecycle` does. */
  async launchApp() {
    this.killApp();
    runningPhones.add(this);
    this.appProcess = new AbortController();
    const { signal } = this.appProcess;
    this.app = createAppContext(this.createServices(signal));
    await loadApp(this.app);
    if (this.state.loadStatus === 'ready') {
      signal.addEventListener('abort', startWatchers(this.app));
      await this.foregroundApp();
    }
  }

  killApp() {
    this.appProcess.abort();
    runningPhones.delete(this);
  }

  async foregroundApp() {
    const stopPolling = enterForeground(this.app);
    stopPolling();
    await waitUntilIdle();
  }

  async moveClock(minutes: number) {
    this.now = new Date(this.now.getTime() + minutes * MINUTE_MS);
    await pollClock(this.app);
  }

  /** Replaces the interceptor with one that fails every call to `methods`. */
  failCalls(methods: string[]) {
    this.interceptCall = ({ method }) => {
      if (methods.includes(method)) {
        throw new Error(`Injected failure: method=${method}`);
      }
    };
  }

  /** Replaces the interceptor with one that holds calls to `method` until the returned function is called. */
  holdCalls(method: string) {
    let releaseCalls: () => void;
    const released = new Promise<void>(resolve => (releaseCalls = resolve));
    this.interceptCall = call => call.method === method && released;
    return releaseCalls;
  }

  /** The first argument of each call to `method`. */
  listArguments(method: string) {
    return this.calls
      .filter(call => call.method === method)
      .map(({ args }) => args[0]);
  }

  private createServices(signal: AbortSignal) {
    const services = createHeadlessServices({
      device: this.device,
      backend: this.backend,
      createId: randomUUID,
      openKeyValueStore: this.openStore,
      issueIdentityToken: async () => 'identity-token',
    });
    return {
      ...services,
      clock: { ...services.clock, getCurrentTime: () => this.now },
      appBlocker: this.wrapService(
        services.appBlocker,
        ['getStatus', 'blockApps', 'unblockApps'],
        signal,
      ),
      backend: this.wrapService(
        services.backend,
        ['scoreNote', 'summarizeNote', 'sendEvent'],
        signal,
      ),
      openKeyValueStore: name =>
        this.wrapService(
          services.openKeyValueStore(name),
          ['getMany', 'setMany', 'removeMany'],
          signal,
        ),
    } as AppServices;
  }

  private wrapService<T extends object>(
    service: T,
    methods: string[],
    signal: AbortSignal,
  ) {
    const wrappedService = { ...service };
    for (const method of methods) {
      wrappedService[method] = async (...args: unknown[]) => {
        this.calls.push({ method, args });
        await this.interceptCall({ method, args });
        // A call of a killed process has no effect and never returns.
        return signal.aborted
          ? new Promise(() => {})
          : service[method](...args);
      };
    }
    return wrappedService;
  }
}
