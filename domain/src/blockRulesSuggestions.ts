import type { InstalledApp } from './blockRules';

/** The kinds of app that are suggested as always allowed. */
const SUGGESTION_KINDS = [
  'reading',
  'maps',
  'banking',
  'authenticator',
] as const;

export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

// Android has a category for maps only, so the rest is recognized by label and package name.
const NAME_PATTERNS: Record<SuggestionKind, RegExp> = {
  reading:
    /kindle|kobo|libby|audible|readera|librera|everand|pocketbook|reader\b|\b(e?books|epub|nook|pdf)\b/i,
  maps: /\bmaps\b|waze|citymapper/i,
  banking:
    /bank|banco|banque|wallet|paypal|venmo|revolut\b|monzo|^chase mobile/i,
  authenticator:
    /authenticator|authy|\b2fas?\b|bitwarden|1password|duo mobile|okta/i,
};

export function findSuggestionKind(app: InstalledApp): SuggestionKind | null {
  if (app.category === 'game') return null;
  if (app.category === 'maps') return 'maps';
  const names = `${app.label} ${app.packageName}`;
  return SUGGESTION_KINDS.find(kind => NAME_PATTERNS[kind].test(names)) ?? null;
}
