import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SWITCH_THUMB_COLOR } from '../theme/colors';
import { radius, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/themeContext';
import { Column } from './Flex';
import { HapticPressable } from './HapticPressable';
import { Icon, IconBadge, type Glyph } from './Icon';
import { Caption, Text } from './Text';

interface RowLabelProps {
  title: string;
  description?: string;
  icon?: Glyph;
  isDestructive?: boolean;
}

function RowLabel({
  title,
  description,
  icon,
  isDestructive,
}: RowLabelProps): ReactElement {
  return (
    <>
      {icon && (
        <IconBadge glyph={icon} tone={isDestructive ? 'neutral' : 'primary'} />
      )}
      <Column fill>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
    </>
  );
}

interface ListRowProps extends RowLabelProps {
  onPress?: () => void;
  disabled?: boolean;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function ListRow({
  onPress,
  disabled,
  trailing,
  ...label
}: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowLabel {...label} />
        {trailing}
      </View>
    );
  }
  return (
    <HapticPressable onPress={onPress} disabled={disabled} style={styles.row}>
      <RowLabel {...label} />
      {trailing ?? (
        <Icon glyph={ChevronRight} size={18} color="textSecondary" />
      )}
    </HapticPressable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({
  isChecked,
  onChange,
  disabled,
  ...label
}: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <HapticPressable
      role="switch"
      aria-label={label.title}
      accessibilityHint={label.description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowLabel {...label} />
      <View style={[styles.track, isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </HapticPressable>
  );
}

interface CheckboxRowProps extends ToggleRowProps {
  /** Shown between the checkbox and the title. */
  leading?: ReactNode;
}

export function CheckboxRow({
  isChecked,
  onChange,
  disabled,
  leading,
  ...label
}: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <HapticPressable
      role="checkbox"
      aria-label={label.title}
      accessibilityHint={label.description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        glyph={isChecked ? CircleCheck : Circle}
        size={24}
        color={isChecked ? 'primary' : 'textSecondary'}
      />
      {leading}
      <RowLabel {...label} />
    </HapticPressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: `${colors.textSecondary}66`,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: SWITCH_THUMB_COLOR,
  },
}));
