import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, spacing } from '../theme/layout';
import { createThemedStyles } from '../theme/themeContext';
import { Row } from './Flex';
import { HapticPressable } from './HapticPressable';
import type { ChoiceProps } from './Pill';
import { Text } from './Text';

/** Switches between views or, with `isFormField`, sets a value. */
export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
  isFormField,
}: ChoiceProps<T> & { isFormField?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row
      role={isFormField ? 'radiogroup' : 'tablist'}
      aria-label={label}
      wrap
      style={styles.track}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <HapticPressable
            key={option.label}
            {...(isFormField
              ? { role: 'radio', 'aria-checked': isSelected }
              : { role: 'tab', 'aria-selected': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              style={styles.label}
            >
              {option.label}
            </Text>
          </HapticPressable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
  },
  selectedSegment: { backgroundColor: colors.onPrimary },
  label: { fontSize: 13 },
}));
