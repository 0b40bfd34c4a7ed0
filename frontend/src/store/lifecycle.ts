import { getLocalDate } from '@reading-focus/domain/time';
import type { Unsubscribe } from '../services/device/common';
import { readValues } from '../services/storage/storedValues';
import type { AppContext } from './appContext';
import { createInitialState } from './appState';
import { reconcileBlocking } from './blocking';
import { readHomeState, watchHomeCache } from './homeCache';
import { deviceValuesSchema } from './persistedValues';
import { openDeviceStore } from './persistence';
import { refreshPremium, watchAccountPremium } from './premium';
import { readProfile } from './profile';
import { reconcileReminders, watchReminderInputs } from './reminders';
import { advanceSession } from './session';
import { syncNow } from './sync';
import { startSyncScheduler } from './syncScheduler';

const CLOCK_POLL_INTERVAL_MS = 1000;

/** Reads storage into the state. If that fails no session is known, so apps are unblocked. */
export async function loadApp(app: AppContext): Promise<void> {
  await app.mutexes.storage.runExclusive(async () => {
    try {
      const { values, unreadableKeys } = await readValues(
        openDeviceStore(app),
        deviceValuesSchema,
      );
      const homeState =
        values.identity &&
        values.isOnboarded &&
        (await readHomeState(app, values.identity));
      if (homeState) {
        app.store.setState({ ...values, ...homeState, loadStatus: 'partial' });
      }
      const profile = await readProfile(app, values.identity);
      app.store.setState({
        ...values,
        ...profile,
        unreadableKeys: [...unreadableKeys, ...profile.unreadableKeys],
        cachedTotals: null,
        loadStatus: 'ready',
      });
    } catch {
      // Without an identity, a write that Home queued during the read does nothing.
      app.store.setState({
        ...createInitialState(app.services.clock.getCurrentTime()),
        loadStatus: 'failed',
      });
    }
  });
  await reconcileBlocking(app);
}

/** Notices a new day and the end of the session's timer. */
export async function pollClock(app: AppContext): Promise<void> {
  const today = getLocalDate(app.services.clock.getCurrentTime());
  if (today !== app.store.getState().today) {
    app.store.setState({ today });
  }
  await advanceSession(app, 'tick');
}

/** Counts a form as unsaved until the returned function is called. */
export function registerUnsavedForm({ store }: AppContext): Unsubscribe {
  store.setState(state => ({ unsavedFormCount: state.unsavedFormCount + 1 }));
  return () =>
    store.setState(state => ({ unsavedFormCount: state.unsavedFormCount - 1 }));
}

/** A reload would discard text that exists in memory only, so it then waits for a later foreground. */
async function applyTimeZoneChange(app: AppContext): Promise<void> {
  const { unsavedFormCount, hasUnsavedSession } = app.store.getState();
  if (unsavedFormCount === 0 && !hasUnsavedSession) {
    await app.services.reloadIfTimeZoneChanged();
  }
}

/**
 * Catches up with whatever changed in the background: time, permissions, the account and the subscription.
 * Then polls the clock until the returned function is called.
 */
export function enterForeground(app: AppContext): Unsubscribe {
  void Promise.allSettled([
    applyTimeZoneChange(app),
    pollClock(app),
    reconcileBlocking(app),
    reconcileReminders(app),
    app.services.notificationScheduler.clearDelivered(),
    syncNow(app),
    refreshPremium(app),
  ]);
  const intervalId = setInterval(() => pollClock(app), CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Starts what runs for as long as the loaded app does. */
export function startWatchers(app: AppContext): Unsubscribe {
  const subscriptions = [
    app.services.networkMonitor.subscribe(isOnline =>
      app.store.setState({ isOnline }),
    ),
    app.services.appBlocker.subscribeToStatusChange(() =>
      reconcileBlocking(app),
    ),
    watchReminderInputs(app),
    watchAccountPremium(app),
    watchHomeCache(app),
    startSyncScheduler(app),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
