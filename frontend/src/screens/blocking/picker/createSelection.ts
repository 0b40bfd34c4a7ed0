import {
  encodeBlockRules,
  hasBlockRules,
  type BlockRules,
  type InstalledApp,
} from '@reading-focus/domain/blockRules';
import type { AppSelection } from '../../../services/device/appBlocker';

/**
 * Returns null for empty rules. Drops uninstalled apps, which have no row to deselect,
 * unless `installedApps` is null because they have not loaded.
 */
export function createSelection(
  draftRules: BlockRules,
  installedApps: InstalledApp[] | null,
): AppSelection | null {
  const packageNames = draftRules.packageNames.filter(
    packageName =>
      installedApps?.some(app => app.packageName === packageName) ?? true,
  );
  const rules = { ...draftRules, packageNames };
  if (!hasBlockRules(rules)) return null;
  return {
    selectionToken: encodeBlockRules(rules),
    appCount: rules.packageNames.length,
    categoryCount: rules.appCategories.length + rules.websiteCategories.length,
    webCount: rules.domains.length,
  };
}
