import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { Column } from './Flex';
import { IconBadge, type Glyph, type Tone } from './Icon';
import { Text } from './Text';

export interface IconHeadingProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  titleVariant?: 'headlineSmall' | 'headline' | 'headlineLarge';
  description: string;
}

/** A large icon above a centred title and description. */
export function IconHeading({
  icon,
  tone,
  title,
  titleVariant = 'headlineSmall',
  description,
}: IconHeadingProps): ReactElement {
  return (
    <Column gap="sm" align="center">
      <IconBadge glyph={icon} tone={tone} size="large" />
      <Text
        variant={titleVariant}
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
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
