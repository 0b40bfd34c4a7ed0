import { z } from 'zod';
import { CATEGORY_DOMAINS, WEBSITE_CATEGORIES } from './blockRulesWebsites';

/** The categories that Android assigns to apps, in the picker's order. */
export const APP_CATEGORIES = [
  'social',
  'video',
  'game',
  'news',
  'audio',
  'image',
  'productivity',
  'maps',
] as const;

export type AppCategory = (typeof APP_CATEGORIES)[number];

export interface InstalledApp {
  packageName: string;
  label: string;
  category: AppCategory | null;
  iconUri: string;
}

const blockRulesSchema = z.object({
  packageNames: z.array(z.string()),
  appCategories: z.array(z.enum(APP_CATEGORIES)),
  websiteCategories: z.array(z.enum(WEBSITE_CATEGORIES)),
  domains: z.array(z.string()),
});

/** The content of an Android selection token. */
export type BlockRules = z.infer<typeof blockRulesSchema>;

export const EMPTY_BLOCK_RULES: BlockRules = {
  packageNames: [],
  appCategories: [],
  websiteCategories: [],
  domains: [],
};

export function encodeBlockRules(rules: BlockRules): string {
  return JSON.stringify(rules);
}

/** An unreadable token decodes to empty rules, so that it blocks nothing and can be replaced. */
export function decodeBlockRules(selectionToken: string): BlockRules {
  try {
    return blockRulesSchema.parse(JSON.parse(selectionToken));
  } catch {
    return EMPTY_BLOCK_RULES;
  }
}

export function hasBlockRules(rules: BlockRules): boolean {
  return Object.values(rules).some(entries => entries.length > 0);
}

/** Returns the typed domains and those of the website categories, each once. */
export function listBlockedDomains(rules: BlockRules): string[] {
  const categoryDomains = rules.websiteCategories.flatMap(
    category => CATEGORY_DOMAINS[category],
  );
  return [...new Set([...rules.domains, ...categoryDomains])];
}
