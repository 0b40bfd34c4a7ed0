import type { BlockRules } from '@reading-focus/domain/blockRules';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/Text';
import { spacing } from '../../../theme/layout';
import { listProps } from './listProps';
import type { SetRule } from './useRulesDraft';
import { WebsiteCategories } from './WebsiteCategories';

interface WebsiteListProps {
  rules: BlockRules;
  setRule: SetRule;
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
        <CardSegment
          isFirst={index === 0}
          isLast={index === domains.length - 1}
        >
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
      ListFooterComponentStyle={domains.length > 0 && styles.secondSection}
      ListFooterComponent={
        <WebsiteCategories rules={rules} setRule={setRule} />
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginBottom: spacing.sm },
  secondSection: { marginTop: spacing.lg },
});
