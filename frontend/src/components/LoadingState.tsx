import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { spacing } from '../theme/layout';
import { useColors } from '../theme/themeContext';
import { Column } from './Flex';
import { Caption } from './Text';

export function LoadingState({ label }: { label: string }): ReactElement {
  const colors = useColors();
  return (
    <Column
      role="status"
      gap="md"
      align="center"
      style={{ padding: spacing.xxl }}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <Caption align="center">{label}</Caption>
    </Column>
  );
}
