import type { BlockRules } from '@reading-focus/domain/blockRules';
import {
  CATEGORY_DOMAINS,
  WEBSITE_CATEGORIES,
} from '@reading-focus/domain/blockRulesWebsites';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CardGroup, CardSegment } from '../../../components/Card';
import { Column } from '../../../components/Flex';
import { IconButton } from '../../../components/IconButton';
import { CheckboxRow, ListRow } from '../../../components/ListRow';
import { Caption, SectionLabel } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { CATEGORY_LABELS } from './categoryLabels';
import { listProps } from './listProps';
import type { SetRule } from './useRulesDraft';

const PREVIEW_DOMAIN_COUNT = 3;

interface WebsiteListProps {
  rules: BlockRules;
  setRule: SetRule;
}

function summarizeDomains(domains: string[]): string {
  const preview = domains.slice(0, PREVIEW_DOMAIN_COUNT).join(', ');
  return `${preview} and ${domains.length - PREVIEW_DOMAIN_COUNT} more`;
}

function WebsiteCategories({ rules, setRule }: WebsiteListProps): ReactElement {
  return (
    <Column gap="sm" style={rules.domains.length > 0 && styles.secondSection}>
      <SectionLabel>Website categories</SectionLabel>
      <CardGroup>
        {WEBSITE_CATEGORIES.map(category => {
          const domains = CATEGORY_DOMAINS[category];
          const isSelected = rules.websiteCategories.includes(category);
          return (
            <CheckboxRow
              key={category}
              {...CATEGORY_LABELS[category]}
              description={
                isSelected ? domains.join(', ') : summarizeDomains(domains)
              }
              isChecked={isSelected}
              onChange={isChecked =>
                setRule('websiteCategories', category, isChecked)
              }
            />
          );
        })}
      </CardGroup>
      <Caption align="center" style={styles.footnote}>
        Websites are locked in Chrome, Samsung Internet, Firefox, Edge, Brave,
        Opera, Vivaldi and DuckDuckGo. Lock any other browser as an app.
      </Caption>
    </Column>
  );
}

export function WebsiteList({
  rules,
  setRule,
}: WebsiteListProps): ReactElement {
  const { domains } = rules;
  return (
    <FlatList
      {...listProps}
      data={domains}
      keyExtractor={domain => domain}
      ListHeaderComponent={
        domains.length > 0 ? (
          <SectionLabel style={styles.sectionLabel}>Your websites</SectionLabel>
        ) : null
      }
      renderItem={({ item: domain, index }) => (
        <CardSegment index={index} segmentCount={domains.length}>
          <ListRow
            icon={Globe}
            title={domain}
            trailing={
              <IconButton
                icon={X}
                label={`Remove ${domain}`}
                onPress={() => setRule('domains', domain, false)}
              />
            }
          />
        </CardSegment>
      )}
      ListFooterComponent={
        <WebsiteCategories rules={rules} setRule={setRule} />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginBottom: spacing.sm },
  secondSection: { marginTop: spacing.lg },
  footnote: { marginTop: spacing.sm },
});
