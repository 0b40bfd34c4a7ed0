import type { BlockRules } from '@reading-focus/domain/blockRules';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Flex';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Caption, Text } from '../../../components/Text';
import type { AppPickerProps } from '../../../services/device/appBlocker';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';

export type PickerTab = 'apps' | 'categories' | 'websites';

export const PICKER_TITLES = {
  block: 'Choose what to lock',
  allow: 'Always allowed',
};

function formatTabLabel(title: string, selectedCount: number): string {
  return selectedCount > 0 ? `${title} · ${selectedCount}` : title;
}

function listTabs(rules: BlockRules): { value: PickerTab; label: string }[] {
  const websiteCount = rules.domains.length + rules.websiteCategories.length;
  return [
    { value: 'apps', label: formatTabLabel('Apps', rules.packageNames.length) },
    {
      value: 'categories',
      label: formatTabLabel('Categories', rules.appCategories.length),
    },
    { value: 'websites', label: formatTabLabel('Websites', websiteCount) },
  ];
}

interface PickerHeaderProps {
  purpose: AppPickerProps['purpose'];
  rules: BlockRules;
  tab: PickerTab;
  onTabChange: (tab: PickerTab) => void;
  onCancel: () => void;
}

export function PickerHeader({
  purpose,
  rules,
  tab,
  onTabChange,
  onCancel,
}: PickerHeaderProps): ReactElement {
  return (
    <>
      <Row>
        <IconButton icon={X} label="Cancel" onPress={onCancel} />
        <Text
          variant="title"
          role="heading"
          align="center"
          style={styles.title}
        >
          {PICKER_TITLES[purpose]}
        </Text>
      </Row>
      {purpose === 'block' ? (
        <SegmentedControl
          label="What to lock"
          options={listTabs(rules)}
          value={tab}
          onChange={onTabChange}
        />
      ) : (
        <Caption align="center">
          Which app do you read in? Apps you choose stay open, even in a locked
          category.
        </Caption>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginEnd: MIN_TOUCH_SIZE },
});
