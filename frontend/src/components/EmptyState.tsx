import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { Column } from './Flex';
import { IconHeading, type IconHeadingProps } from './IconHeading';

interface EmptyStateProps extends IconHeadingProps {
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  children,
  ...heading
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <IconHeading {...heading} />
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
});
