import { reloadAppAsync } from 'expo';
import type { Clock } from '../services/device/clock';

/**
 * Hermes caches the UTC offset that `Date` uses, and React Native never resets it, so local dates and
 * reminders would stay in the old time zone. `Intl`, which `clock` reads, reports the current one.
 */
export function createTimeZoneReloader(clock: Clock): () => Promise<void> {
  const launchTimeZone = clock.getTimeZone();
  return async () => {
    if (clock.getTimeZone() !== launchTimeZone) {
      await reloadAppAsync('Time zone changed');
    }
  };
}
