import type { EventName, ScreenName } from '@reading-focus/domain/api/events';
import { getSettings } from '@reading-focus/domain/settings';
import type { AppContext } from './appContext';
import type { AppState } from './appState';

/** Unreadable settings count as an opt-out, because they may have held one. */
export function selectAnalyticsOptIn({
  library,
  unreadableKeys,
}: AppState): boolean {
  const areSettingsLost =
    !library.settings && unreadableKeys.includes('settings');
  return !areSettingsLost && getSettings(library).analyticsOptIn;
}

/** Until the settings have been read, or pulled onto a new phone, the user may have opted out. */
function isAnalyticsAllowed(state: AppState): boolean {
  const areSettingsKnown =
    state.identity?.type === 'guest' || state.lastSyncedAt !== null;
  return areSettingsKnown && selectAnalyticsOptIn(state);
}

export function trackEvent(app: AppContext, name: EventName): void {
  const state = app.store.getState();
  if (isAnalyticsAllowed(state)) {
    const ts = app.services.clock.getCurrentTime().toISOString();
    // A lost event must not disturb the user, and is not worth a retry.
    app.services.backend
      .sendEvent({ name, screen: state.currentScreen, ts })
      .catch(() => {});
  }
}

export function trackScreenView(
  app: AppContext,
  currentScreen: ScreenName,
): void {
  if (app.store.getState().currentScreen !== currentScreen) {
    app.store.setState({ currentScreen });
    trackEvent(app, 'screen_viewed');
  }
}
