import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';
import type { Clock } from '../services/device/clock';

/**
 * Hermes caches the UTC offset that `Date` uses, and React Native never resets it, so local dates and
 * reminders would stay in the old time zone. `Intl`, which `clock` reads, reports the current one.
 */
export function reloadOnTimeZoneChange(clock: Clock): void {
  const launchTimeZone = clock.getTimeZone();
  let hasBeenInBackground = AppState.currentState === 'background';

  AppState.addEventListener('change', state => {
    if (state === 'background') {
      hasBeenInBackground = true;
    } else if (state === 'active') {
      // A reload discards open forms, so closing Control Center (`inactive`) does not cause one.
      if (hasBeenInBackground && clock.getTimeZone() !== launchTimeZone) {
        void reloadAppAsync('Time zone changed');
      }
      hasBeenInBackground = false;
    }
  });
}
