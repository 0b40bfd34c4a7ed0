import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { createInitialState, type AppState } from './appState';

/** The first parameter of every action. */
export interface AppContext {
  services: AppServices;
  store: StoreApi<AppState>;
  /** Each mutex runs its operations one at a time, in call order. */
  mutexes: Record<'storage' | 'blocking' | 'reminders' | 'sync', Mutex>;
  /** The sync that waits for its mutex. */
  queuedSync: Promise<void> | null;
}

export function createAppContext(services: AppServices): AppContext {
  return {
    services,
    store: createStore(() =>
      createInitialState(services.clock.getCurrentTime()),
    ),
    mutexes: {
      storage: new Mutex(),
      blocking: new Mutex(),
      reminders: new Mutex(),
      sync: new Mutex(),
    },
    queuedSync: null,
  };
}
