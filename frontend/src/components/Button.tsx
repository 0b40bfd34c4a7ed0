import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/layout';
import { createThemedStyles, useColors } from '../theme/themeContext';
import { HapticPressable } from './HapticPressable';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  destructive: 'onPrimary',
  secondary: 'text',
  link: 'primary',
  quiet: 'textSecondary',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: Glyph;
  disabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isLoading,
  fill,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  const isFilled = color === 'onPrimary';
  return (
    <HapticPressable
      aria-label={label}
      aria-busy={isLoading}
      ignoresDoubleTap
      disabled={disabled}
      hapticEffect={isFilled ? 'impact' : 'selection'}
      onPress={onPress}
      style={[styles.button, styles[variant], fill && styles.fill]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon glyph={icon} size={18} color={color} />}
      <Text
        variant={isFilled ? 'button' : 'label'}
        color={color}
        align="center"
      >
        {label}
      </Text>
    </HapticPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  primary: { minHeight: 52, backgroundColor: colors.primary },
  destructive: { minHeight: 52, backgroundColor: colors.error },
  secondary: {
    minHeight: 48,
    backgroundColor: colors.surfaceMuted,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  link: { minHeight: MIN_TOUCH_SIZE },
  quiet: { minHeight: MIN_TOUCH_SIZE },
  fill: { flexGrow: 1, flexShrink: 1 },
}));
