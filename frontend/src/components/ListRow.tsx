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

/** The whole row is the control, which gives it a full-size touch target. */
function ToggleRow({
  role,
  title,
  description,
  isChecked,
  onChange,
  disabled,
  children,
}: ToggleRowProps & {
  role: 'switch' | 'checkbox';
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <HapticPressable
      role={role}
      aria-label={title}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      {children}
    </HapticPressable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ToggleRow role="switch" {...props}>
      <RowLabel {...props} />
      <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </ToggleRow>
  );
}

interface CheckboxRowProps extends ToggleRowProps {
  /** Shown between the checkbox and the title. */
  leading?: ReactNode;
}

export function CheckboxRow({
  leading,
  ...props
}: CheckboxRowProps): ReactElement {
  return (
    <ToggleRow role="checkbox" {...props}>
      <Icon
        glyph={props.isChecked ? CircleCheck : Circle}
        size={24}
        color={props.isChecked ? 'primary' : 'textSecondary'}
      />
      {leading}
      <RowLabel {...props} />
    </ToggleRow>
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
