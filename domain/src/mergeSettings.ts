import { DEFAULT_DAILY_TARGET_MIN } from './limits';
import type { Settings } from './records';
import { editRecord } from './time';

/**
 * Merges settings that were edited without the account's in view, by a guest or before the first
 * pull. Their untouched fields hold defaults, which must not replace the account's values.
 */
export function mergeFreshSettings(
  account: Settings,
  fresh: Settings,
): Settings {
  const hasNewerTarget =
    fresh.dailyTargetMin !== DEFAULT_DAILY_TARGET_MIN &&
    fresh.updatedAt > account.updatedAt;
  const dailyTargetMin = hasNewerTarget
    ? fresh.dailyTargetMin
    : account.dailyTargetMin;
  const analyticsOptIn = account.analyticsOptIn && fresh.analyticsOptIn;
  return dailyTargetMin === account.dailyTargetMin &&
    analyticsOptIn === account.analyticsOptIn
    ? account
    : editRecord(
        account,
        { dailyTargetMin, analyticsOptIn },
        new Date(fresh.updatedAt),
      );
}
