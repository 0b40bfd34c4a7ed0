import {
  APP_CATEGORIES,
  type AppCategory,
  type BlockRules,
  type InstalledApp,
} from '@reading-focus/domain/blockRules';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CardGroup } from '../../../components/Card';
import { Column } from '../../../components/Flex';
import { CheckboxRow } from '../../../components/ListRow';
import { scrollViewProps } from '../../../components/Screen';
import { Caption } from '../../../components/Text';
import { CATEGORY_LABELS } from './categoryLabels';
import type { SetRule } from './useRulesDraft';

function describeCategory(category: AppCategory, apps: InstalledApp[]): string {
  const labels = apps
    .filter(app => app.category === category)
    .map(app => app.label);
  return labels.length > 0 ? labels.join(', ') : 'None on this phone yet';
}

interface CategoryListProps {
  apps: InstalledApp[];
  rules: BlockRules;
  setRule: SetRule;
}

export function CategoryList({
  apps,
  rules,
  setRule,
}: CategoryListProps): ReactElement {
  return (
    <ScrollView {...scrollViewProps}>
      <Column gap="md">
        <Caption>
          A category locks the apps named under it, and any like them that you
          install later.
        </Caption>
        <CardGroup>
          {APP_CATEGORIES.map(category => (
            <CheckboxRow
              key={category}
              {...CATEGORY_LABELS[category]}
              description={describeCategory(category, apps)}
              isChecked={rules.appCategories.includes(category)}
              onChange={isChecked =>
                setRule('appCategories', category, isChecked)
              }
            />
          ))}
        </CardGroup>
      </Column>
    </ScrollView>
  );
}
