import type {
  BlockRules,
  InstalledApp,
} from '@reading-focus/domain/blockRules';
import { Image } from 'expo-image';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { CheckboxRow } from '../../../components/ListRow';
import { Caption, SectionLabel } from '../../../components/Text';
import type { AppPickerProps } from '../../../services/device/appBlocker';
import { spacing } from '../../../theme/layout';
import { filterSections, groupApps } from './appSections';
import { CATEGORY_LABELS } from './categoryLabels';
import { listProps } from './listProps';
import type { SetRule } from './useRulesDraft';

interface AppRowProps {
  app: InstalledApp;
  description: string | undefined;
  isChecked: boolean;
  setRule: SetRule;
}

const AppRow = memo(function AppRow({
  app,
  setRule,
  ...props
}: AppRowProps): ReactElement {
  return (
    <CheckboxRow
      {...props}
      title={app.label}
      leading={
        <Image source={app.iconUri} accessibilityLabel="" style={styles.icon} />
      }
      onChange={isChecked =>
        setRule('packageNames', app.packageName, isChecked)
      }
    />
  );
});

function describeCategoryBlock(
  { category }: InstalledApp,
  rules: BlockRules,
): string | undefined {
  return category && rules.appCategories.includes(category)
    ? `Locked with ${CATEGORY_LABELS[category].title}`
    : undefined;
}

interface AppListProps {
  apps: InstalledApp[];
  purpose: AppPickerProps['purpose'];
  query: string;
  initialPackageNames: string[];
  rules: BlockRules;
  setRule: SetRule;
}

export function AppList({
  apps,
  purpose,
  query,
  initialPackageNames,
  rules,
  setRule,
}: AppListProps): ReactElement {
  const sections = useMemo(
    () => filterSections(groupApps(apps, purpose, initialPackageNames), query),
    [apps, purpose, initialPackageNames, query],
  );
  return (
    <SectionList
      {...listProps}
      sections={sections}
      keyExtractor={app => app.packageName}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionLabel style={styles.sectionLabel}>{section.title}</SectionLabel>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        >
          <AppRow
            app={item}
            description={describeCategoryBlock(item, rules)}
            isChecked={rules.packageNames.includes(item.packageName)}
            setRule={setRule}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title="No apps found"
          description="Check the spelling, or try part of the name."
        />
      }
      ListFooterComponent={
        <Caption align="center" style={styles.footnote}>
          Calls, alarms, emergency apps, Settings, your keyboard and your home
          screen are never locked.
        </Caption>
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: 34, height: 34 },
  sectionLabel: { marginTop: spacing.md, marginBottom: spacing.sm },
  footnote: { marginTop: spacing.lg },
});
