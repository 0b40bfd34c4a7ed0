import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Flex';
import { scrollViewProps } from '../../../components/Screen';
import { Caption } from '../../../components/Text';
import { useColors } from '../../../theme/themeContext';

interface AppsPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** The loading and error states of the tabs that list installed apps. */
export function AppsPlaceholder({
  hasFailed,
  onRetry,
}: AppsPlaceholderProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollView {...scrollViewProps}>
      {hasFailed ? (
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Couldn’t list your apps"
          description="What you chose before is still saved."
        >
          <Button label="Try again" variant="secondary" onPress={onRetry} />
        </EmptyState>
      ) : (
        <Column fill gap="md" align="center" justify="center" role="status">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Caption>Finding your apps…</Caption>
        </Column>
      )}
    </ScrollView>
  );
}
