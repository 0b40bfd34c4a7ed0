import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { Column } from './Flex';
import { IconBadge, type Glyph, type Tone } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  description: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Column gap="sm" align="center">
        <IconBadge glyph={icon} tone={tone} size="large" />
        <Text
          variant="headlineSmall"
          role="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </Column>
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
  title: { marginTop: spacing.sm },
});
