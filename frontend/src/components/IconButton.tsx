import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, radius } from '../theme/layout';
import { createThemedStyles } from '../theme/themeContext';
import { HapticPressable } from './HapticPressable';
import { Icon, type Glyph } from './Icon';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPrimary,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <HapticPressable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isPrimary && styles.primary]}
    >
      <Icon glyph={icon} color={isPrimary ? 'onPrimary' : 'text'} />
    </HapticPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
