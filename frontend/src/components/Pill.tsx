import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/layout';
import { useColors } from '../theme/themeContext';
import { Row } from './Flex';
import { HapticPressable } from './HapticPressable';
import { Icon, TONE_COLORS, type Glyph, type Tone } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: Glyph;
  tone?: Tone;
}

export function Pill({
  label,
  icon,
  tone = 'primary',
}: PillProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row
      justify="center"
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon glyph={icon} size={16} color={foreground} />}
      <Text
        variant="label"
        color={foreground}
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Row>
  );
}

interface PillButtonProps extends PillProps {
  onPress: () => void;
  accessibleName?: string;
}

export function PillButton({
  onPress,
  accessibleName,
  ...pill
}: PillButtonProps): ReactElement {
  return (
    <HapticPressable
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <Pill {...pill} />
    </HapticPressable>
  );
}

export interface ChoiceProps<T> {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A single choice among pills that wrap onto further lines. */
export function PillChoice<T>({
  label,
  options,
  value,
  onChange,
  isCentered,
}: ChoiceProps<T> & { isCentered?: boolean }): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap
      justify={isCentered ? 'center' : undefined}
      style={styles.group}
    >
      {options.map(option => (
        <HapticPressable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.touchTarget}
        >
          <Pill
            label={option.label}
            tone={option.value === value ? 'selected' : 'neutral'}
          />
        </HapticPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  group: { columnGap: 6 },
});
