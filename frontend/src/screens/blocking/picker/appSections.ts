import type { InstalledApp } from '@reading-focus/domain/blockRules';
import {
  findSuggestionKind,
  type SuggestionKind,
} from '@reading-focus/domain/blockRulesSuggestions';
import { normalizeSearchText } from '@reading-focus/domain/searchText';
import type { AppPickerProps } from '../../../services/device/appBlocker';

type SectionKey = SuggestionKind | 'selected' | 'other';

export interface AppSection {
  key: string;
  title: string;
  data: InstalledApp[];
}

/** In display order. */
const SECTION_TITLES: Record<SectionKey, string> = {
  reading: 'Reading apps',
  maps: 'Maps',
  banking: 'Banking',
  authenticator: 'Authenticators',
  selected: 'Chosen before',
  other: 'Other apps',
};

/** Groups by `initialPackageNames`, not by the draft, so that a row stays in place when it is tapped. */
export function groupApps(
  apps: InstalledApp[],
  purpose: AppPickerProps['purpose'],
  initialPackageNames: string[],
): AppSection[] {
  const sectionKeys = apps.map((app): SectionKey => {
    const suggestionKind = purpose === 'allow' ? findSuggestionKind(app) : null;
    return (
      suggestionKind ??
      (initialPackageNames.includes(app.packageName) ? 'selected' : 'other')
    );
  });
  if (sectionKeys.every(key => key === 'other')) {
    return [{ key: 'all', title: 'All apps', data: apps }];
  }
  return Object.entries(SECTION_TITLES).map(([key, title]) => ({
    key,
    title,
    data: apps.filter((_, index) => sectionKeys[index] === key),
  }));
}

/** Ignores spaces, so that "tik tok" finds TikTok. */
function normalizeAppName(name: string): string {
  return normalizeSearchText(name).replaceAll(' ', '');
}

/** Keeps the apps that match `query`, and drops empty sections. */
export function filterSections(
  sections: AppSection[],
  query: string,
): AppSection[] {
  const normalizedQuery = normalizeAppName(query);
  return sections
    .map(section => ({
      ...section,
      data: section.data.filter(app =>
        normalizeAppName(app.label).includes(normalizedQuery),
      ),
    }))
    .filter(section => section.data.length > 0);
}
