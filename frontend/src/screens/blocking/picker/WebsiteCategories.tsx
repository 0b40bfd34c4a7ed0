import type { BlockRules } from '@reading-focus/domain/blockRules';
import {
  CATEGORY_DOMAINS,
  WEBSITE_CATEGORIES,
} from '@reading-focus/domain/blockRulesWebsites';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardGroup } from '../../../components/Card';
import { Column } from '../../../components/Flex';
import { CheckboxRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Caption, SectionLabel, Text } from '../../../components/Text';
import { CATEGORY_LABELS } from './categoryLabels';
import type { SetRule } from './useRulesDraft';

const PREVIEW_DOMAIN_COUNT = 2;

function summarizeDomains(domains: string[]): string {
  const preview = domains.slice(0, PREVIEW_DOMAIN_COUNT).join(', ');
  return `${preview} and ${domains.length - PREVIEW_DOMAIN_COUNT} more`;
}

function CategoryDomainsSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title="Websites by category" onClose={onClose}>
      {WEBSITE_CATEGORIES.map(category => (
        <Column key={category} gap="xs">
          <Text variant="label" role="heading">
            {CATEGORY_LABELS[category].title}
          </Text>
          <Caption>{CATEGORY_DOMAINS[category].join(', ')}</Caption>
        </Column>
      ))}
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

interface WebsiteCategoriesProps {
  rules: BlockRules;
  setRule: SetRule;
}

export function WebsiteCategories({
  rules,
  setRule,
}: WebsiteCategoriesProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Column gap="sm">
      <SectionLabel>Website categories</SectionLabel>
      <CardGroup>
        {WEBSITE_CATEGORIES.map(category => (
          <CheckboxRow
            key={category}
            {...CATEGORY_LABELS[category]}
            description={summarizeDomains(CATEGORY_DOMAINS[category])}
            isChecked={rules.websiteCategories.includes(category)}
            onChange={isChecked =>
              setRule('websiteCategories', category, isChecked)
            }
          />
        ))}
      </CardGroup>
      <Button
        label="See what each one locks"
        variant="link"
        onPress={() => setIsSheetOpen(true)}
      />
      <Caption align="center">
        Websites are locked in Chrome, Samsung Internet, Firefox, Edge, Brave,
        Opera, Vivaldi and DuckDuckGo. Lock any other browser as an app.
      </Caption>
      {isSheetOpen && (
        <CategoryDomainsSheet onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}
