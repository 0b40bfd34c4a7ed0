import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/layout';
import { useColors } from '../theme/themeContext';
import { Column } from './Flex';
import { HapticPressable } from './HapticPressable';
import { Icon, TONE_COLORS, type Glyph, type Tone } from './Icon';
import { Caption, Text } from './Text';

interface BannerProps {
  icon: Glyph;
  title: string;
  description?: string;
  tone?: Tone;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  title,
  description,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  // Large text leaves no room for the action beside the message.
  const isStacked = useWindowDimensions().fontScale > 1.3;
  const actionLabel = action && (
    <Text variant="label" color={foreground} style={styles.actionLabel}>
      {action.label}
    </Text>
  );
  const content = (
    <>
      <Icon glyph={icon} color={foreground} />
      <Column fill>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {description ? <Caption>{description}</Caption> : null}
        {isStacked && actionLabel}
      </Column>
      {!isStacked && actionLabel}
    </>
  );
  return action ? (
    <HapticPressable onPress={action.onPress} style={style}>
      {content}
    </HapticPressable>
  ) : (
    <View role="status" aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
