import type { InstalledApp } from '@reading-focus/domain/blockRules';
import { useLoadedValue } from '../../../hooks/useLoadedValue';

interface InstalledAppsState {
  /** Sorted by label. Null until they have loaded. */
  apps: InstalledApp[] | null;
  hasFailed: boolean;
  reloadApps: () => void;
}

function sortByLabel(apps: InstalledApp[]): InstalledApp[] {
  const collator = new Intl.Collator();
  return [...apps].sort((left, right) =>
    collator.compare(left.label, right.label),
  );
}

export function useInstalledApps(
  loadInstalledApps: () => Promise<InstalledApp[]>,
): InstalledAppsState {
  const { value, hasFailed, retryLoad } = useLoadedValue(loadInstalledApps);
  return {
    apps: value && sortByLabel(value),
    hasFailed,
    reloadApps: retryLoad,
  };
}
