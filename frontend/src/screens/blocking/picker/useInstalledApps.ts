import type { InstalledApp } from '@reading-focus/domain/blockRules';
import { useEffect, useState } from 'react';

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
  const [apps, setApps] = useState<InstalledApp[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadInstalledApps().then(
        loadedApps => setApps(sortByLabel(loadedApps)),
        () => setHasFailed(true),
      );
    }
  }, [hasFailed, loadInstalledApps]);

  return { apps, hasFailed, reloadApps: () => setHasFailed(false) };
}
